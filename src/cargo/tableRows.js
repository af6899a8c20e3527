import { oncePer } from "@/src/lib/collections";
import { splitClass, tidyClass } from "@/src/regulations/classes";
import { rowKey, rowsOf } from "@/src/regulations/unTable";

function narrow(rows, matches) {
  const kept = rows.filter(matches);
  return kept.length ? kept : rows;
}

/** The entry's class as declared, with a Class 1 letter from either field. */
export function declaredClass(entry) {
  const text = tidyClass(entry.class);
  return /^1\.\d$/.test(text) ? text + tidyClass(entry.compatGroup) : text;
}

/** The table rows that an entry may be. Each step narrows only if a row matches. */
export const rowsFor = oncePer((entry) => {
  const declared = declaredClass(entry);
  const steps = [
    (row) => row.class.startsWith(splitClass(declared)?.division ?? declared),
    (row) => row.pg === entry.packingGroup && row.pg !== null,
    (row) => entry.tableRow !== null && rowKey(row) === entry.tableRow,
  ];
  return steps.reduce(narrow, rowsOf(entry.unNo));
});

/** The entry fields on which all these rows agree. */
export function agreedFields(rows) {
  const agreed = (read) => (rows.length && rows.every((row) => read(row) === read(rows[0])) ? read(rows[0]) : null);
  const shared = (field) => rows[0]?.[field].filter((item) => rows.every((row) => row[field].includes(item))) ?? [];
  return {
    properShippingName: agreed((row) => row.name) ?? "",
    class: agreed((row) => splitClass(row.class)?.division) ?? "",
    compatGroup: agreed((row) => splitClass(row.class)?.letter) ?? null,
    subRisks: shared("subRisks"),
    packingGroup: agreed((row) => row.pg),
    stowCat: agreed((row) => row.stowCat),
    provisions10B: shared("segCodes"),
  };
}

/** The name to show. Where rows differ, only the words that they open with in common. */
export function nameOf(entry) {
  if (entry.properShippingName) return entry.properShippingName;
  const names = rowsFor(entry).map((row) => row.name.split(" "));
  const [first = []] = names;
  const differs = first.findIndex((word, at) => names.some((name) => name[at] !== word));
  return differs > 0 ? `${first.slice(0, differs).join(" ")} …` : first.join(" ");
}
