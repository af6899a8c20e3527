import { Refusal } from "@/src/lib/Refusal";

const DEFAULT_SERVICE = ":+.? '";
const OPENING = /UNA([^\w\s]{3}\W[ *]?[^\w ])\s*(?=UN[BH])|UN[BH]\+/i;
const OPENING_WITHIN = 65_536;
// Released characters wait in the private-use area, so that plain splitting cannot mistake them for separators.
const SHIELD = 0xe000;

/** Line breaks and NUL padding mean nothing, unless the file ends its segments with one. */
const flatten = (text, terminator) =>
  ["\r", "\n", "\0"].reduce(
    (flat, noise) => (noise !== terminator && flat.includes(noise) ? flat.replaceAll(noise, "") : flat),
    text,
  );

function shieldReleased(text, release) {
  const pieces = [];
  let from = 0;
  for (let at = text.indexOf(release); at >= 0 && at < text.length - 1; at = text.indexOf(release, from)) {
    // Two characters stand for two, so that offsets still lead back to the file's lines.
    pieces.push(text.slice(from, at), String.fromCharCode(SHIELD, SHIELD + text.charCodeAt(at + 1)));
    from = at + 2;
  }
  return from === 0 ? text : pieces.join("") + text.slice(from);
}

/** The file's line, from 1, that holds this offset of the flattened text. */
function lineAt(text, offset, terminatingBreak) {
  let line = 1;
  for (let at = 0, kept = 0; at < text.length; at++) {
    const character = text[at];
    if ((character === terminatingBreak || !"\r\n\0".includes(character)) && kept++ === offset) break;
    if (character === "\n" || (character === "\r" && text[at + 1] !== "\n")) line++;
  }
  return line;
}

/** A component as the sender meant it. */
export const plainText = (component = "") =>
  component.replace(/\ue000(.)/g, (_, shielded) => String.fromCharCode(shielded.charCodeAt(0) - SHIELD)).trim();

/**
 * Finds the interchange in a file's text, past any title or byte-order mark.
 * In `body`, every separator is a real one, and the first segment is at `start`.
 */
export function openInterchange(text) {
  const head = text.slice(0, OPENING_WITHIN).replaceAll("\0", "");
  const endsWithLineFeed = /UNA[^\w\s]{3}\W \r?\n\s*UN[BH]/.test(head);
  const terminatingBreak = endsWithLineFeed ? "\n" : null;
  const opening = OPENING.exec(flatten(head, terminatingBreak));
  if (!opening) {
    const casp = /^[^\w$]*\$60\d/m.test(head);
    throw new Refusal(casp ? "casp" : head.trim() ? "notEdifact" : "emptyFile");
  }
  const service = opening[1] ?? DEFAULT_SERVICE;
  const [component, element, , release] = service;
  const flat = flatten(text, terminatingBreak);
  const body = release === " " ? flat : shieldReleased(flat, release);
  const start = opening.index + (opening[1] ? opening[0].length : 0);
  const terminator = service.at(-1);
  // A word processor curls every apostrophe. Such a file is not cut short, but it is no longer EDIFACT.
  if (!body.includes(terminator, start) && body.includes(`UNT${element}`)) throw new Refusal("notEdifact");
  const tagOf = (segment) => segment.split(element, 1)[0].replace(/\s/g, "").toUpperCase();

  /** Throws a Refusal that names the segment with this number, from 1, and its line. */
  function refuse(code, number, values) {
    let offset = start;
    for (let passed = 1; passed < number; passed++) offset = body.indexOf(terminator, offset) + 1;
    const [segment] = body.slice(offset, offset + 1000).split(terminator);
    const line = lineAt(text, offset + segment.length - segment.trimStart().length, terminatingBreak);
    throw new Refusal(code, { ...values, line, number, segment: plainText(tagOf(segment)).slice(0, 12) });
  }

  return { body, start, component, element, terminator, tagOf, refuse };
}
