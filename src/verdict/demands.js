import { NEEDS } from "./distance/needs";
import { bindingRules } from "./pairRules/companyRules";
import { askedBetween, overallDoubt } from "./requirements";

// A set of demands is one integer: a bit for each need as a fact, as a doubt, and as a company rule.
export const FACT = 0;
const DOUBT = 1;
export const COMPANY = 2;

const FACT_BITS = (1 << NEEDS.length) - 1;
const NEED_BITS = Object.fromEntries(NEEDS.map((need, at) => [need, 1 << at]));
const bitOf = (need, weight) => NEED_BITS[need] << (weight * NEEDS.length);
const asDoubts = (bits) => (bits & ~FACT_BITS) | ((bits & FACT_BITS) << NEEDS.length);

export const reeferBitsOf = (substances) =>
  substances.flatMap((substance) => substance.reeferNeeds).reduce((bits, need) => bits | bitOf(need, DOUBT), 0);

/** What two kinds of substance ask of each other, told from the side of `first`. Worked out once. */
export function betweenKinds(companyRules, a, b) {
  const known = a.pairings[b.index];
  if (known) return known;
  const asked = askedBetween(a.traits, b.traits);
  const rules = companyRules.length ? bindingRules(companyRules, a.scopes, b.scopes) : companyRules;
  let bits = 0;
  for (let at = 0; at < asked.length; at++) bits |= bitOf(asked[at].need, asked[at].doubt ? DOUBT : FACT);
  for (let at = 0; at < rules.length; at++) bits |= bitOf(rules[at].minLevel, COMPANY);
  return (a.pairings[b.index] = b.pairings[a.index] = { first: a, asked, rules, bits });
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

/** Demands as a list of `{ needIndex, weight }`. */
export const listDemands = (bits) => lists.get(bits) ?? listOf(bits);

/** A bit for each need that is demanded at all. */
export const needsAmong = (bits) => (bits | (bits >> NEEDS.length) | (bits >> (2 * NEEDS.length))) & FACT_BITS;

/** What two loads ask of each other, without the reasons. */
export function demandsBetween(companyRules, load, other) {
  let bits = (load.reefer ? other.reeferBits : 0) | (other.reefer ? load.reeferBits : 0);
  const { substances } = load;
  const others = other.substances;
  // Indexed loops: this runs for every container on board at each pick-up, and Hermes has no JIT.
  for (let i = substances.length - 1; i >= 0; i--) {
    const a = substances[i];
    const { pairings } = a.kind;
    for (let j = others.length - 1; j >= 0; j--) {
      const b = others[j];
      const asked = (pairings[b.kind.index] ?? betweenKinds(companyRules, a.kind, b.kind)).bits;
      bits |= asked & ~bits & FACT_BITS && overallDoubt(a, b) ? asDoubts(asked) : asked;
    }
  }
  return load.reserved || other.reserved ? asDoubts(bits) : bits;
}
