import { changeEntries } from "@/src/cargo/edits";
import { containerOf } from "@/src/cargo/plan";
import { nameOf } from "@/src/cargo/tableRows";
import { distinct, groupBy, oncePer } from "@/src/lib/collections";
import { ACIDS } from "@/src/regulations/segregationGroups";
import { isGeneric } from "@/src/regulations/unTable";

/** The plan's entries by substance. Entries under one n.o.s. number are told apart by their technical names. */
function bySubstance({ plan, catalogue }, detailOf) {
  const described = plan.entries
    .map((entry) => ({ entry, substance: catalogue.substanceOf(entry, containerOf(plan, entry.containerKey)) }))
    .filter(({ substance }) => !substance.exempt);
  const keyOf = ({ entry, substance }) =>
    JSON.stringify([
      entry.unNo,
      substance.label,
      isGeneric(entry.unNo) && entry.technicalName.toUpperCase(),
      detailOf(entry),
    ]);
  return [...groupBy(described, keyOf)]
    .map(([id, members]) => {
      const entries = members.map(({ entry }) => entry);
      const technicalNames = distinct(entries.map((entry) => entry.technicalName).filter(Boolean));
      return { id, entries, substance: members[0].substance, name: nameOf(entries[0]), technicalNames };
    })
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** What to offer as a substance's SGG, and on what ground. The officer still has to take it. */
function offerFor({ entries: [entry], substance }, earlierAnswers) {
  if (entry.statedSgg.length) return { sgg: entry.statedSgg, ground: "file" };
  const earlier = isGeneric(entry.unNo) ? null : earlierAnswers[entry.unNo];
  if (earlier && (earlier.length || !substance.likelyAcid)) return { sgg: earlier, ground: "earlier" };
  return substance.likelyAcid ? { sgg: [ACIDS], ground: "acid" } : null;
}

/** Each substance once, with its `sgg` so far and the `offer`. One with an offer is never swept into "none". */
export const sggQuestions = oncePer((stowage) =>
  bySubstance(stowage, (entry) => [entry.statedSgg, entry.sgg]).map((question) => ({
    ...question,
    sgg: question.substance.sggBlank ? null : question.entries[0].sgg,
    offer: offerFor(question, stowage.plan.sggAnswers),
  })),
);

/** Takes `[{ entries, sgg }]`, and remembers the answers for named substances. */
export function answerSgg(plan, answers) {
  return answers.reduce((answered, { entries, sgg }) => {
    const { unNo } = entries[0];
    const sggAnswers = isGeneric(unNo) || !sgg ? answered.sggAnswers : { ...answered.sggAnswers, [unNo]: sgg };
    return { ...changeEntries(answered, entries, { sgg }), sggAnswers };
  }, plan);
}

const stowageFacts = (row) => JSON.stringify([row.class, row.subRisks, row.stowCat, row.segCodes]);

const OPEN_DETAIL = {
  row: ({ rows }) => distinct(rows.map(stowageFacts)).length > 1,
  category: ({ categoryMissing }) => categoryMissing,
  class: ({ traits }) => traits.unknownClass !== null || traits.explosives.some((hazard) => !hazard.letter),
};

export const DETAIL_DOUBTS = Object.keys(OPEN_DETAIL);

/** The substances, of these UN numbers, whose table row, category or class is still open. */
export function detailQuestions(stowage, doubt, unNos) {
  return bySubstance(stowage, (entry) => [
    entry.class,
    entry.subRisks,
    entry.packingGroup,
    entry.tableRow,
    entry.stowCat,
  ]).filter(({ substance }) => unNos.includes(substance.unNo) && OPEN_DETAIL[doubt](substance));
}
