import { gapBetween } from "@/src/vessel/gap";
import { clearRows } from "@/src/vessel/rows";
import { betweenKinds, demandsBetween } from "./demands";
import { NEEDS } from "./distance/needs";
import { brokenClause } from "./distance/reach";
import { reachesIn } from "./distance/surroundings";
import { firstDoubt } from "./doubts";
import { runningReefer } from "./pairRules/runningReefer";
import { doubtUnder, levelOf, overallDoubt, requirementsBetween, toRequirement } from "./requirements";

export function distanceBetween(unit, other) {
  const { spaces, bulkheads } = gapBetween(unit.block, other.block);
  return { spaces, bulkheads, rows: clearRows(Math.abs(unit.x - other.x)) };
}

/** The clause that two units break for each need between them, or null if they break none. */
function shortfalls(companyRules, unit, other) {
  const demands = demandsBetween(companyRules, unit.load, other.load);
  let broken = null;
  for (let at = 0; at < demands.length; at++) {
    const { needIndex } = demands[at];
    const reaches = reachesIn(other.surroundings.from[unit.block.index], needIndex, unit.load.type, other.load.type);
    const clause = brokenClause(reaches[Math.sign(unit.slot.tier - other.slot.tier) + 1], Math.abs(unit.x - other.x));
    if (clause) (broken ??= {})[NEEDS[needIndex]] = clause;
  }
  return broken;
}

/**
 * What two units break where they stand, or null: the regulation's `reasons`, and apart from them the `company`'s.
 * `brief` keeps only the highest level for each rule and doubt, which is all that a list of findings shows.
 */
export function pairReasons(companyRules, unit, other, brief = false) {
  const broken = shortfalls(companyRules, unit, other);
  if (!broken) return null;
  const reserved = (unit.load.reserved || other.load.reserved) && "reserved";
  const units = [unit, other];
  const reasons = [];
  const company = [];

  function add(asked, askedDoubt, own, theirs, holder) {
    const clause = broken[asked.need];
    const doubt = clause.doubt || reserved ? firstDoubt(firstDoubt(askedDoubt, clause.doubt), reserved) : askedDoubt;
    let at = brief ? 0 : reasons.length;
    while (at < reasons.length && (reasons[at].doubt !== doubt || reasons[at].ruleId !== asked.rule.id)) at++;
    if (at < reasons.length && !(asked.need > reasons[at].need)) return;
    const reason = (reasons[at] = toRequirement(asked, doubt, own, theirs, holder));
    reason.units = units;
    reason.ways = clause.ways;
  }

  for (const own of unit.load.substances) {
    for (const theirs of other.load.substances) {
      const { first, asked, rules } = betweenKinds(companyRules, own.kind, theirs.kind);
      const overall = overallDoubt(own, theirs);
      for (let at = 0; at < asked.length; at++) {
        const { need, doubt, reversed } = asked[at];
        if (broken[need])
          add(
            asked[at],
            overall ? doubtUnder(overall, doubt) : doubt,
            own,
            theirs,
            reversed === (first === own.kind) ? theirs : own,
          );
      }
      for (let at = 0; at < rules.length; at++) {
        const need = rules[at].minLevel;
        if (!broken[need]) continue;
        const regulatoryLevel = levelOf(requirementsBetween(own, theirs));
        company.push({
          ruleId: "company",
          need,
          rule: rules[at],
          own,
          other: theirs,
          regulatoryLevel,
          units,
          ways: broken[need].ways,
        });
      }
    }
  }

  for (const cargo of units) {
    if (!(cargo === unit ? other : unit).load.reefer) continue;
    for (const holder of cargo.load.substances) {
      for (const need of runningReefer.needs(holder)) {
        if (broken[need])
          add(
            { rule: runningReefer, need },
            "reefer",
            cargo === unit ? holder : null,
            cargo === unit ? null : holder,
            holder,
          );
      }
    }
  }
  return { reasons, company };
}
