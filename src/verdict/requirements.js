import { firstDoubt } from "./doubts";
import { compatibilityGroups } from "./pairRules/compatibilityGroups";
import { provisionCodes } from "./pairRules/provisionCodes";
import { segregationTable } from "./pairRules/segregationTable";
import { unknownNeighbour } from "./pairRules/unknownNeighbour";

export const PAIR_RULES = [segregationTable, provisionCodes, compatibilityGroups, unknownNeighbour];

/** All that two sets of traits ask of each other: `{ rule, reversed, need, doubt, values }`. */
export function askedBetween(own, other) {
  const asked = [];
  let rule, reversed;
  const ask = (need, doubt, values) => asked.push({ rule, reversed, need, doubt, values });
  for (let at = 0; at < PAIR_RULES.length; at++) {
    rule = PAIR_RULES[at];
    reversed = false;
    rule.asks(own, other, ask);
    reversed = true;
    if (rule.oneWay) rule.asks(other, own, ask);
  }
  return asked;
}

export const isSameSubstance = (a, b) => a.identity !== null && a.identity === b.identity;

/** The doubt that covers everything between two substances, or null. */
export function overallDoubt(a, b) {
  if (a.wronglyMarked || b.wronglyMarked) return "quantity";
  return (a.unNo === b.unNo && isSameSubstance(a, b)) || (a.family !== null && a.family === b.family)
    ? "sameSubstance"
    : null;
}

export const doubtUnder = (overall, doubt) =>
  overall === "quantity" ? firstDoubt(doubt, overall) : (doubt ?? overall);

/** `holder` is the substance that carries the code, or lacks the data. */
export const toRequirement = ({ rule, need, values }, doubt, own, other, holder) => ({
  ruleId: rule.id,
  source: rule.source,
  need,
  values,
  doubt,
  own,
  other,
  holder,
});

export function requirementsBetween(own, other) {
  const overall = overallDoubt(own, other);
  return askedBetween(own.traits, other.traits).map((asked) =>
    toRequirement(asked, doubtUnder(overall, asked.doubt), own, other, asked.reversed ? other : own),
  );
}

/** The highest level that is a fact, or 0. */
export const levelOf = (requirements) =>
  Math.max(0, ...requirements.filter(({ need, doubt }) => !doubt && typeof need === "number").map(({ need }) => need));
