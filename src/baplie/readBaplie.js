import { createSinglebyteDecoder } from "@exodus/bytes/single-byte.js";
import { newContainer } from "@/src/cargo/container";
import { newEntry } from "@/src/cargo/entry";
import { Refusal } from "@/src/lib/Refusal";
import { newId } from "@/src/lib/newId";
import { sizeOfBay, withinShipLimits } from "@/src/vessel/slot";
import { plainText } from "./edifact";
import { createPositionReader } from "./positions";
import { readMessage } from "./readMessage";

const MAX_MEGABYTES = 20;

/** Call before reading a file. */
export function checkFileSize(bytes) {
  if (bytes > MAX_MEGABYTES * 1024 * 1024) throw new Refusal("fileTooLarge", { most: MAX_MEGABYTES });
}

/** EDIFACT's usual character sets all fit ISO 8859-1. */
export const decodeFile = createSinglebyteDecoder("iso-8859-1");

/** Why a container cannot stand where the file puts it, or null. */
function problemWith(slot, position, sizeFt) {
  if (!slot) return position ? "unreadable" : "noPosition";
  if (!withinShipLimits(slot)) return Number(position) === 0 ? "noPosition" : "beyondLimits";
  if (slot.tier % 2) return "noSuchSlot";
  return sizeOfBay(slot.bay) === sizeFt ? null : "wrongSize";
}

function toContainer(unit, slot, key) {
  const { position } = unit.cell;
  const container = newContainer(key);
  container.id = unit.number;
  container.sizeFt = unit.sizeType.sizeFt ?? (slot ? sizeOfBay(slot.bay) : 40);
  container.type = unit.sizeType.type;
  container.reefer = unit.running && !unit.switchedOff;
  container.isDg = unit.items !== null;
  container.source = "baplie";
  container.isoType = unit.sizeType.code;
  if (unit.bundled) container.bundled = true;

  const problem = problemWith(slot, position, container.sizeFt);
  if (problem) {
    container.unplacedBecause = problem;
    container.statedPosition = plainText(position).slice(0, 20);
    // It is on board about there, so its neighbours must not turn green.
    if (slot && withinShipLimits(slot)) container.reserved = slot;
  } else {
    container.bay = slot.bay;
    container.row = slot.row;
    container.tier = slot.tier;
  }
  return container;
}

/** What the file says of an item, so that the next file can tell whether it has changed. */
const declarationOf = (item) =>
  [item.unNo, item.class, item.subRisks, item.packingGroup, item.lq, item.statedSgg, item.technicalName].join("|");

/** Turns a file's text into its cargo, a step at a time: yields its progress from 0 to 1, and throws a Refusal. */
export function* readBaplieInSteps(text) {
  const { cells, units, warnings, ...header } = yield* readMessage(text);
  for (const cell of cells) if (cell.position.length !== 7) cell.position = cell.position.replace(/\s/g, "");
  const positions = createPositionReader(cells.map((cell) => cell.position));
  if (positions.guessedHighTiers) warnings.push({ code: "highTiers" });

  const batch = newId(6);
  const entries = [];
  const containers = units.map((unit, at) => {
    const containerKey = batch + at;
    for (const item of unit.items ?? []) {
      const entry = newEntry({ id: batch + entries.length, containerKey, declared: declarationOf(item) });
      entries.push(Object.assign(entry, item));
    }
    return toContainer(unit, positions.read(unit.cell.position), containerKey);
  });
  const blocked = cells
    .filter((cell) => cell.lost && !cell.first)
    .map((cell) => positions.read(cell.position))
    .filter((slot) => slot && withinShipLimits(slot) && slot.tier % 2 === 0);
  return { ...header, containers, entries, blocked, warnings };
}

export function readBaplie(text) {
  const steps = readBaplieInSteps(text);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
