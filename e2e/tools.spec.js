import { expect } from "@playwright/test";
import { PHOTO, test } from "./officer";

test("the table works with no vessel, keeps its headings in view, and explains a cell", async ({ officer }) => {
  await officer.tab("tools");
  await officer.tap("tool-table");
  await officer.button("Class 8 against 7: 2").scrollIntoViewIfNeeded();
  await expect(officer.the("heading-7")).toBeInViewport();
  await officer.button("Class 8 against 7: 2").click();
  await expect(officer.the("cell-sheet")).toContainText(/Separated from \(level 2\).*1 clear row or 1 clear bay/);
});

test("a scan that fails or finds nothing offers entry by hand, and one that reads a number starts the entry", async ({
  officer,
}) => {
  await officer.addVessel();
  await officer.tab("tools");
  await officer.tap("tool-scan");
  for (const [scan, text] of [
    ["fail", "could not be read"],
    ["GROSS 1830 KG", "No UN number found"],
  ]) {
    await officer.flip(`scan=${scan}`);
    await officer.choose(PHOTO, officer.the("choose-photo"));
    await expect(officer.text(text)).toBeVisible();
    await expect(officer.button("Enter by hand")).toBeVisible();
  }
  await officer.flip("");
  await officer.choose(PHOTO, officer.the("take-photo"));
  await officer.button("Create entry").click();
  await expect(officer.field("Class")).toHaveValue("3");
});

test("the app asks no other host for anything", async ({ officer, page, baseURL }) => {
  const origins = new Set();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  await page.reload();
  await officer.prepareSample();
  for (const tab of ["list", "vessels", "tools"]) await officer.tab(tab);
  expect([...origins]).toEqual([baseURL]);
});
