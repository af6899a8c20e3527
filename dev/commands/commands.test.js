import { spawnSync } from "node:child_process";
import { expect, test } from "vitest";
import worked from "@/test/fixtures/verdicts.json";

const run = (command, file) =>
  spawnSync(`npm run -s ${command} -- test/fixtures/${file}`, { encoding: "utf8", shell: true });

test("the verdict command prints only the answers", () => {
  expect(JSON.parse(run("verdict", "verdicts.json").stdout)).toEqual(worked.cases.map((situation) => situation.expect));
});

test("the baplie command prints the plan, or exits 1 with the cause", () => {
  expect(JSON.parse(run("baplie", "quirks/latin1.edi").stdout).vessel).toBe("TEST SØSTJERNE");
  expect(run("baplie", "quirks/movins-small.edi")).toMatchObject({
    status: 1,
    stdout: "",
    stderr: "This is a MOVINS message, not a BAPLIE. (Line 2, segment 2: UNH)\n",
  });
});
