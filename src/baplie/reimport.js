import { MAX_CONTAINERS, cellOf, inSlot, isPlaced, slotOf } from "@/src/cargo/container";
import { changeVessel } from "@/src/cargo/edits";
import { entriesOf } from "@/src/cargo/entry";
import { Refusal } from "@/src/lib/Refusal";
import { distinctBy } from "@/src/lib/collections";
import { extendLayout } from "@/src/vessel/extendLayout";
import { hasSlot, shipOf } from "@/src/vessel/ship";
import { formatSlot, sameSlot, sizeOfBay } from "@/src/vessel/slot";
import { heldBack, importRecord, reserveFullLength, slotsIn } from "./importPlan";
import { matchContainers, matchEntries } from "./matchCargo";

export const slotsOutside = (plan, file) => slotsIn(file).filter((slot) => !hasSlot(shipOf(plan.vessel), slot));

function position(theirs, ours, { merge, placeDg }) {
  const ourCell = ours && cellOf(ours);
  if (merge && ourCell && theirs.unplacedBecause === "noPosition") {
    const { id, sizeFt, type, reefer, isDg, isoType } = theirs;
    const kept = { ...ours, id, sizeFt, type, reefer, isDg, isoType };
    return sizeOfBay(ourCell.bay) === sizeFt
      ? kept
      : { ...inSlot(kept, null), reserved: ourCell, unplacedBecause: "wrongSize" };
  }
  const stays = ours?.isDg && sameSlot(slotOf(ours), slotOf(theirs));
  return theirs.isDg && isPlaced(theirs) && !placeDg && !stays ? heldBack(theirs) : theirs;
}

/**
 * The plan after another file. `merge` keeps what the file lacks, and otherwise only the file's cargo is left.
 * `extend` grows the layout to the file, and otherwise cargo outside it is unplaced.
 */
export function reimport(plan, file, { merge, extend, placeDg, now }) {
  const outside = extend ? slotsOutside(plan, file) : [];
  const vessel = outside.length ? extendLayout(plan.vessel, outside) : plan.vessel;
  const matches = matchContainers(plan, file);
  const entries = [];

  const containers = file.containers.map((theirs) => {
    const ours = matches.get(theirs);
    const key = ours?.key ?? theirs.key;
    const matched = matchEntries(ours ? entriesOf(plan, key) : [], entriesOf(file, theirs.key), key);
    // A merge never takes goods away on a file's silence: it drops only items that the file declares differently.
    const kept = merge ? matched.unmatched.filter((entry) => !entry.declared || !theirs.isDg) : [];
    for (const entry of [...matched.entries, ...kept]) entries.push(entry);
    const saysNothingNew = ours && (theirs.type === "unknown" || theirs.isoType === ours.isoType);
    const type = saysNothingNew ? ours.type : theirs.type;
    const isDg = theirs.isDg || Boolean(merge && ours?.isDg);
    return reserveFullLength(position({ ...theirs, key, type, isDg }, ours, { merge, placeDg }), vessel);
  });

  const matched = new Set(matches.values());
  for (const container of merge ? plan.containers.filter((ours) => !matched.has(ours)) : []) {
    containers.push(container);
    for (const entry of entriesOf(plan, container.key)) entries.push(entry);
  }
  if (containers.length > MAX_CONTAINERS) throw new Refusal("tooManyContainers", { most: MAX_CONTAINERS });

  const blocked = merge ? distinctBy([...plan.blocked, ...file.blocked], formatSlot) : file.blocked;
  return changeVessel({ ...plan, containers, entries, blocked, lastImport: importRecord(file, now) }, vessel);
}
