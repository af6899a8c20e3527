import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./scripts/findChromium";

const baseURL = "http://127.0.0.1:4791";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL,
    locale: "en-GB",
    viewport: { width: 360, height: 640 },
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
    screenshot: "only-on-failure",
  },
  webServer: { command: "npx sirv dist --host 127.0.0.1 --port 4791 --quiet", url: baseURL, cwd: __dirname },
});
