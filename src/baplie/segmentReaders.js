import { tidyNumber } from "@/src/cargo/containerNumber";
import { readDgs, readItemAttribute, readItemText } from "./dangerousGoods";
import { plainText } from "./edifact";
import { readSizeType } from "./equipment";

/** DTM formats 201 and 101 have a two-digit year, 203 and 102 a four-digit one. */
function readDate(digits, format) {
  const short = ["201", "101", "301"].includes(format) || (!format && [6, 10].includes(digits.length));
  const parts = /^(\d{4})(\d\d)(\d\d)(\d\d)?(\d\d)?/.exec(short ? `20${digits}` : digits);
  return parts && `${parts[1]}-${parts[2]}-${parts[3]}T${parts[4] ?? "00"}:${parts[5] ?? "00"}`;
}

/**
 * A reader for each BAPLIE segment that matters, by tag, and the `message` that they fill.
 * Most segments of a large plan say nothing about stowage, so each reader splits its segment only if it must.
 */
export function createSegmentReaders({ component, element }) {
  const message = { vessel: "", version: "", madeAt: null, port: "", cells: [], units: [], itemCount: 0 };
  const sizeTypes = new Map();
  const declarations = new Map();
  let cell = null;
  let unit = null;
  let item = null;

  const fieldsOf = (segment) => segment.split(element).map((part) => part.split(component));
  const first = (part = "") => {
    const end = part.indexOf(component);
    return end < 0 ? part : part.slice(0, end);
  };

  function openCell(position) {
    cell = { position, first: null, temperatureSet: false, lost: false };
    unit = item = null;
    message.cells.push(cell);
  }

  function openUnit(number, code, empty) {
    if (!cell) openCell("");
    if (!sizeTypes.has(code)) sizeTypes.set(code, readSizeType(code));
    const sizeType = sizeTypes.get(code);
    // Many running reefers carry no temperature, so a full one runs unless the file says that it does not.
    const running = cell.temperatureSet || (sizeType.reefer && !empty);
    unit = { cell, number, sizeType, running, switchedOff: false, bundled: sizeType.flat && empty, items: null };
    item = null;
    if (cell.first) cell.first.bundled = unit.bundled = true;
    else cell.first = unit;
    message.units.push(unit);
  }

  const readers = {
    LOC(segment) {
      if (cell && !segment.includes("147")) return;
      const [, qualifier = "", place] = segment.split(element);
      if (qualifier.trim() === "147") openCell(first(place));
      else if (qualifier.trim() === "5" && !cell) message.port = plainText(first(place));
    },
    EQD(segment) {
      const parts = segment.split(element);
      openUnit(tidyNumber(first(parts[2])), first(parts[3]), Number(parts[6]) === 4);
    },
    DGS(segment) {
      // Goods without equipment still have to be seen, so they get a container with no number.
      if (!unit) openUnit("", "", false);
      if (!declarations.has(segment))
        declarations.set(segment, readDgs(fieldsOf(segment), message.version.startsWith("3")));
      item = { ...declarations.get(segment) };
      (unit.items ??= []).push(item);
      message.itemCount++;
    },
    FTX(segment) {
      if (item) readItemText(item, fieldsOf(segment));
      else if (cell && !unit && /^FTX.\s*AGW/i.test(segment)) cell.lost = true;
    },
    ATT(segment) {
      if (item) readItemAttribute(item, fieldsOf(segment));
    },
    // The temperature comes before its EQD up to 2.2, and after it in 3.1.
    TMP() {
      if (unit) unit.running = true;
      else if (cell) cell.temperatureSet = true;
    },
    HAN(segment) {
      if (unit && /^HAN.\s*NOR\b/i.test(segment)) unit.switchedOff = true;
    },
    RFF(segment) {
      if (unit?.sizeType.flat && /^RFF.\s*SQ\b/i.test(segment)) unit.bundled = true;
    },
    TDT(segment) {
      const fields = fieldsOf(segment);
      message.vessel ||= plainText(fields[8]?.[3] || fields[4]?.[3]);
    },
    DTM(segment) {
      const [qualifier, digits = "", format] = (fieldsOf(segment)[1] ?? []).map(plainText);
      if (qualifier === "137") message.madeAt ??= readDate(digits, format);
    },
  };
  return { message, fieldsOf, readers: new Map(Object.entries(readers)) };
}
