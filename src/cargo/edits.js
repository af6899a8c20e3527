import { upsert } from "@/src/lib/collections";
import { hasSlot, shipOf } from "@/src/vessel/ship";
import { sameSlot } from "@/src/vessel/slot";
import { cellOf, inSlot, isPlaced } from "./container";

const changeContainers = (plan, chosen, change) => ({
  ...plan,
  containers: plan.containers.map((container) => (chosen(container) ? change(container) : container)),
});

/** A null slot takes the container off the plan. */
export const moveContainer = (plan, key, slot) =>
  changeContainers(
    plan,
    (container) => container.key === key,
    (container) => inSlot(container, slot),
  );

export const awaitsPlacing = (container) => container.unplacedBecause === "unchecked";

/** Places every DG container that an import without Pro left waiting for its cell. */
export const placeReserved = (plan) =>
  changeContainers(plan, awaitsPlacing, (container) => inSlot(container, container.reserved));

export const saveContainer = (plan, container) => ({ ...plan, containers: upsert(plan.containers, container, "key") });

export const deleteContainer = (plan, key) => ({
  ...plan,
  containers: plan.containers.filter((container) => container.key !== key),
  entries: plan.entries.filter((entry) => entry.containerKey !== key),
});

export const declareGeneralCargo = (plan, key) =>
  changeContainers(
    plan,
    (container) => container.key === key,
    (container) => ({ ...container, isDg: false }),
  );

/** A container on board stays dangerous when its last entry goes: it is a ghost until the officer says otherwise. */
function withEntries(plan, entries) {
  const loaded = new Set(entries.map((entry) => entry.containerKey));
  const isDg = (container) => loaded.has(container.key) || (container.isDg && cellOf(container) !== null);
  const outdated = (container) => container.isDg !== isDg(container);
  return changeContainers({ ...plan, entries }, outdated, (container) => ({ ...container, isDg: !container.isDg }));
}

export const saveEntry = (plan, entry) => withEntries(plan, upsert(plan.entries, entry));

export const deleteEntry = (plan, id) =>
  withEntries(
    plan,
    plan.entries.filter((entry) => entry.id !== id),
  );

/** Gives these entries the same new field values. */
export function changeEntries(plan, entries, fields) {
  const ids = new Set(entries.map((entry) => entry.id));
  return { ...plan, entries: plan.entries.map((entry) => (ids.has(entry.id) ? { ...entry, ...fields } : entry)) };
}

export const freeBlockedCell = (plan, cell) => ({
  ...plan,
  blocked: plan.blocked.filter((other) => !sameSlot(other, cell)),
});

/** The containers whose slots another layout would take away. */
export function strandedBy(plan, vessel) {
  const ship = shipOf(vessel);
  return plan.containers.filter(
    (container) => (isPlaced(container) || awaitsPlacing(container)) && !hasSlot(ship, cellOf(container)),
  );
}

export function changeVessel(plan, vessel) {
  const stranded = new Set(strandedBy(plan, vessel));
  const strand = (container) => ({
    ...inSlot(container, null),
    unplacedBecause: "noSuchSlot",
    reserved: cellOf(container),
  });
  return changeContainers({ ...plan, vessel }, (container) => stranded.has(container), strand);
}
