import { distinct, oncePer } from "@/src/lib/collections";
import { hasSlot, shipOf, slotIndex } from "@/src/vessel/ship";
import { coveredBays, sizeOfBay } from "@/src/vessel/slot";

/**
 * Who stands in each 20' cell: a 40' stands in two. A cell lost to oversize cargo holds `{ blocked: cell }`.
 * `shared` lists everyone in the cells that hold more than one container.
 */
export const occupancyOf = oncePer((plan) => {
  const ship = shipOf(plan.vessel);
  const cells = new Array(ship.slotCount).fill(null);
  const shared = new Map();

  const occupy = (occupant, { bay, row, tier }) => {
    for (const odd of coveredBays(bay)) {
      const index = slotIndex(ship, odd, row, tier);
      if (index < 0) continue;
      const present = cells[index];
      if (present?.key) {
        if (!shared.has(index)) shared.set(index, [present]);
        shared.get(index).push(occupant);
      }
      if (!present?.isDg) cells[index] = occupant;
    }
  };

  for (const cell of plan.blocked) occupy({ blocked: cell }, cell);
  for (const container of plan.containers) {
    const cell = container.bay === null ? container.reserved : container;
    if (cell) occupy(container, cell);
  }
  return { ship, cells, shared };
});

export function occupantsAt({ ship, cells, shared }, { bay, row, tier }) {
  const indices = coveredBays(bay).map((odd) => slotIndex(ship, odd, row, tier));
  return distinct(indices.flatMap((index) => shared.get(index) ?? cells[index] ?? []));
}

/** Why a container cannot go in a slot ("missing", "size", "blocked", "reserved", "taken"), or null if it can. */
export function obstacleAt(occupancy, container, slot) {
  if (!hasSlot(occupancy.ship, slot)) return "missing";
  if (sizeOfBay(slot.bay) !== container.sizeFt) return "size";
  const occupant = occupantsAt(occupancy, slot).find((other) => other.key !== container.key);
  if (!occupant) return null;
  if (occupant.blocked) return "blocked";
  return occupant.reserved ? "reserved" : "taken";
}
