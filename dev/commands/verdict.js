import { readFileSync } from "node:fs";
import { runCommand } from "./runCommand";
import { answerCase, withDefaults } from "./workedCase";

runCommand("verdict", (path) => {
  const { defaults = {}, cases } = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  if (!Array.isArray(cases)) throw new Error('The file has no "cases" list.');
  return cases.map((given) => answerCase(withDefaults(defaults, given)));
});
