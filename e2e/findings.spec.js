import { expect } from "@playwright/test";
import { test } from "./officer";

test("the sample's findings can be worked down to zero", async ({ officer }) => {
  await officer.prepareSample();
  for (const left of ["3", "2", "1"]) {
    await expect(officer.the("count-red")).toHaveText(left);
    await officer.tap("count-red");
    await officer.tap("finding");
    await expect(officer.the("gap-overlay")).toBeVisible();
    await officer.tap("open-finding");
    await officer.tap("safe-slots");
    await officer.tap("safe-slot");
    await officer.tap("general-plan");
  }
  await officer.tap("count-amber");
  for (const cause of ["noDoc", "x"]) {
    await officer.the(`group-${cause}`).getByRole("button").click();
    await officer.field("Note").fill("Declarations read");
    await officer.tap("confirm");
  }
  await officer.named("radio", /^Checked/).click();
  await expect(officer.the("finding").first()).toContainText("Declarations read");
  await officer.restart();
  for (const count of ["red", "amber", "reconciliation"]) await expect(officer.the(`count-${count}`)).toHaveText("0");
});

test("answering none for all passes over likely acids and stated groups", async ({ officer }) => {
  await officer.importPlan();
  await officer.tap("task-sgg");
  await officer.tap("sweep");
  await expect(officer.named("radio", "To answer 4")).toBeVisible();
  await expect(officer.the("substance-1805")).toContainText("Likely an acid");
});

test("deleting a placed container's last entry leaves a ghost until it is called general cargo", async ({
  officer,
}) => {
  await officer.addVessel();
  await officer.stow("1203", "010182");
  await officer.openContainer("1203");
  await officer.tap("entry-row");
  await officer.button("Delete").click();
  await officer.tap("back");
  await expect(officer.the("count-ghosts")).toHaveText("1");
  await officer.tab("plan");
  await officer.tap("count-amber");
  await officer.tap("settle");
  await officer.button("It is general cargo").click();
  await officer.tap("back");
  await expect(officer.text("Nothing in this list")).toBeVisible();
});
