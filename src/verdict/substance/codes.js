import { groupBy } from "@/src/lib/collections";
import { PROVISIONS } from "@/src/regulations/provisions";
import { firstDoubt, surest } from "../doubts";
import { acrossRows } from "./acrossRows";

export const ACID_CODES = ["53", "58"];

/** An entry's column 10B codes: the table's, those entered by hand, and an acid's own. */
export function codesOf(entry, rows, isAcid) {
  const entered = [...entry.provisions10B.map((code) => code.trim().toUpperCase()), ...(isAcid ? ACID_CODES : [])];
  const all = [...entered.map((value) => ({ value, doubt: null })), ...acrossRows(rows, (row) => row.segCodes)];
  const codes = [...groupBy(all, ({ value }) => value).values()].map(surest);
  const known = codes.filter(({ value }) => PROVISIONS.has(value));
  return {
    codes: known.map(({ value }) => value),
    unknownCodes: codes.map(({ value }) => value).filter((code) => !PROVISIONS.has(code)),
    provisions: known.flatMap(({ value: code, doubt }) => {
      const { rules, condition } = PROVISIONS.get(code);
      return rules.map((rule) => ({ ...rule, code, doubt: firstDoubt(doubt, condition && "condition") }));
    }),
  };
}
