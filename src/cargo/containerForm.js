import { formatSlot, parseSlot, sameSlot } from "@/src/vessel/slot";
import { inSlot, isPlaced, slotOf } from "./container";
import { isRealNumber, rightCheckDigit, tidyNumber } from "./containerNumber";
import { obstacleAt, occupancyOf } from "./occupancy";

export function toContainerForm(container) {
  const { id, sizeFt, type, reefer } = container;
  return { id, sizeFt, type, reefer, slot: isPlaced(container) ? formatSlot(container) : "" };
}

/** The container that a typed number means. A placeholder means none. */
export function containerNumbered(plan, text) {
  const id = tidyNumber(text);
  return (isRealNumber(id) && plan.containers.find((container) => container.id === id)) || null;
}

function numberWarning(plan, { id, key }) {
  if (isRealNumber(id) && plan.containers.some((other) => other.id === id && other.key !== key))
    return { code: "repeatedNumber" };
  const digit = rightCheckDigit(id);
  return digit !== null && { code: "checkDigit", values: { digit } };
}

/** `{ container, errors, warnings }`. A repeated number or a taken slot only warns: it shows as a duplicate. */
export function readContainerForm(plan, stored, { slot: typed, ...form }) {
  const slot = parseSlot(typed);
  const edited = { ...stored, ...form, id: tidyNumber(form.id) };
  const container = sameSlot(slot, slotOf(stored)) ? edited : inSlot(edited, slot);
  if (container.unplacedBecause === "unchecked" && form.sizeFt !== stored.sizeFt)
    container.unplacedBecause = "wrongSize";

  const obstacle = slot && obstacleAt(occupancyOf(plan), container, slot);
  const refused = obstacle === "missing" || obstacle === "size";
  return {
    container,
    errors: { slot: (typed.trim() && !slot && { code: "slot" }) || (refused && { code: obstacle }) },
    warnings: {
      id: numberWarning(plan, container),
      slot: obstacle && !refused && !container.bundled && { code: obstacle === "blocked" ? obstacle : "repeatedSlot" },
    },
  };
}
