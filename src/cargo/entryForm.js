import { isBareClass, splitClass, tidyClass } from "@/src/regulations/classes";
import { PROVISIONS } from "@/src/regulations/provisions";
import { parseUnNo, rowKey } from "@/src/regulations/unTable";
import { newEntry } from "./entry";
import { agreedFields, declaredClass, rowsFor } from "./tableRows";

const LISTS = ["subRisks", "provisions10B"];

const asTyped = (fields) => ({
  ...fields,
  ...Object.fromEntries(LISTS.map((name) => [name, fields[name].join(", ")])),
});

/** An entry as its form holds it: lists are text, and `search` is what was typed in the look-up field. */
export const toEntryForm = (entry) => ({ ...asTyped(entry), search: entry.unNo });

/** Another number is another substance, so nothing that was said of the last one carries over. */
function withNumber(form, unNo) {
  if (unNo === form.unNo) return form;
  const { id, containerKey, technicalName } = form;
  const cleared = { ...form, ...newEntry({ id, containerKey, technicalName, unNo }) };
  return { ...cleared, ...asTyped(agreedFields(rowsFor(cleared))) };
}

export const lookUp = (form, search) => ({ ...withNumber(form, parseUnNo(search) ?? ""), search });

export const pickRow = (form, row) => ({
  ...withNumber(form, row.unNo),
  ...asTyped(agreedFields([row])),
  search: row.unNo,
  tableRow: rowKey(row),
});

/** Fields that still hold what the table gave follow the new packing group. Those changed by hand stay. */
export function changePackingGroup(form, packingGroup) {
  const changed = { ...form, packingGroup, tableRow: null };
  const [before, after] = [form, changed].map((version) => asTyped(agreedFields(rowsFor(version))));
  const untouched = Object.keys(after).filter((field) => field !== "packingGroup" && form[field] === before[field]);
  return { ...changed, ...Object.fromEntries(untouched.map((field) => [field, after[field]])) };
}

// "6,1" is a decimal comma, while "3,8" is a list: only some classes have divisions.
const hazardsIn = (text) =>
  text.replace(/(?<![\d.])([2456]),([1-6])\b(?!\.)/g, (whole, a, b) => (splitClass(`${a}.${b}`) ? `${a}.${b}` : whole));
const listIn = (text) =>
  text
    .toUpperCase()
    .split(/[\s,;/+()]+/)
    .filter(Boolean);

/** `{ entry, errors }`, where `errors` maps a field to `{ code, values }`. */
export function readEntryForm({ search, ...form }) {
  const entry = {
    ...form,
    class: tidyClass(form.class),
    compatGroup: tidyClass(form.compatGroup) || null,
    properShippingName: form.properShippingName.trim(),
    technicalName: form.technicalName.trim(),
    subRisks: listIn(hazardsIn(form.subRisks)),
    provisions10B: listIn(form.provisions10B),
  };
  const isClass = (text) => splitClass(text) || isBareClass(text);
  const complain = (code, wrong) => wrong.length > 0 && { code, values: { text: wrong.join(", ") } };
  const errors = {
    search: !entry.unNo && (search.trim() || !entry.class) && { code: "unNo" },
    class: complain(
      "class",
      [declaredClass(entry)].filter((text) => text && !isClass(text)),
    ),
    subRisks: complain(
      "class",
      entry.subRisks.filter((text) => !isClass(text)),
    ),
    provisions10B: complain(
      "code",
      entry.provisions10B.filter((code) => !PROVISIONS.has(code)),
    ),
  };
  return { entry, errors };
}
