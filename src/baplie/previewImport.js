import { cellOf, isPlaced } from "@/src/cargo/container";
import { holdsSameEntries } from "@/src/cargo/entry";
import { containerOf } from "@/src/cargo/plan";
import { distinct } from "@/src/lib/collections";
import { sameSlot } from "@/src/vessel/slot";

export const CHANGE_KINDS = ["added", "gone", "moved", "changed"];

export function fileTotals(file) {
  const placed = file.containers.filter(isPlaced);
  const dangerous = file.containers.filter((container) => container.isDg).length;
  return {
    bays: distinct(placed.map((container) => container.bay)).length,
    general: file.containers.length - dangerous,
    dangerous,
    unplaced: file.containers.length - placed.length,
  };
}

const plainName = (name) => name.toUpperCase().replace(/^M[./]?V\.?\s|[\s.-]/g, "");

export function namesAnotherShip(plan, file) {
  const ours = [plan.vessel.name, plan.lastImport?.vessel ?? ""].map(plainName);
  return file.vessel !== "" && !ours.includes(plainName(file.vessel));
}

/** What the officer should know before taking this file into this plan. */
export function mismatchWarnings(plan, file) {
  const last = plan.lastImport?.madeAt;
  return [
    namesAnotherShip(plan, file) && { code: "otherShip", theirs: file.vessel, ours: plan.vessel.name },
    last && file.madeAt && file.madeAt < last && { code: "older" },
  ].filter(Boolean);
}

/** What an import does to the cargo, DG first: `[{ kind, container, from }]`. */
export function cargoChanges(before, after) {
  const changes = [];
  for (const container of after.containers) {
    const was = containerOf(before, container.key);
    if (!was) {
      changes.push({ kind: "added", container });
      continue;
    }
    if (!sameSlot(cellOf(was), cellOf(container))) changes.push({ kind: "moved", container, from: cellOf(was) });
    if (!holdsSameEntries(before, after, was.key)) {
      changes.push({ kind: "changed", container: { ...container, isDg: true } });
    }
  }
  for (const container of before.containers)
    if (!containerOf(after, container.key)) changes.push({ kind: "gone", container });
  return changes.sort((a, b) => b.container.isDg - a.container.isDg);
}
