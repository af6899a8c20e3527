import { distinct } from "@/src/lib/collections";
import { splitClass, tidyClass } from "@/src/regulations/classes";
import { rowsOf } from "@/src/regulations/unTable";

// A recogniser often reads 0 as O and 1 as I, which is safe to undo only right after "UN".
const LABELLED = /\bU\.? ?N\.?[ -]*(?:NO|NR|NUMBER|N°|#)?[\s.:-]*([\dOI]{4})(?![\dA-Z]|[./-]\d)/g;
// An orange panel holds the number alone, or under a hazard identification number.
const PANEL = /^(?:X?\d{2,3}[ /]+)?(\d{4})$/;
const NAMES_OTHER_FIGURE =
  /\b(GROSS|TARE|NET|PAYLOAD|WEIGHT|MASS|WT|CAP|CAPACITY|DATE|YEAR|SEAL|[A-Z]{3}U( \d+)?|JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)\W*$/;
const UNIT = /^(KGS?|LBS?|CU\.? ?(M|FT)|L|LITRES|T)\b/;
const SIZE_TYPE_FOLLOWS = /[A-Z]{3}U ?\d{6} ?\d$/;

const CLASS = String.raw`(\d(?:[.,]\d[A-S]?)?)(?![\dA-Z]|[.,/-]\d)`;
const LABELLED_CLASS = new RegExp(
  String.raw`\b(?:CLASS|DIVISION|DIV|CL|IMDG|IMO)[\s.:]*${CLASS}(?: ?\(${CLASS}\))?`,
  "g",
);
const PLACARD_CLASS = new RegExp(`^${CLASS}$`);
// A declaration's order: number, name, class.
const DECLARED_CLASS = new RegExp(String.raw`\bUN ?\d{4}\b.*?, ${CLASS}(?: ?\(${CLASS}\))?(?:,|$| PG)`, "gm");

/** The UN numbers and classes in a recognised text. */
export function readScan(recognised) {
  const text = recognised.normalize("NFKC").toUpperCase();
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  const standsAlone = (line, at) => !NAMES_OTHER_FIGURE.test(lines[at - 1] ?? "") && !UNIT.test(lines[at + 1] ?? "");
  const isSizeType = (line, at) => /^2[0-5]\d\d$/.test(line) && SIZE_TYPE_FOLLOWS.test(lines[at - 1] ?? "");
  const alone = lines.filter((line, at) => standsAlone(line, at) && !isSizeType(line, at));

  const labelled = [...text.matchAll(LABELLED)].map(([, digits]) => digits.replace(/O/g, "0").replace(/I/g, "1"));
  const panels = alone.map((line) => PANEL.exec(line)?.[1]).filter((unNo) => rowsOf(unNo).length > 0);
  const classes = [
    ...[LABELLED_CLASS, DECLARED_CLASS].flatMap((pattern) =>
      [...text.matchAll(pattern)].flatMap((match) => match.slice(1)),
    ),
    ...alone.map((line) => PLACARD_CLASS.exec(line)?.[1]),
  ];
  return { unNos: distinct([...labelled, ...panels]), classes: distinct(classes.map(tidyClass).filter(splitClass)) };
}
