import { expect } from "@playwright/test";
import { test } from "./officer";

test("no store failure grants Pro, a retry can, and it outlasts a restart with the store away", async ({ officer }) => {
  await officer.importPlan();
  await officer.tab("settings");
  for (const [reason, text] of [
    ["cancelled", "was cancelled"],
    ["refused", "did not confirm"],
    ["unreachable", "cannot be reached"],
  ]) {
    await officer.flip(`store=${reason}`);
    await officer.tap("buy-pro");
    await expect(officer.text(text)).toBeVisible();
  }
  await officer.flip("");
  await officer.button("Try again").click();
  await officer.button("Place all as in the file").click();

  await officer.flip("store=unreachable");
  await officer.restart();
  await expect(officer.the("count-reconciliation")).toHaveText("0");
  await officer.tab("settings");
  await expect(officer.the("pro-unlocked")).toBeVisible();
});

test("placing all, completing details, editing the DoC and safe slots ask for Pro, and a restore carries on", async ({
  officer,
}) => {
  async function expectGate(testId) {
    await officer.tap(testId);
    await expect(officer.the("unlock-sheet")).toBeVisible();
    await officer.tap("close-sheet");
  }
  await officer.importPlan();
  await officer.button("DoC").click();
  await expectGate("doc-hold-1");
  await officer.tap("back");
  await officer.tap("section-2");
  await officer.tapCell(2, 82);
  await officer.tap("place");
  await officer.tapCell(2, 82);
  await expectGate("safe-slots");
  await officer.tap("back");
  await officer.tab("list");
  await expectGate("place-all");

  await officer.flip("store=owned");
  await officer.tap("complete-details");
  await officer.button("Restore purchase").click();
  await officer.button("Complete the entries (15)").click();
  await officer.tap("complete-details");
  await expect(officer.text("nothing to add")).toBeVisible();
});

test("reports keep markup as text, and a failed print says so", async ({ officer, page, context }) => {
  await officer.buyPro();
  await officer.addVessel("<b>A/B</b>");
  await officer.tab("plan");
  await officer.tap("export");
  await officer.flip("print=fail");
  await officer.tap("make-pdf");
  await expect(officer.text("could not be made or shared")).toBeVisible();
  await officer.flip("");
  const [download] = await Promise.all([page.waitForEvent("download"), officer.tap("make-word")]);
  expect(download.suggestedFilename()).toMatch(/^b-A-B-b-DG-stowage-report[\d-]+\.docx$/);
  const [report] = await Promise.all([context.waitForEvent("page"), officer.tap("make-pdf")]);
  await expect(report.locator("h1")).toHaveText("<b>A/B</b>");
});
