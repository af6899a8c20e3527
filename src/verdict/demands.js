import { NEEDS } from "./distance/needs";
import { bindingRules } from "./pairRules/companyRules";
import { runningReefer } from "./pairRules/runningReefer";
import { eachAsked, overallDoubt } from "./requirements";

// A set of demands is one integer: a bit for each need as a fact, as a doubt, and as a company rule.
export const FACT = 0;
export const DOUBT = 1;
export const COMPANY = 2;

const FACT_BITS = (1 << NEEDS.length) - 1;
const bitOf = (need, weight) => 1 << (weight * NEEDS.length + NEEDS.indexOf(need));
const asDoubts = (bits) => (bits & ~FACT_BITS) | ((bits & FACT_BITS) << NEEDS.length);

export const reeferBitsOf = (substances) =>
  substances.flatMap(runningReefer.needs).reduce((bits, need) => bits | bitOf(need, DOUBT), 0);

function bitsBetweenKinds(companyRules, a, b) {
  let bits = 0;
  eachAsked(a.traits, b.traits, ({ need, doubt }) => (bits |= bitOf(need, doubt ? DOUBT : FACT)));
  for (const rule of bindingRules(companyRules, a.scopes, b.scopes)) bits |= bitOf(rule.minLevel, COMPANY);
  a.bitsWith[b.index] = b.bitsWith[a.index] = bits;
  return bits;
}

const lists = new Map();

function listOf(bits) {
  // A doubt adds nothing to the same need as a fact.
  const telling = bits & ~((bits & FACT_BITS) << NEEDS.length);
  const list = [FACT, DOUBT, COMPANY].flatMap((weight) =>
    NEEDS.flatMap((need, needIndex) => (telling & bitOf(need, weight) ? [{ needIndex, weight }] : [])),
  );
  lists.set(bits, list);
  return list;
}

/** What two loads ask of each other, without the reasons: a list of `{ needIndex, weight }`. */
export function demandsBetween(companyRules, load, other) {
  let bits = (load.reefer ? other.reeferBits : 0) | (other.reefer ? load.reeferBits : 0);
  const { substances } = load;
  const others = other.substances;
  // Indexed loops: this runs for every container on board at each pick-up, and Hermes has no JIT.
  for (let i = 0; i < substances.length; i++) {
    const a = substances[i];
    for (let j = 0; j < others.length; j++) {
      const b = others[j];
      const asked = a.kind.bitsWith[b.kind.index] ?? bitsBetweenKinds(companyRules, a.kind, b.kind);
      bits |= asked & FACT_BITS && overallDoubt(a, b) ? asDoubts(asked) : asked;
    }
  }
  if (load.reserved || other.reserved) bits = asDoubts(bits);
  return lists.get(bits) ?? listOf(bits);
}
