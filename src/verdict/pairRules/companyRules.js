import { hasHazard } from "../substance/hazards";

function inScope(scope, substance) {
  if (!scope) return true;
  return scope.unNo ? scope.unNo === substance.unNo : hasHazard(substance, scope.class);
}

/** For each rule, whether the substance is in its scope and whether the rule is held against it. */
export const companyScopes = (rules, substance) =>
  rules.map((rule) => ({ covered: inScope(rule.scope, substance), opposed: inScope(rule.against, substance) }));

/** The rules that bind two substances, given their `companyScopes`. */
export const bindingRules = (rules, a, b) =>
  rules.filter((rule, at) => rule.enabled && ((a[at].covered && b[at].opposed) || (b[at].covered && a[at].opposed)));
