import { distinct, oncePer } from "@/src/lib/collections";
import { formatSlot } from "@/src/vessel/slot";
import { cellOf, isPlaced } from "./container";
import { entriesOf } from "./entry";
import { reconcile } from "./reconcile";
import { declaredClass, nameOf } from "./tableRows";

export const RECONCILIATION_FILTERS = ["unplaced", "duplicates", "ghosts"];

const SHORTEST_NUMBER_SEARCH = 5;

const CONTAINERS = {
  all: (plan) => plan.containers.filter((container) => container.isDg).sort((a, b) => isPlaced(a) - isPlaced(b)),
  unplaced: (plan) => reconcile(plan).unplaced,
  duplicates: (plan) => distinct(reconcile(plan).duplicates.flatMap((clash) => clash.containers)),
  ghosts: (plan) => reconcile(plan).ghosts,
  unplacedGeneral: (plan) => reconcile(plan).unplacedGeneral,
};

const squeezed = (text) => text.toUpperCase().replace(/[\s-]/g, "");

const entryText = oncePer((entry) =>
  squeezed([`UN${entry.unNo}`, nameOf(entry), entry.technicalName, entry.sgg].join("|")),
);

function matches({ container, entry }, wanted) {
  // One digit, or a division, is a class: it would otherwise match nearly every container number.
  if (/^\d(\.\d?[A-Z]?)?$/.test(wanted)) return Boolean(entry) && declaredClass(entry).startsWith(wanted);
  const cell = cellOf(container);
  return (
    container.id.includes(wanted) ||
    (entry && entryText(entry).includes(wanted)) ||
    (cell && squeezed(formatSlot(cell)) === wanted)
  );
}

/** A row for each entry, and for each listed container that has none. A search for a number finds general cargo too. */
export function dgListRows(plan, filter, search) {
  const wanted = squeezed(search);
  const general =
    filter === "all" && wanted.length >= SHORTEST_NUMBER_SEARCH
      ? plan.containers.filter((container) => !container.isDg && container.id.includes(wanted))
      : [];
  const rows = [...CONTAINERS[filter](plan), ...general].flatMap((container) => {
    const entries = entriesOf(plan, container.key);
    // Reconciling is done container by container, so there its entries share a row.
    const itemised = entries.length === 1 || (entries.length > 1 && (filter === "all" || wanted));
    return itemised
      ? entries.map((entry, at) => ({ id: entry.id, container, entry, last: at === entries.length - 1 }))
      : { id: `c-${container.key}`, container, entries, last: true };
  });
  return wanted ? rows.filter((row) => matches(row, wanted)) : rows;
}
