import { joined, wordContents, wordNumber } from "@/src/i18n/wordCargo";
import { wordCause, wordMark, wordReason } from "@/src/i18n/wordReason";
import { distinct, distinctBy, groupBy } from "@/src/lib/collections";
import { groupFindings, inListOrder } from "@/src/verdict/groupFindings";
import { isNotAllowed } from "@/src/verdict/shading";
import { formatSlot } from "@/src/vessel/slot";
import { lines, table } from "./parts";

// A large ship has hundreds of like doubts. Spelled out, they would bury the violations under dozens of pages.
const MOST_SPELLED_OUT = 20;

/** Findings repeat the same few phrases, and looking one up costs more than all the rest of a row. */
function remembering(t) {
  const phrases = new Map();
  return (key, values) => {
    const asked = values ? key + JSON.stringify(values) : key;
    if (!phrases.has(asked)) phrases.set(asked, t(key, values));
    return phrases.get(asked);
  };
}

const unitCell = (t, { container, slot, load }) =>
  lines(`${formatSlot(slot)} ${wordNumber(t, container)}`, wordContents(t, container, load.substances));

/** A violation is told by its facts: the doubts beside them change nothing. */
function fullRow(t, { look, units, reasons }) {
  const worded = reasons.filter(({ doubt }) => look !== "red" || !doubt).map((reason) => wordReason(t, reason));
  return [
    unitCell(t, units[0]),
    lines(
      ...distinct(
        worded.map(({ text, neighbour, detail, source, mark }) => lines(text, joined(neighbour, detail, source), mark)),
      ),
    ),
  ];
}

/** One container's findings in one row, with its partners by slot. */
function briefRow(t, unit, findings) {
  const reasons = findings.flatMap((finding) => finding.reasons);
  const own = reasons
    .filter(({ units }) => !units)
    .map((reason) => wordReason(t, reason))
    .map(({ text, detail }) => joined(text, detail));
  const partners = [
    ...groupBy(
      reasons.filter(({ units }) => units),
      ({ doubt }) => doubt,
    ),
  ].map(
    ([doubt, ofDoubt]) =>
      `${t(`doubt.${doubt}.title`)}:\n${distinct(ofDoubt.map(({ units }) => formatSlot(units[1].slot))).join(", ")}`,
  );
  const marks = distinctBy(
    reasons.filter(({ checked }) => checked),
    ({ checked }) => checked.at,
  ).map(({ checked }) => wordMark(t, checked));
  return [unitCell(t, unit), lines(...distinct([...own, ...partners, ...marks]))];
}

/** A table for each cause of one look. */
export function findingParts(translate, survey, look) {
  const t = remembering(translate);
  return groupFindings(survey)
    .groups.filter((group) => group.look === look)
    .map((group) => {
      const findings = inListOrder(group.findings);
      const rows =
        isNotAllowed(look) || findings.length <= MOST_SPELLED_OUT
          ? findings.map((finding) => fullRow(t, finding))
          : [...groupBy(findings, ({ units }) => units[0])].map(([unit, ofUnit]) => briefRow(t, unit, ofUnit));
      const title = lines(wordCause(t, group), look === "amber" && t(`doubt.${group.cause}.fix`));
      return table(
        [
          [t("container.title"), 26],
          [title, 74],
        ],
        rows,
      );
    });
}
