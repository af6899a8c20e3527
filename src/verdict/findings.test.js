import { expect, test } from "vitest";
import { heldBack } from "@/src/baplie/importPlan";
import { changeEntries, moveContainer } from "@/src/cargo/edits";
import { parseSlot } from "@/src/vessel/slot";
import { box, surveyFor } from "@/test/situations";
import { surveyPlan } from "./findings";
import { groupFindings } from "./groupFindings";
import { judgeSlot } from "./judgeSlot";
import { lapseMarks, markChecked, takeBackMarks } from "./marks";

const groupsOf = (survey) => groupFindings(survey).groups.map(({ id, findings }) => `${id} ${findings.length}`);
const edited = (survey, change) => surveyPlan(lapseMarks(survey.plan, change(survey.plan)), survey, survey);
const reasonsOf = (survey) => survey.findings.flatMap((finding) => finding.reasons);
const markAll = (survey) =>
  edited(survey, (plan) => markChecked(plan, reasonsOf(survey), { note: "read", at: "2027-01-07T08:00" }));

const CROSSED = [box("090182", "1203"), box("090382", "3077")];

test("findings come worst first with X last, one for a pair", () => {
  const survey = surveyFor({
    containers: [...CROSSED, box("010182", "1486", "1495"), box("010382", "1203"), box("170182", { unNo: "1066" })],
  });
  expect(groupsOf(survey)).toEqual(["red|table 1", "amber|sgg 1", "amber|x 1"]);
});

test("a checked doubt no longer counts, and can be taken back", () => {
  const checked = markAll(surveyFor({ containers: CROSSED }));
  expect(groupsOf(checked)).toEqual(["checked|x 1"]);
  expect(judgeSlot(checked, checked.plan.containers[0], parseSlot("090182"))).toMatchObject({
    level: "green",
    reasons: [{ checked: { note: "read" } }],
  });
  expect(judgeSlot(checked, checked.plan.containers[0], parseSlot("090184")).level).toBe("amber");
  expect(groupsOf(edited(checked, (plan) => takeBackMarks(plan, reasonsOf(checked))))).toEqual(["amber|x 1"]);
});

test.each([
  ["moves", (plan) => moveContainer(plan, "c1", parseSlot("090384"))],
  ["has its entries changed", (plan) => changeEntries(plan, plan.entries.slice(1), { sgg: ["SGG7"] })],
])("a mark lapses when a container %s", (_, change) => {
  expect(groupsOf(edited(markAll(surveyFor({ containers: CROSSED })), change))).toEqual(["amber|x 1"]);
});

test("a red, missing data, a ghost, a guessed layout and an expired DoC cannot be marked", () => {
  const survey = surveyFor({
    ship: { confirmed: false },
    doc: { validTo: "2020-01-01", holds: {} },
    containers: [box("010182", "1486"), box("010382", { unNo: "1203" }), { at: "250182", ghost: true }],
  });
  expect(groupsOf(survey)).toHaveLength(5);
  expect(markAll(survey).plan.marks).toEqual([]);
});

test("a paper DoC mark covers a class in a hold, whichever container carries it", () => {
  const checked = markAll(surveyFor({ doc: null, containers: [box("010102", "1203"), box("250182", "1090")] }));
  const levelAt = (slot) => judgeSlot(checked, checked.plan.containers[1], parseSlot(slot)).level;
  expect(["070102", "090102"].map(levelAt)).toEqual(["green", "amber"]);
});

test("a container held back by an import counts from its reserved cell, as a doubt", () => {
  const survey = surveyFor({ containers: [box("010182", "1486"), box("010382", "1203")] });
  const holdBack = (plan) => ({ ...plan, containers: plan.containers.with(0, heldBack(plan.containers[0])) });
  expect(groupsOf(edited(survey, holdBack))).toEqual(["amber|reserved 1"]);
});

test("company findings are counted apart", () => {
  const survey = surveyFor({ companyRules: [{ scope: { class: "3" }, minLevel: 3 }], containers: CROSSED });
  expect(groupFindings(survey).counts).toEqual({ red: 0, company: 1, amber: 1, checked: 0 });
});
