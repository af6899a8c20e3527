import { expect } from "@playwright/test";
import { test } from "./officer";

test("import, answer an SGG, drag over green and red, read the reason, and find it there after a restart", async ({
  officer,
}) => {
  await officer.prepareSample();
  await officer.addEntry("1090");
  await officer.tab("plan");
  await officer.tap("section-6");
  await officer.lift(await officer.centreOf(officer.the("tray-item")));
  await officer.carryTo(8, 86);
  await expect(officer.the("drag-label")).toHaveText(/05-08-86.*Suitable/);
  await officer.carryTo(1, 86);
  await expect(officer.the("drag-label")).toHaveText(/05-01-86.*Violation/);
  const reason = "Separated from (level 2): UN 1486, class 5.1, at 05-01-82. Needs 1 clear row or bay; has 0.";
  await expect(officer.the("readout")).toHaveText(reason);
  await officer.drop();
  await officer.tap("confirm");

  await officer.restart();
  await expect(officer.the("count-red")).toHaveText("4");
  await officer.tap("section-6");
  await officer.tapCell(1, 86);
  await expect(officer.the("open-container")).toContainText("UN 1090");
  await expect(officer.the("reason-red")).toContainText(reason);
});

test("a 40' blocks both its bays, a red drop can be called off, and a move can be undone", async ({ officer }) => {
  await officer.addVessel();
  await officer.stow("1486", "020182", { forty: true });
  await officer.stow("1203", "030682");
  await officer.tap("section-2");
  await officer.tap("bay-tab-3");
  async function moveTo(row) {
    await officer.lift(await officer.cell(6, 82));
    await officer.carryTo(row, 82);
    await officer.drop();
  }

  await moveTo(1);
  await expect(officer.the("toast")).toContainText("03-01-82 · Another container blocks this slot.");
  await moveTo(3);
  await officer.button("Cancel").click();
  await moveTo(8);
  await expect(officer.the("toast")).toContainText("Placed at 03-08-82 · Suitable");
  await officer.tap("undo");
  await officer.tapCell(6, 82);
  await expect(officer.the("open-container")).toContainText("UN 1203");
});

test("a finger drags from the tray, pinches to zoom and pans", async ({ officer, page, context }) => {
  await officer.addVessel();
  await officer.addEntry("1203");
  await officer.pickUp("1203");
  const device = await context.newCDPSession(page);
  await device.send("Emulation.setTouchEmulationEnabled", { enabled: true, maxTouchPoints: 2 });
  async function swipe(...fingers) {
    for (let step = 0; step <= 12; step++) {
      const touchPoints = fingers.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / 12,
        y: from.y + ((to.y - from.y) * step) / 12,
      }));
      await device.send("Input.dispatchTouchEvent", { type: step ? "touchMove" : "touchStart", touchPoints });
    }
    await device.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }
  const at = (x) => ({ x, y: 360 });

  await officer.cell(1, 82);
  await swipe([at(150), at(100)], [at(230), at(280)]);
  await expect(officer.the("zoom-out")).toBeEnabled();
  await expect(officer.the("deck-row-9")).not.toBeInViewport();
  await swipe([at(320), at(60)]);
  await swipe([await officer.centreOf(officer.the("tray-item")), await officer.cell(9, 84)]);
  await expect(officer.the("toast")).toContainText("Placed at 01-09-84");
});

test("a container can be placed and its verdict read by names and keys alone", async ({ officer, page }) => {
  await officer.addVessel();
  await officer.addEntry("1428");
  await officer.tab("plan");
  for (const name of [/Hold 1/, /UN 1428/, "Type a slot"]) await officer.button(name).first().press("Enter");
  await officer.field("Slot").fill("1 1 2");
  await expect(page.getByRole("dialog")).toContainText("category D is on deck only");
  await officer.field("Slot").fill("9-1-82");
  await officer.button("Place here").press("Enter");
  await expect(page.getByRole("status")).toContainText("Placed at 09-01-82 · Suitable");
});

test("in landscape the general plan draws empty bays, and shades them for the container in hand", async ({
  officer,
  page,
}) => {
  await officer.addVessel();
  await officer.addEntry("1428");
  await page.setViewportSize({ width: 1180, height: 820 });
  await officer.tab("plan");
  await expect(officer.the("layer-empty")).toHaveCount(16);
  await officer.pickUp("1428");
  await officer.tap("general-plan");
  await expect(officer.the("layer-red")).toHaveCount(16);
  await expect(officer.the("room-green")).toContainText("800");
});
