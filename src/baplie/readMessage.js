import { MAX_CONTAINERS } from "@/src/cargo/container";
import { Refusal } from "@/src/lib/Refusal";
import { openInterchange, plainText } from "./edifact";
import { createSegmentReaders } from "./segmentReaders";

const SEGMENTS_PER_STEP = 20_000;
// Tags that fill most of a file and say nothing about stowage.
const PASSED_OVER = ["MEA", "NAD", "CNT", "GDS"];
const passOver = () => {};

function versionOf([, , directory = "", , smdg = ""]) {
  const digits = /SMDG(\d)(\d)/i.exec(smdg);
  return digits ? `${digits[1]}.${digits[2]}` : directory.toUpperCase() === "13B" ? "3.1" : "";
}

/** Reads the one BAPLIE message in a file's text. Yields its progress from 0 to 1, and throws a Refusal. */
export function* readMessage(text) {
  const interchange = openInterchange(text);
  const { body, element, terminator } = interchange;
  const { message, fieldsOf, readers } = createSegmentReaders(interchange);
  const warnings = [];
  let segment = "";
  let offset = 0;
  let number = 0;
  let opened = 0;
  let closed = false;

  const tagOf = () => segment.split(element, 1)[0].replace(/\s/g, "").toUpperCase();
  const refuse = (code, values) => {
    const line = interchange.lineAt(offset + segment.length - segment.trimStart().length);
    throw new Refusal(code, { ...values, line, number, segment: plainText(tagOf()).slice(0, 12) });
  };
  const checkSize = () => {
    if (message.units.length > MAX_CONTAINERS) throw new Refusal("tooManyContainers", { most: MAX_CONTAINERS });
  };

  for (const tag of PASSED_OVER) readers.set(tag, passOver);
  readers.set("UNT", () => {
    closed = true;
    const [stated, counted] = [Number(fieldsOf(segment)[1]?.[0]), number - opened + 1];
    if (stated && stated !== counted) warnings.push({ code: "segmentCount", stated, counted });
  });

  function readHeader() {
    if (opened) refuse("severalMessages");
    const identifier = fieldsOf(segment)[2] ?? [""];
    const type = plainText(identifier[0]).toUpperCase();
    if (type !== "BAPLIE") refuse("notBaplie", { type: type || "?" });
    message.version = versionOf(identifier);
    opened = number;
  }

  // The slow way, for the envelope and for tags that are padded, in lower case or unknown.
  function readUnusual() {
    const tag = tagOf();
    if (tag === "UNH") readHeader();
    else if (closed || !opened) {
      if (tag === "EQD" || tag === "DGS") refuse("outsideMessage");
    } else if (/^[A-Z]{3}$/.test(tag)) readers.get(tag)?.(segment.trim());
    else refuse("damagedSegment");
  }

  let from = interchange.start;
  while (from < body.length) {
    let end = body.indexOf(terminator, from);
    if (end < 0) end = body.length;
    const next = body.slice(from, end);
    const read = opened && !closed && next[3] === element ? readers.get(next.slice(0, 3)) : undefined;
    if (read || next.trim()) {
      segment = next;
      offset = from;
      number++;
      if (end === body.length && !closed && tagOf() !== "UNT") break;
      if (read) read(segment);
      else readUnusual();
      if (number % SEGMENTS_PER_STEP === 0) {
        checkSize();
        yield end / body.length;
      }
    }
    from = end + 1;
  }
  if (!closed) refuse("cutShort");
  checkSize();

  // A lost terminator would hide a container or its goods inside the segment before.
  for (const opening of [`DGS${element}IMD`, `EQD${element}CN${element}`, `LOC${element}147${element}`]) {
    for (let at = body.indexOf(opening, interchange.start); at >= 0; at = body.indexOf(opening, at + 1)) {
      if (body[at - 1] === terminator) continue;
      offset = body.lastIndexOf(terminator, at) + 1;
      segment = body.slice(offset, at);
      if (!segment.trim()) continue;
      number = body.slice(interchange.start, at).split(terminator).length;
      refuse("damagedSegment");
    }
  }
  return { ...message, warnings };
}
