import { expect } from "@playwright/test";
import { PHOTO, test } from "./officer";

test("acceptance 1: a fresh install offers Add vessel and Import", async ({ officer }) => {
  await expect(officer.button("Add vessel")).toBeVisible();
  await expect(officer.button("Import BAPLIE")).toBeVisible();
  await expect(officer.text("planning aid")).toBeInViewport();
  await officer.tab("settings");
  await expect(officer.text("planning aid")).toBeInViewport();
});

test("acceptance 2: a hold whose DoC permits only class 9 is red, with borders, for class 3", async ({ officer }) => {
  await officer.buyPro();
  await officer.addVessel();
  await officer.stow("1090", "010102");
  await officer.button("DoC").click();
  await officer.field("Valid until").fill("30 Jun 2099");
  await officer.named("checkbox", "Hold 1 · Class 9").click();
  await officer.tap("doc-hold-2");
  await officer.tap("save");
  await expect(officer.the("count-red")).toHaveText("1");

  await officer.addEntry("1203");
  await officer.pickUp("1203");
  await officer.tap("bay-tab-7");
  await expect.poll(() => officer.painted("red")).toBe(40);
  expect([await officer.painted("redBorder"), await officer.painted("green")]).toEqual([40, 50]);
  await officer.tap("bay-tab-11");
  await expect.poll(() => officer.painted("green")).toBe(90);
});

test("acceptance 3: class 1 beside class 3 names the level and the shortfall", async ({ officer }) => {
  await officer.addVessel();
  await officer.stow("0081", "010182");
  await officer.stow("1203", "010382");
  await officer.tap("section-2");
  await officer.tapCell(3, 82);
  await expect(officer.the("reason-red")).toContainText(
    "(level 4): UN 0081, class 1.1D, at 01-01-82. Needs 4 clear bays; has 0 clear bays.",
  );
  await expect(officer.the("reason-red")).toContainText("Segregation table · 49 CFR 176.83(b)");
});

test("acceptance 4: quick compare gives the level for 1203 and 1428 with no network", async ({ officer, context }) => {
  await officer.tab("tools");
  await context.setOffline(true);
  await officer.tap("tool-compare");
  await officer.the("compare-first").fill("1203");
  await officer.the("compare-second").fill("1428");
  // Read without waiting: the answer comes with the keystroke.
  expect(await officer.the("compare-level").allTextContents()).toEqual([
    expect.stringContaining("Separated from (level 2)"),
  ]);
  await expect(officer.the("distances-0")).toContainText("2 clear rows or 1 clear bay");
});

test("acceptance 5: without Pro an import lists its DG as unplaced", async ({ officer }) => {
  await officer.pickPlan();
  await expect(officer.the("file-general")).toHaveText("704");
  await officer.tap("confirm-import");
  await expect(officer.the("section-2")).toContainText("Containers: 36");
  await expect(officer.the("task-unchecked")).toContainText("13");
  await officer.tap("task-unchecked");
  await expect(officer.the("count-unplaced")).toHaveText("13");
  await officer.button("Place at 02-02-82").click();
  await expect(officer.the("count-unplaced")).toHaveText("12");
});

test("acceptance 6: with Pro the same import leaves nothing unplaced", async ({ officer }) => {
  await officer.buyPro();
  await officer.importPlan();
  await expect(officer.the("count-red")).toHaveText("2");
  await officer.tab("list");
  await expect(officer.the("count-unplaced")).toHaveText("0");
  await expect(officer.the("dg-row").first()).toContainText("02-02-82");
});

test("acceptance 7: a blank SGG gives amber slots and no green", async ({ officer }) => {
  await officer.addVessel();
  await officer.addEntry("un 1203", { sgg: null });
  await officer.pickUp("1203");
  await expect.poll(() => officer.painted("amber")).toBe(90);
  expect(await officer.painted("green")).toBe(0);

  await officer.tapCell(1, 82);
  await officer.button("Answer SGG").click();
  await officer.tap("sgg-none");
  await expect.poll(() => officer.painted("green")).toBe(50);
});

test("acceptance 8: a company rule adds its reason and leaves the regulatory one alone", async ({ officer }) => {
  await officer.addVessel();
  await officer.stow("1428", "010182");
  await officer.stow("1830", "010382", { sgg: "SGG1" });
  await officer.openContainer("1830");
  await expect(officer.the("reason-red")).toHaveCount(1);
  const regulatory = await officer.the("reason-red").allTextContents();
  await officer.tap("back");

  await officer.tab("tools");
  await officer.tap("tool-companyrules");
  await officer.tap("add-rule");
  await officer.the("rule-scope").fill("8");
  await officer.the("rule-against").fill("4.3");
  await officer.named("radio", "3").click();
  await officer.tap("save");
  await officer.tap("back");

  await officer.openContainer("1830");
  await expect(officer.the("reason-company")).toContainText(/\(level 3\).*Regulation: Separated from \(level 2\)/);
  await expect(officer.the("reason-red")).toHaveText(regulatory);
});

test("acceptance 9: a container placed twice by an edit is one duplicate, and the filter shows it", async ({
  officer,
}) => {
  await officer.addVessel();
  await officer.stow("1203", "010182", { number: "CSQU3054383" });
  await officer.stow("1090", "090182");
  await officer.addEntry("1066");
  await officer.openContainer("1090");
  await officer.field("Container number").fill("csqu 305438-3");
  await expect(officer.text("It will show as a duplicate")).toBeVisible();
  await officer.tap("save");
  await officer.the("search").clear();
  await expect(officer.the("count-duplicates")).toHaveText("1");
  await officer.tap("count-duplicates");
  await expect(officer.the("dg-row")).toHaveText([/CSQU3054383/, /CSQU3054383/]);
});

test("acceptance 10: the 15th answer enables a PDF that holds the photos", async ({ officer, context }) => {
  await officer.tab("tools");
  await officer.tap("tool-checklists");
  await officer.tap("add-checklist");
  await officer.choose(PHOTO, officer.the("choose-photo").first());
  await expect(officer.the("photo")).toBeVisible();
  for (let item = 0; item < 14; item++) await officer.named("radio", "Yes").nth(item).click();
  await expect(officer.the("make-pdf")).toBeDisabled();

  await officer.restart();
  await officer.tab("tools");
  await officer.tap("tool-checklists");
  await officer.tap("checklist-row");
  await officer.named("radio", "No").last().click();
  const [report] = await Promise.all([context.waitForEvent("page"), officer.tap("make-pdf")]);
  await expect(report.locator("img")).toHaveJSProperty("naturalWidth", 1024);
  await expect(report.locator("table").first()).toContainText("3.5 The packing certificate");
});

test("acceptance 11: a denied camera offers a photo instead", async ({ officer }) => {
  await officer.flip("camera=denied");
  await officer.tab("tools");
  await officer.tap("tool-scan");
  await officer.tap("take-photo");
  await expect(officer.text("Choose a photo instead")).toBeVisible();
  await officer.choose(PHOTO, officer.the("choose-photo"));
  await expect(officer.the("scanned-numbers")).toHaveText("UN 1203");
});

test("acceptance 12: Export without Pro opens the unlock sheet, and placing by hand still works", async ({
  officer,
}) => {
  await officer.addVessel();
  await officer.tab("plan");
  await officer.tap("export");
  await expect(officer.the("unlock-sheet")).toBeVisible();
  await officer.tap("close-sheet");
  await officer.stow("1203", "010182");
  await expect(officer.the("section-2")).toContainText("DG: 1");
});
