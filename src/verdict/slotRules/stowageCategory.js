import { CATEGORIES } from "@/src/regulations/categories";
import { firstDoubt } from "../doubts";

function objection(category, site, type) {
  const rule = CATEGORIES.get(category);
  if (!rule) return null;
  const inHold = site.holdNos.length > 0;
  if (inHold && rule.hold === "prohibited")
    return { kind: site.onDeck ? "deckOnlyHatchless" : "deckOnly", category, doubt: null };
  const closedOnly = (site.onDeck && rule.deck === "closed-unit-only") || (inHold && rule.hold === "closed-unit-only");
  if (!closedOnly || type === "closed" || type === "tank") return null;
  return { kind: "closedUnit", category, doubt: type === "unknown" ? "type" : null };
}

// Column 10A. A category entered by hand or set by a code applies on top of the table's.
export const stowageCategory = {
  id: "category",
  source: "172.101(k)",
  check({ rows, enteredCategory, provisions }, { site, type }) {
    const byRow = rows.map((row) => objection(row.stowCat, site, type));
    const rowDoubt = byRow.includes(null) ? "row" : null;
    const worst = byRow.find((found) => found?.doubt) ?? byRow.find(Boolean);
    const broken = worst ? [{ ...worst, doubt: firstDoubt(worst.doubt, rowDoubt) }] : [];

    const entered = objection(enteredCategory, site, type);
    if (entered && (rowDoubt || entered.category !== worst?.category)) broken.push(entered);
    for (const { kind, category, code, doubt } of provisions) {
      const found = kind === "category" && objection(category, site, type);
      if (found) broken.push({ ...found, code, doubt: firstDoubt(found.doubt, doubt) });
    }
    return broken;
  },
};
