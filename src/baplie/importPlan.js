import { NO_SLOT, isPlaced, slotOf } from "@/src/cargo/container";
import { newPlan } from "@/src/cargo/plan";
import { Refusal } from "@/src/lib/Refusal";
import { proposeLayout } from "@/src/vessel/proposeLayout";
import { bayForSize } from "@/src/vessel/sections";
import { shipOf } from "@/src/vessel/ship";
import { newVessel } from "@/src/vessel/vessel";

/** The slots that a file proves the ship to have. */
export const slotsIn = (file) => file.containers.filter(isPlaced).concat(file.blocked);

/** Without Pro, a DG container waits for the officer, and its cell is kept for it. */
export const heldBack = (container) => ({
  ...container,
  ...NO_SLOT,
  reserved: slotOf(container),
  unplacedBecause: "unchecked",
});

/** A 40' that a file puts in a 20' bay takes up the whole pair. */
export function reserveFullLength(container, vessel) {
  if (container.unplacedBecause !== "wrongSize" || container.sizeFt !== 40) return container;
  return {
    ...container,
    reserved: { ...container.reserved, bay: bayForSize(shipOf(vessel), container.reserved.bay, 40) },
  };
}

export function importRecord(file, now) {
  return {
    at: now,
    madeAt: file.madeAt,
    vessel: file.vessel,
    port: file.port,
    marksLq: file.entries.some((entry) => entry.lq),
  };
}

/** A new vessel and its cargo from a file. */
export function planFromFile(file, { id, now, placeDg }) {
  const slots = slotsIn(file);
  if (slots.length === 0) throw new Refusal("noPositions");
  const vessel = newVessel({ id, createdAt: now, name: file.vessel, ...proposeLayout(slots) });
  const containers = file.containers.map((container) => {
    if (!isPlaced(container)) return reserveFullLength(container, vessel);
    return container.isDg && !placeDg ? heldBack(container) : container;
  });
  return {
    ...newPlan(vessel),
    containers,
    entries: file.entries,
    blocked: file.blocked,
    lastImport: importRecord(file, now),
  };
}
