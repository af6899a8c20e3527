import { MAX_CONTAINERS } from "@/src/cargo/container";
import { Refusal } from "@/src/lib/Refusal";
import { openInterchange, plainText } from "./edifact";
import { createSegmentReaders } from "./segmentReaders";

const CHARACTERS_PER_STEP = 100_000;
// Tags that fill most of a file and say nothing about stowage.
const PASSED_OVER = ["MEA", "NAD", "CNT", "GDS"];

function versionOf([, , directory = "", , smdg = ""]) {
  const digits = /SMDG(\d)(\d)/i.exec(smdg);
  return digits ? `${digits[1]}.${digits[2]}` : directory.toUpperCase() === "13B" ? "3.1" : "";
}

/** A lost terminator would hide a container or its goods inside the segment before. */
function checkNothingHidden({ body, start, element, terminator, refuse }) {
  for (const opening of [`DGS${element}IMD`, `EQD${element}CN${element}`, `LOC${element}147${element}`]) {
    const pieces = body.slice(start).split(opening);
    const at = pieces.findIndex(
      (piece) => piece[piece.length - 1] !== terminator && piece.slice(piece.lastIndexOf(terminator) + 1).trim(),
    );
    if (at >= 0 && at < pieces.length - 1)
      refuse(
        "damagedSegment",
        pieces
          .slice(0, at + 1)
          .join(opening)
          .split(terminator).length,
      );
  }
}

/** Reads the one BAPLIE message in a file's text. Yields its progress from 0 to 1, and throws a Refusal. */
export function* readMessage(text) {
  const interchange = openInterchange(text);
  const { body, element, terminator, tagOf, refuse } = interchange;
  const { message, fieldsOf, readers } = createSegmentReaders(interchange);
  const usual = new Map(
    [...readers, ...PASSED_OVER.map((tag) => [tag, null])].map(([tag, read]) => [tag + element, read]),
  );
  const warnings = [];
  let opened = 0;
  let inMessage = false;

  function readHeader(segment, number) {
    if (opened) refuse("severalMessages", number);
    const identifier = fieldsOf(segment)[2] ?? [""];
    const type = plainText(identifier[0]).toUpperCase();
    if (type !== "BAPLIE") refuse("notBaplie", number, { type: type.slice(0, 12) || "?" });
    message.version = versionOf(identifier);
    opened = number;
    inMessage = true;
  }

  function readTrailer(segment, number) {
    const [stated, counted] = [Number(fieldsOf(segment)[1]?.[0]), number - opened + 1];
    if (stated !== counted) checkNothingHidden(interchange);
    if (stated && stated !== counted) warnings.push({ code: "segmentCount", stated, counted });
    inMessage = false;
  }

  // The slow way, for the envelope and for tags that are padded, in lower case or unknown.
  function readUnusual(segment, number) {
    const tag = tagOf(segment);
    if (tag === "UNH") readHeader(segment, number);
    else if (!inMessage) {
      if (tag === "EQD" || tag === "DGS") refuse("outsideMessage", number);
    } else if (tag === "UNT") readTrailer(segment, number);
    else if (/^[A-Z]{3}$/.test(tag)) readers.get(tag)?.(segment);
    else refuse("damagedSegment", number);
  }

  function readSegments(segments, before) {
    for (let at = 0; at < segments.length; at++) {
      const segment = segments[at];
      const read = inMessage ? usual.get(segment.slice(0, 4)) : undefined;
      if (read) read(segment);
      else if (read === undefined && segment.trim()) readUnusual(segment.trim(), before + at + 1);
    }
  }

  let count = 0;
  let from = interchange.start;
  const last = body.lastIndexOf(terminator);
  while (from <= last) {
    const end = body.indexOf(terminator, Math.min(last, from + CHARACTERS_PER_STEP));
    const segments = body.slice(from, end).split(terminator);
    readSegments(segments, count);
    count += segments.length;
    from = end + 1;
    if (Math.max(message.units.length, message.cells.length, message.itemCount) > MAX_CONTAINERS)
      throw new Refusal("tooManyContainers", { most: MAX_CONTAINERS });
    yield end / body.length;
  }

  const unfinished = body.slice(from).trim();
  if (inMessage && tagOf(unfinished) === "UNT") readTrailer(unfinished, count + 1);
  if (inMessage || !opened) refuse("cutShort", unfinished ? count + 1 : count);
  return { ...message, warnings };
}
