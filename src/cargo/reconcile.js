import { distinctBy, groupBy, oncePer } from "@/src/lib/collections";
import { cellOf, isPlaced } from "./container";
import { isRealNumber } from "./containerNumber";
import { awaitsPlacing } from "./edits";
import { entriesOf } from "./entry";
import { occupancyOf } from "./occupancy";

const isBundle = (containers) =>
  containers.every((container) => container.bundled && cellOf(container).bay === cellOf(containers[0]).bay);

function slotClashes(plan) {
  const crowded = [...occupancyOf(plan).shared.values()].filter((containers) => !isBundle(containers));
  // Two 40-footers share two cells, and that is one clash.
  return distinctBy(crowded, (containers) => containers.map(({ key }) => key).join());
}

function numberClashes(plan) {
  const byNumber = groupBy(plan.containers, (container) => container.id);
  return [...byNumber.values()].filter((containers) => containers.length > 1 && isRealNumber(containers[0].id));
}

const isGhost = (plan, container) => container.isDg && entriesOf(plan, container.key).length === 0;

/** Where the DG list and the bay plan disagree. General cargo without a slot is listed apart and not counted. */
export const reconcile = oncePer((plan) => {
  const waiting = plan.containers.filter((container) => !isPlaced(container));
  const unplaced = waiting.filter((container) => container.isDg);
  const ghosts = plan.containers.filter((container) => isPlaced(container) && isGhost(plan, container));
  const duplicates = [
    ...slotClashes(plan).map((containers) => ({ kind: "slot", containers })),
    ...numberClashes(plan).map((containers) => ({ kind: "number", containers })),
  ];
  return {
    unplaced,
    unchecked: unplaced.filter(awaitsPlacing),
    unplacedGeneral: waiting.filter((container) => !container.isDg),
    duplicates,
    ghosts,
    total: unplaced.length + duplicates.length + ghosts.length,
  };
});
