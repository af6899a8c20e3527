import { expect, test } from "vitest";
import { changeEntries } from "@/src/cargo/edits";
import { rowKey } from "@/src/regulations/unTable";
import { box, surveyFor } from "@/test/situations";
import { surveyPlan } from "./findings";
import { answerSgg, detailQuestions, sggQuestions } from "./questions";

const CARGO = [
  box("010182", { unNo: "1203" }, { unNo: "1266", lq: true }),
  box("050182", { unNo: "1203" }, { unNo: "1830" }),
  box(
    "090182",
    { unNo: "3077", technicalName: "ZINC OXIDE", statedSgg: ["SGG7"] },
    { unNo: "3077", technicalName: "RESIN" },
  ),
];
const outline = (survey) =>
  sggQuestions(survey).map(({ substance, entries, offer, sgg }) => [
    substance.unNo,
    entries.length,
    offer?.ground,
    sgg,
  ]);

test("each substance is asked once, n.o.s. entries by technical name, and nothing is filled in", () => {
  expect(outline(surveyFor({ containers: CARGO }))).toEqual([
    ["1203", 2, undefined, null],
    ["1830", 1, "acid", null],
    ["3077", 1, undefined, null],
    ["3077", 1, "file", null],
  ]);
});

test("an earlier answer is offered for a named substance only, and never 'none' for a likely acid", () => {
  const survey = surveyFor({ containers: CARGO });
  const { sggAnswers } = answerSgg(
    survey.plan,
    sggQuestions(survey).map(({ entries }) => ({ entries, sgg: [] })),
  );
  const next = surveyPlan({ ...survey.plan, sggAnswers }, survey);
  expect(outline(next).map((question) => question[2])).toEqual(["earlier", "acid", undefined, "file"]);
});

test("picking the row settles its doubt for every entry of the substance", () => {
  const survey = surveyFor({ containers: [box("010102", "1479"), box("090102", "1479")] });
  const [{ entries, substance }] = detailQuestions(survey, "row", ["1479"]);
  expect(survey.findings).toHaveLength(2);
  expect(
    surveyPlan(changeEntries(survey.plan, entries, { tableRow: rowKey(substance.rows[2]) }), survey).findings,
  ).toEqual([]);
});
