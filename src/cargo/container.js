import { newId } from "@/src/lib/newId";

export const CONTAINER_TYPES = ["closed", "open", "tank", "unknown"];
export const MAX_CONTAINERS = 50_000;
export const NO_SLOT = { bay: null, row: null, tier: null };

/** `key` is the app's own. `id` is the number on the door, which can be blank, a placeholder or repeated. */
export function newContainer(key = newId()) {
  return {
    key,
    id: "",
    bay: null,
    row: null,
    tier: null,
    sizeFt: 20,
    type: "closed",
    reefer: false,
    isDg: false,
    source: "manual",
  };
}

export const isPlaced = (container) => container.bay !== null;

export const slotOf = ({ bay, row, tier }) => (bay === null ? null : { bay, row, tier });

/** The cell that a container takes up: its slot, or the one that an import reserved for it. */
export const cellOf = (container) => slotOf(container) ?? container.reserved ?? null;

/** The container in another slot, or in none. What a file said of its old position no longer holds. */
export function inSlot(container, slot) {
  const { reserved, unplacedBecause, statedPosition, bundled, ...rest } = container;
  return { ...rest, ...(slot ? slotOf(slot) : NO_SLOT) };
}
