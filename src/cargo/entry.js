import { groupBy, oncePer } from "@/src/lib/collections";
import { newId } from "@/src/lib/newId";

/** `sgg` is null until the officer answers, and [] for "none". `tableRow` is the table row that they picked. */
export function newEntry(fields) {
  return {
    id: fields?.id ?? newId(),
    containerKey: null,
    unNo: "",
    properShippingName: "",
    technicalName: "",
    class: "",
    subRisks: [],
    packingGroup: null,
    compatGroup: null,
    sgg: null,
    statedSgg: [],
    stowCat: null,
    provisions10B: [],
    tableRow: null,
    lq: false,
    eq: false,
    ...fields,
  };
}

const NONE = [];
const byContainer = oncePer((entries) => groupBy(entries, (entry) => entry.containerKey));

export const entriesOf = (plan, containerKey) => byContainer(plan.entries).get(containerKey) ?? NONE;

/** Whether a container holds the very same entries in two plans. */
export function holdsSameEntries(before, after, containerKey) {
  const [had, has] = [entriesOf(before, containerKey), entriesOf(after, containerKey)];
  return had.length === has.length && had.every((entry) => has.includes(entry));
}
