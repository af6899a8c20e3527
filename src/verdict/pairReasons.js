import { gapBetween } from "@/src/vessel/gap";
import { clearRows } from "@/src/vessel/rows";
import { betweenKinds, demandsBetween, needsAmong } from "./demands";
import { shortfallsIn } from "./distance/situations";
import { firstDoubt } from "./doubts";
import { runningReefer } from "./pairRules/runningReefer";
import { doubtUnder, levelOf, overallDoubt, requirementsBetween, toRequirement } from "./requirements";

export function distanceBetween(unit, other) {
  const { spaces, bulkheads } = gapBetween(unit.block, other.block);
  return { spaces, bulkheads, rows: clearRows(Math.abs(unit.x - other.x)) };
}

function addReason({ units, clauses, reserved, brief, reasons }, asked, askedDoubt, own, other, holder) {
  const clause = clauses[asked.need];
  const doubt = clause.doubt || reserved ? firstDoubt(firstDoubt(askedDoubt, clause.doubt), reserved) : askedDoubt;
  let at = brief ? 0 : reasons.length;
  while (at < reasons.length && (reasons[at].doubt !== doubt || reasons[at].ruleId !== asked.rule.id)) at++;
  if (at < reasons.length && !(asked.need > reasons[at].need)) return;
  const reason = (reasons[at] = toRequirement(asked, doubt, own, other, holder));
  reason.units = units;
  reason.ways = clause.ways;
}

function addBetweenGoods(pair, companyRules, own, other) {
  const { units, clauses } = pair;
  const { first, asked, rules } = betweenKinds(companyRules, own.kind, other.kind);
  for (let at = 0; at < asked.length; at++) {
    const { need, doubt, reversed } = asked[at];
    if (!clauses[need]) continue;
    const holder = reversed === (first === own.kind) ? other : own;
    addReason(pair, asked[at], doubtUnder(overallDoubt(own, other), doubt), own, other, holder);
  }
  for (let at = 0; at < rules.length; at++) {
    const rule = rules[at];
    if (!clauses[rule.minLevel]) continue;
    const regulatoryLevel = levelOf(requirementsBetween(own, other));
    const { ways } = clauses[rule.minLevel];
    pair.company.push({ ruleId: "company", need: rule.minLevel, rule, own, other, regulatoryLevel, units, ways });
  }
}

function addBesideReefer(pair, cargo) {
  const isOwn = cargo === pair.units[0];
  for (const goods of cargo.load.substances) {
    for (const need of goods.reeferNeeds) {
      if (!pair.clauses[need]) continue;
      addReason(pair, { rule: runningReefer, need }, "reefer", isOwn ? goods : null, isOwn ? null : goods, goods);
    }
  }
}

/**
 * What two units break where they stand, or null: the regulation's `reasons`, and apart from them the `company`'s.
 * `brief` keeps only the highest level for each rule and doubt, which is all that a list of findings shows.
 */
export function pairReasons(companyRules, unit, other, brief = false) {
  const ours = unit.load;
  const theirs = other.load;
  const situation = other.surroundings.from[unit.block.index];
  const { needBits, clauses } = shortfallsIn(
    situation,
    ours.type,
    theirs.type,
    unit.slot.tier - other.slot.tier,
    unit.x - other.x,
  );
  if ((needBits & needsAmong(demandsBetween(companyRules, ours, theirs))) === 0) return null;

  const reserved = (ours.reserved || theirs.reserved) && "reserved";
  const pair = { units: [unit, other], clauses, reserved, brief, reasons: [], company: [] };
  for (let i = 0; i < ours.substances.length; i++) {
    for (let j = 0; j < theirs.substances.length; j++)
      addBetweenGoods(pair, companyRules, ours.substances[i], theirs.substances[j]);
  }
  if (theirs.reefer) addBesideReefer(pair, unit);
  if (ours.reefer) addBesideReefer(pair, other);
  return pair;
}
