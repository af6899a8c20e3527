import { join } from "node:path";
import { test as base, expect } from "@playwright/test";

export const SAMPLE = join(__dirname, "../dev/samples/baltic-tern.edi");
export const PHOTO = join(__dirname, "../assets/icon.png");

export const asFile = (text, name = "plan.edi") => ({
  name,
  mimeType: "application/octet-stream",
  buffer: Buffer.from(text, "latin1"),
});

const TABS = { plan: "grid", list: "list", tools: "construct", vessels: "boat", settings: "settings" };

/** The steps that an officer takes, through the screens alone. */
export class Officer {
  constructor(page) {
    this.page = page;
  }

  /** Screens that are covered stay in the page, so every look-up is of what shows. */
  shown = (locator) => locator.and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  the = (testId) => this.shown(this.page.getByTestId(testId));
  text = (text) => this.shown(this.page.getByText(text));
  named = (role, name) => this.page.getByRole(role, { name, exact: typeof name === "string" });
  button = (name) => this.named("button", name);
  field = (name) => this.named("textbox", name);
  tap = (testId) => this.the(testId).first().click();
  tab = (name) => this.tap(`tab-${TABS[name]}`);

  /** Sets the dev entry's switches without restarting. */
  flip = (switches) => this.page.evaluate((search) => window.history.replaceState(null, "", `/?${search}`), switches);

  /** Lets the last save finish, as a phone does when the app goes to the background. */
  async restart() {
    await this.page.waitForTimeout(700);
    await this.page.reload();
  }

  async choose(file, opener) {
    const chooser = this.page.waitForEvent("filechooser");
    await opener.click();
    await (await chooser).setFiles(file);
  }

  async pickPlan(file = SAMPLE) {
    await this.tab("plan");
    await this.choose(file, this.the("import"));
  }

  async importPlan(file) {
    await this.pickPlan(file);
    await this.tap("confirm-import");
    await expect(this.the("count-red")).toBeVisible();
  }

  async buyPro() {
    await this.tab("settings");
    await this.tap("buy-pro");
    await expect(this.the("pro-unlocked")).toBeVisible();
  }

  async answerLayout(accommodationAfter = "30") {
    await this.tap("holds-right");
    if (await this.the("keep-unseen").count()) await this.tap("keep-unseen");
    await this.the("covers").getByRole("radio").first().click();
    await this.the("accommodation").getByRole("radio", { name: accommodationAfter }).click();
    await this.tap("centre-row-right");
    await this.tap("save");
  }

  /** The sample with Pro, its layout confirmed and every SGG answered. */
  async prepareSample() {
    await this.buyPro();
    await this.importPlan();
    await this.tap("task-layout");
    await this.answerLayout();
    await this.tap("task-sgg");
    await this.tap("take-offers");
    await this.tap("sweep");
  }

  async addVessel(name = "NORTH STAR") {
    await this.tab("vessels");
    await this.tap("add-vessel");
    await this.the("vessel-name").fill(name);
    await this.tap("save");
  }

  /** `sgg` is "none", a group, or null for blank. */
  async addEntry(unNo, { sgg = "none", number, forty } = {}) {
    await this.tab("list");
    await this.tap("add-entry");
    await this.the("look-up").fill(unNo);
    await this.tap("table-row");
    if (sgg) await this.tap(sgg === "none" ? "sgg-none" : "sgg-choose");
    if (sgg?.startsWith("SGG")) await this.tap(`pick-${sgg}`);
    if (number) await this.field("Container number").fill(number);
    if (forty) await this.named("radio", "40' / 45'").click();
    await this.tap("save");
  }

  async openContainer(text) {
    await this.tab("list");
    await this.the("search").fill(text);
    await this.the("dg-row").filter({ hasText: text }).first().click();
  }

  async pickUp(unNo) {
    await this.openContainer(unNo);
    await this.tap("pick-up");
  }

  async typeSlot(slot) {
    await this.tap("type-slot");
    await this.the("slot-sheet").getByRole("textbox").fill(slot);
  }

  async stow(unNo, slot, options) {
    await this.addEntry(unNo, options);
    await this.pickUp(unNo);
    await this.typeSlot(slot);
    await this.tap("place");
    await this.tap("general-plan");
  }

  async centreOf(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Finds a cell as the officer does: where its row and its tier on the scales meet. */
  async cell(row, tier) {
    await expect(this.the("bay-grid").locator("svg").first()).toBeVisible();
    await this.page.waitForTimeout(150);
    const { x } = await this.centreOf(this.the(`${tier >= 50 ? "deck" : "hold"}-row-${row}`));
    return { x, y: (await this.centreOf(this.the(`tier-${tier}`))).y };
  }

  async tapCell(row, tier) {
    await this.dismissToast();
    const { x, y } = await this.cell(row, tier);
    await this.page.mouse.click(x, y);
  }

  dismissToast = () =>
    this.the("toast")
      .getByRole("button")
      .evaluateAll((buttons) => buttons[0]?.click());

  async lift({ x, y }) {
    await this.dismissToast();
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x - 12, y - 12, { steps: 4 });
  }

  async carryTo(row, tier) {
    const { x, y } = await this.cell(row, tier);
    await this.page.mouse.move(x, y, { steps: 6 });
  }

  drop = () => this.page.mouse.up();

  /** How many cells one layer of the detail plan paints. */
  painted = (layer) =>
    this.the("bay-grid")
      .getByTestId(`layer-${layer}`)
      .evaluateAll((paths) => paths[0]?.getAttribute("d").match(/M/g).length ?? 0);
}

/** Every journey starts on a fresh install, and fails on a page error or a request to any other host. */
export const test = base.extend({
  officer: async ({ page, context, baseURL }, run) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    context.on("request", (request) => {
      if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(baseURL)) faults.push(request.url());
    });
    await page.goto("/");
    await run(new Officer(page));
    expect(faults).toEqual([]);
  },
});
