import { isPlaced } from "@/src/cargo/container";
import { entriesOf } from "@/src/cargo/entry";
import { twoDigits } from "@/src/vessel/slot";

export const positionOf = ({ bay, row, tier }) => String(bay).padStart(3, "0") + twoDigits(row) + twoDigits(tier);

function describeItem({ unNo, class: hazardClass, subRisks, packingGroup, lq, statedSgg, technicalName }) {
  return { unNo: unNo || null, class: hazardClass, subRisks, packingGroup, lq, statedSgg, technicalName };
}

/** A read file in the shape that the `baplie` command prints. */
export function describeFile(file) {
  const containers = file.containers.map((container) => ({
    number: container.id,
    position: isPlaced(container) ? positionOf(container) : null,
    sizeFt: container.sizeFt,
    items: entriesOf(file, container.key).map(describeItem),
    isoType: container.isoType,
    type: container.type,
    reefer: container.reefer,
    unplacedBecause: container.unplacedBecause,
    statedPosition: container.statedPosition,
  }));
  return { vessel: file.vessel, containers, blocked: file.blocked.map(positionOf), warnings: file.warnings };
}
