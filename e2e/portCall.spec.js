import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { SAMPLE, asFile, test } from "./officer";

const TEXT = readFileSync(SAMPLE, "latin1");

test("the next plan asks only about what changed, and can be undone", async ({ officer }) => {
  await officer.prepareSample();
  await officer.pickPlan(asFile(TEXT.replace("147+0050382", "147+0050786").replace("+3480+", "+3090+"), "NEXT"));
  await expect(officer.the("dg-changes")).toContainText(/Moved: 1.*Changed: 1.*05-03-82 → 05-07-86/);
  await officer.button("Replace the cargo").click();
  await expect(officer.the("task-sgg")).toContainText("SGG blank: 1");
  await expect(officer.the("task-layout")).toHaveCount(0);
  await expect(officer.the("count-red")).toHaveText("2");
  await officer.tap("undo");
  await expect(officer.the("count-red")).toHaveText("3");
});

test("a bad file is refused with its cause, and nothing stored changes", async ({ officer }) => {
  await officer.importPlan();
  const refusals = [
    [TEXT.slice(0, TEXT.indexOf("DGS") + 8), /incomplete.*Line \d+, segment \d+: DGS/],
    ["$604ABCD/SHIP", /CASP/],
    [" ".repeat(21 * 2 ** 20), /larger than 20 MB/],
  ];
  for (const [text, cause] of refusals) {
    await officer.pickPlan(asFile(text, "PLAN.ASC"));
    await expect(officer.the("import-error")).toContainText(cause);
    await officer.tap("back");
  }
  await expect(officer.the("count-reconciliation")).toHaveText("13");
});

test("a full disk is shown, and the work is saved once there is room", async ({ officer }) => {
  await officer.addVessel();
  await officer.flip("disk=full");
  await officer.addEntry("1203");
  await expect(officer.the("storage-trouble")).toContainText("not saved");
  await officer.flip("");
  await officer.button("Try again").click();
  await expect(officer.the("storage-trouble")).toHaveCount(0);
  await officer.restart();
  await expect(officer.the("count-reconciliation")).toHaveText("1");
});

test("a layout edit says first what it unplaces, and a vessel is deleted only after a question", async ({
  officer,
}) => {
  await officer.addVessel("FIRST");
  await officer.addVessel("SECOND");
  await officer.stow("1203", "010190");
  await officer.tab("vessels");
  await officer.tap("edit-vessel");
  await officer.tap("bulkhead-6");
  await expect(officer.the("holds")).toContainText("Hold 1: 02, 06, 10, 14");
  await officer.button("Decrease: Highest tier").first().click();
  await officer.tap("back");
  await expect(officer.the("confirm-sheet")).toContainText("Discard your changes?");
  await officer.button("Cancel").click();
  await officer.tap("save");
  await expect(officer.the("confirm-sheet")).toContainText("become unplaced: 1");
  await officer.tap("confirm");

  await officer.button("Delete").last().click();
  await officer.tap("confirm");
  await officer.restart();
  await officer.tab("vessels");
  await expect(officer.the("vessel-card")).toHaveText([/FIRST.*Active/]);
});

test("a screen that fails shows a way back, and the rest of the app works", async ({ officer, page }) => {
  await officer.addVessel();
  await officer.tab("tools");
  await page.evaluate(() => delete String.prototype.normalize);
  await officer.tap("tool-compare");
  await officer.button("Back to the plan").click();
  await expect(officer.named("heading", "NORTH STAR")).toBeVisible();
});
