import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { environment: "node", include: ["{src,dev,scripts,test}/**/*.test.js"], testTimeout: 60_000 },
  resolve: { alias: { "@": import.meta.dirname } },
});
