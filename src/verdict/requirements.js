import { firstDoubt } from "./doubts";
import { compatibilityGroups } from "./pairRules/compatibilityGroups";
import { provisionCodes } from "./pairRules/provisionCodes";
import { segregationTable } from "./pairRules/segregationTable";
import { unknownNeighbour } from "./pairRules/unknownNeighbour";

export const PAIR_RULES = [segregationTable, provisionCodes, compatibilityGroups, unknownNeighbour];

/** Calls `visit(asked, rule, reversed)` for all that two sets of traits ask of each other, both ways. */
export function eachAsked(own, other, visit) {
  for (const rule of PAIR_RULES) {
    for (const asked of rule.asks(own, other)) visit(asked, rule, false);
    if (rule.oneWay) for (const asked of rule.asks(other, own)) visit(asked, rule, true);
  }
}

export const isSameSubstance = (a, b) => a.identity !== null && a.identity === b.identity;

/** The doubt that covers everything between two substances, or null. */
export function overallDoubt(a, b) {
  if (a.wronglyMarked || b.wronglyMarked) return "quantity";
  return isSameSubstance(a, b) || (a.family !== null && a.family === b.family) ? "sameSubstance" : null;
}

/** All that two substances ask of each other. `holder` is the one that carries the code, or lacks the data. */
export function requirementsBetween(own, other) {
  const overall = overallDoubt(own, other);
  const requirements = [];
  eachAsked(own.traits, other.traits, (asked, rule, reversed) => {
    const doubt = overall === "quantity" ? firstDoubt(asked.doubt, overall) : (asked.doubt ?? overall);
    requirements.push({
      ruleId: rule.id,
      source: rule.source,
      own,
      other,
      holder: reversed ? other : own,
      ...asked,
      doubt,
    });
  });
  return requirements;
}

/** The highest level that is a fact, or 0. */
export const levelOf = (requirements) =>
  Math.max(0, ...requirements.filter(({ need, doubt }) => !doubt && typeof need === "number").map(({ need }) => need));
