import JSZip from "jszip";
import { expect, test } from "vitest";
import { changeItem, newChecklist } from "@/src/checklist/checklist";
import { createI18n } from "@/src/i18n/createI18n";
import { surveyPlan } from "@/src/verdict/findings";
import { markChecked } from "@/src/verdict/marks";
import { NOW, SAMPLE, importText } from "@/test/baplie";
import { checklistReport } from "./checklistReport";
import { fileNameOf } from "./parts";
import { stowageReport } from "./stowageReport";
import { toHtml } from "./toHtml";
import { toWord } from "./toWord";

const { t } = createI18n();
const LOCALE = { language: "en", direction: "ltr" };
const MARKUP = '<img src=x onerror="alert(1)"> & {{n}} $t(tab.Plan)';
const ESCAPED = "&lt;img src=x onerror=&quot;alert(1)&quot;&gt; &amp; {{n}} $t(tab.Plan)";

function report() {
  const imported = importText(SAMPLE);
  const plan = { ...imported, vessel: { ...imported.vessel, name: `${MARKUP}\x01` } };
  const setting = {
    today: "2027-01-07",
    companyRules: [{ scope: { class: "3" }, minLevel: 3, enabled: true, note: MARKUP }],
  };
  const reasons = surveyPlan(plan, setting).findings.flatMap((finding) => finding.reasons);
  return stowageReport(t, surveyPlan(markChecked(plan, reasons, { note: "Read by the mate", at: NOW }), setting), NOW);
}

const wordXml = async (model) =>
  (await JSZip.loadAsync(await toWord(model, LOCALE), { base64: true })).file("word/document.xml").async("string");

test.each([
  ["PDF", (model) => toHtml(model, LOCALE)],
  ["Word", wordXml],
])("the %s report holds every part, and users' text stays text", async (_, render) => {
  const text = await render(report());
  const parts = [
    "Separated from (level 2)",
    "SGG is blank",
    "Read by the mate",
    "Regulation: ",
    "Bay 05 (06)",
    "Potassium nitrate",
    "Not entered",
    "rules of 2024",
    "not the statutory",
    "planning aid",
    ESCAPED,
  ];
  for (const part of parts) expect(text).toContain(part);
  expect(text).not.toContain("<img");
});

test("a control character does not spoil the Word file", async () => {
  expect(await wordXml(report())).not.toContain("\x01");
});

test("a file name holds only letters and digits", () => {
  expect(fileNameOf({ title: '../<b>Søstjerne</b>: "1"', subtitle: "报告" }, "pdf")).toBe("b-Søstjerne-b-1-报告.pdf");
});

test("a checklist is complete at its 15th answer, and its PDF lists each no first and holds the photos", () => {
  const blank = newChecklist({ id: "c" });
  const answer = (checklist, item) => changeItem(checklist, item, () => ({ answer: "yes" }), NOW);
  const nearly = blank.items.slice(0, 14).reduce(answer, blank);
  const done = changeItem(nearly, blank.items[14], () => ({ answer: "no", note: MARKUP, photoUris: ["p"] }), NOW);
  expect([nearly.completedAt, done.completedAt]).toEqual([null, NOW]);

  const html = toHtml(checklistReport(t, done, { photos: new Map([["p", "data:image/jpeg;base64,AAAA"]]) }), LOCALE);
  expect(html.slice(0, html.indexOf("Pre-packing"))).toContain(ESCAPED);
  expect(html.match(/<img[^>]*>/g)).toEqual(['<img alt="" src="data:image/jpeg;base64,AAAA">']);
});
