const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

// Each folder may import only those before it.
const PLAIN = [
  "lib",
  "regulations",
  "vessel",
  "cargo",
  "verdict",
  "baplie",
  "drawing",
  "checklist",
  "scan",
  "i18n",
  "reports",
];
const LAYERS = inSrc([...PLAIN, "services", "state", "theme", "hooks", "components"]);
const TESTS = ["**/*.test.js", "test/**", "e2e/**"];

const zones = [
  ...LAYERS.map((target, at) => ({ target, from: [...LAYERS.slice(at + 1), "./src/device", "./app"] })),
  {
    target: ["./src/components", "./app/plan", "./app/cargo", "./app/vessels", "./app/tools", "./app/settings"],
    from: inSrc(["services", "state"]),
  },
  { target: "./app", from: "./src/device" },
  { target: ["./src", "./app", "./index.js"], from: ["./dev", "./test", "./bench", "./e2e", "./scripts"] },
];

module.exports = defineConfig([
  { ignores: ["dist/", ".cache/", "**/.expo/", "test-results/"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "jsconfig.json" } } },
    rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] },
  },
  { ignores: TESTS, rules: { "import/no-restricted-paths": ["error", { zones }] } },
  {
    files: PLAIN.map((folder) => `src/${folder}/**`),
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "expo", "expo-*", "@expo/*", "@react-navigation/*", "zustand"] },
      ],
      "no-restricted-globals": ["error", "Date", "setTimeout"],
    },
  },
  { files: ["*.config.js", "{bench,dev,plugins,scripts}/**", ...TESTS], languageOptions: { globals: globals.node } },
]);
