// Renders assets/mark.svg as the app icon and as the see-through mark for the splash screen and Android.
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { chromiumOptions } from "./findChromium";

async function drawIcons() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  const mark = readFileSync("assets/mark.svg", "utf8");
  for (const [name, background, scale] of [
    ["icon", "#0A0B0D", 1.4],
    ["mark", "none", 1],
  ]) {
    await page.setContent(
      `<body style="margin:0;overflow:hidden;background:${background}"><div style="scale:${scale}">${mark}</div>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === "none" });
  }
  await browser.close();
}

drawIcons();
