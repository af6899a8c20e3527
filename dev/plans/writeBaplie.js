import { rightCheckDigit } from "@/src/cargo/containerNumber";
import { positionOf } from "../commands/describeFile";

export function containerNumber(serial, owner = "STWU") {
  const stem = owner + String(100000 + serial);
  return stem + (rightCheckDigit(`${stem}0`) ?? 0);
}

const released = (text) => text.replace(/[?:+']/g, "?$&");

function itemSegments({ unNo, class: hazardClass, subRisks = [], pg, lq, name, group }) {
  return [
    `DGS+IMD+${hazardClass}::42-24+${unNo}++${pg ?? ""}+++++${[hazardClass, ...subRisks].join(":")}`,
    name && `ATT+26+TNM:DGATT:306+:::${released(name)}`,
    lq && "ATT+26+QTY:DGATT:306+TLQ:DGQTY:306",
    group && `ATT+26+SEG:DGATT:306+.${group}:IMDG:54`,
    "MEA+AAE+AAA+KGM:4800",
  ];
}

function boxSegments({ slot, number, isoType, running, remark, items = [] }, at) {
  return [
    `LOC+147+${slot ? positionOf(slot) : ""}:9711:5`,
    `EQD+CN+${number}:6346:5+${isoType}:6346:5+++5`,
    "NAD+CF+STW:LINES:306",
    `MEA+AAE+VGM+KGM:${8000 + ((at * 7919) % 20000)}`,
    `RFF+BN:STW${1000000 + at}`,
    remark && `FTX+AAA+++${remark}`,
    "LOC+9+NLRTM",
    "LOC+11+FIHEL+VUOSAARI:TERMINALS:306",
    "LOC+76+NLRTM",
    "LOC+83+FIHEL",
    running && "TMP+2+-18.0:CEL",
    ...items.flatMap(itemSegments),
    "CNT+8:1",
  ];
}

/** A BAPLIE 3.1 for some made-up boxes. */
export function writeBaplie({ vessel, boxes, madeAt = "202701070600", lineEnd = "" }) {
  const message = [
    "UNH+1+BAPLIE:D:13B:UN:SMDG31",
    "BGM+658+1+++38",
    `DTM+137:${madeAt}:203`,
    `TDT+20+027N+1++STW:LINES:306+++:IMO:11:${released(vessel)}`,
    "LOC+5+NLRTM",
    "LOC+61+FIHEL",
    "UNS+D",
    ...boxes.flatMap(boxSegments).filter(Boolean),
  ];
  const segments = ["UNB+UNOA:2+TERMINAL+SHIP+270107:0600+1", ...message, `UNT+${message.length + 1}+1`, "UNZ+1+1"];
  return segments.map((segment) => `${segment}'${lineEnd}`).join("");
}
