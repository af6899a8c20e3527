import { gapBetween } from "@/src/vessel/gap";
import { clearRows } from "@/src/vessel/rows";
import { demandsBetween } from "./demands";
import { NEEDS } from "./distance/needs";
import { brokenClause } from "./distance/reach";
import { reachesIn } from "./distance/surroundings";
import { firstDoubt } from "./doubts";
import { bindingRules } from "./pairRules/companyRules";
import { runningReefer } from "./pairRules/runningReefer";
import { levelOf, requirementsBetween } from "./requirements";

function shortfall(unit, other, needIndex) {
  const reaches = reachesIn(other.surroundings.from[unit.block.index], needIndex, unit.load.type, other.load.type);
  return brokenClause(reaches[Math.sign(unit.slot.tier - other.slot.tier) + 1], Math.abs(unit.x - other.x));
}

/** A quick test that builds no reasons. */
export const standTooClose = (companyRules, unit, other) =>
  demandsBetween(companyRules, unit.load, other.load).some(({ needIndex }) => shortfall(unit, other, needIndex));

export function distanceBetween(unit, other) {
  const { spaces, bulkheads } = gapBetween(unit.block, other.block);
  return { spaces, bulkheads, rows: clearRows(Math.abs(unit.x - other.x)) };
}

function reeferRequirements(reefer, cargo, side) {
  if (!reefer.reefer) return [];
  const { id: ruleId, source } = runningReefer;
  return cargo.substances.flatMap((holder) =>
    runningReefer.needs(holder).map((need) => ({ ruleId, source, need, doubt: "reefer", holder, [side]: holder })),
  );
}

/** Every requirement that two units break where they stand: the regulation's, and apart from them the company's. */
export function pairReasons(companyRules, unit, other) {
  const reserved = (unit.load.reserved || other.load.reserved) && "reserved";
  const neighbour = other.container;
  const actual = distanceBetween(unit, other);
  const reasons = [];
  const company = [];

  const hold = (requirement, into) => {
    const clause = shortfall(unit, other, NEEDS.indexOf(requirement.need));
    if (!clause) return;
    const doubt = firstDoubt(firstDoubt(requirement.doubt, clause.doubt), reserved);
    into.push(Object.assign(requirement, { doubt, neighbour, ways: clause.ways, actual }));
  };

  for (const own of unit.load.substances) {
    for (const theirs of other.load.substances) {
      const requirements = requirementsBetween(own, theirs);
      for (const rule of bindingRules(companyRules, own.kind.scopes, theirs.kind.scopes)) {
        hold(
          { ruleId: "company", need: rule.minLevel, rule, own, other: theirs, regulatoryLevel: levelOf(requirements) },
          company,
        );
      }
      for (const requirement of requirements) hold(requirement, reasons);
    }
  }
  for (const requirement of reeferRequirements(other.load, unit.load, "own")) hold(requirement, reasons);
  for (const requirement of reeferRequirements(unit.load, other.load, "other")) hold(requirement, reasons);
  return { reasons, company };
}
