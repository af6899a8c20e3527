import { oncePer } from "@/src/lib/collections";
import { authorityApproval } from "./loadRules/authorityApproval";
import { expiredDoc } from "./loadRules/expiredDoc";
import { guessedLayout } from "./loadRules/guessedLayout";
import { limitedQuantity } from "./loadRules/limitedQuantity";
import { missingData } from "./loadRules/missingData";
import { mixedLoad } from "./loadRules/mixedLoad";
import { documentOfCompliance } from "./slotRules/documentOfCompliance";
import { explosivesPosition } from "./slotRules/explosivesPosition";
import { holdConditions } from "./slotRules/holdConditions";
import { livingQuarters } from "./slotRules/livingQuarters";
import { ownReefer } from "./slotRules/ownReefer";
import { sourcesOfHeat } from "./slotRules/sourcesOfHeat";
import { stowageCategory } from "./slotRules/stowageCategory";
import { tankUnderDeck } from "./slotRules/tankUnderDeck";

export const LOAD_RULES = [mixedLoad, guessedLayout, expiredDoc, missingData, limitedQuantity, authorityApproval];

export const SLOT_RULES = [
  documentOfCompliance,
  stowageCategory,
  explosivesPosition,
  livingQuarters,
  sourcesOfHeat,
  holdConditions,
  tankUnderDeck,
  ownReefer,
];

/** What is wrong with a load wherever it stands. */
export function reasonsAnywhere(stowage, load) {
  return LOAD_RULES.flatMap((rule) =>
    rule.check(load, stowage).map((found) => ({ ruleId: rule.id, source: rule.source, ...found })),
  );
}

const checksFor = oncePer((load) =>
  SLOT_RULES.flatMap((rule) =>
    load.substances.filter((own) => rule.concerns?.(own, load) ?? true).map((own) => ({ rule, own })),
  ),
);

/** What is wrong with a load at one site, whatever stands near it. */
export function reasonsAtSite({ doc, marks }, load, site) {
  const setting = { site, type: load.type, doc, marks };
  const reasons = [];
  for (const { rule, own } of checksFor(load)) {
    for (const found of rule.check(own, setting)) {
      const doubt = found.doubt ?? (own.wronglyMarked ? "quantity" : null);
      reasons.push({ ruleId: rule.id, source: rule.source, own, ...found, doubt });
    }
  }
  return reasons;
}
