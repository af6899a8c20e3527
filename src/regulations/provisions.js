import table from "./tables/provisions.json";

export const PROVISIONS = new Map(Object.entries(table.provisions));

const rulesOf = (code, kind) => PROVISIONS.get(code).rules.filter((rule) => rule.kind === kind);

/** The UN numbers that some code names. */
export const NAMED_NUMBERS = new Set(
  [...PROVISIONS.keys()]
    .flatMap((code) => rulesOf(code, "apart"))
    .flatMap((rule) => [...rule.from.unNos, ...rule.perhapsFrom.unNos, ...(rule.exceptUnNos ?? [])]),
);
