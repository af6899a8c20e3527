import { expect } from "@playwright/test";
import arabic from "../src/i18n/locales/ar.json";
import german from "../src/i18n/locales/de.json";
import { test } from "./officer";

test.use({ locale: "ar-EG" });

test("Arabic reads right to left, the plan does not mirror, and a report can be in English", async ({
  officer,
  context,
}) => {
  await officer.prepareSample();
  const xOf = async (testId) => (await officer.centreOf(officer.the(testId))).x;
  expect(await xOf("count-red")).toBeGreaterThan(await xOf("count-amber"));
  await officer.tap("section-6");
  expect((await officer.cell(2, 82)).x).toBeLessThan((await officer.cell(1, 82)).x);
  await officer.tapCell(1, 82);
  await expect(officer.the("open-container")).toContainText("UN 1486");
  await officer.tap("close-sheet");
  await officer.tap("back");

  await officer.tap("export");
  await officer.named("checkbox", arabic.report.inEnglish).click();
  const [report] = await Promise.all([context.waitForEvent("page"), officer.tap("make-pdf")]);
  await expect(report.locator("body")).toContainText("Separated from (level 2)");
});

test("a chosen language outlasts a restart", async ({ officer }) => {
  await officer.tab("settings");
  await officer.tap("language");
  await officer.named("radio", "Deutsch").click();
  await officer.restart();
  await expect(officer.button(german.vessel.add)).toBeVisible();
});
