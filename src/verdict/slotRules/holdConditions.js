const conditions = ({ provisions }) => provisions.filter(({ kind }) => kind === "holdCondition");

// Codes about heat, ventilation or access ask something of the hold that a bay plan does not show.
export const holdConditions = {
  id: "holdCondition",
  source: "176.84",
  concerns: (substance) => conditions(substance).length > 0,
  check: (substance, { site }) =>
    site.onDeck
      ? []
      : conditions(substance).map(({ code }) => ({ kind: "holdCondition", doubt: "holdCondition", code })),
};
