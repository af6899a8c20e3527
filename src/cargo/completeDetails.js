import { agreedFields, rowsFor } from "./tableRows";

const isBlank = (value) => value === null || value.length === 0;

/** For each entry that would change, the blank fields that the table can fill. */
export function missingDetails(plan) {
  return plan.entries.flatMap((entry) => {
    const known = Object.entries(agreedFields(rowsFor(entry)));
    const fills = known.filter(([field, value]) => isBlank(entry[field]) && !isBlank(value));
    return fills.length ? [{ entry, fields: Object.fromEntries(fills) }] : [];
  });
}

export function completeDetails(plan) {
  const fills = new Map(missingDetails(plan).map(({ entry, fields }) => [entry, { ...entry, ...fields }]));
  return { ...plan, entries: plan.entries.map((entry) => fills.get(entry) ?? entry) };
}
