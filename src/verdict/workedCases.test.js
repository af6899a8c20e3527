import { expect, test } from "vitest";
import { answerCase, withDefaults } from "@/dev/commands/workedCase";
import worked from "@/test/fixtures/verdicts.json";
import { verdictAt } from "@/test/situations";

test.each(worked.cases)("$name", (situation) => {
  expect(answerCase(withDefaults(worked.defaults, situation))).toEqual(situation.expect);
  for (const [slot, answer] of Object.entries(situation.expect)) {
    const { level, company } = verdictAt(slot, situation);
    expect(level + (company.length ? "+company" : ""), slot).toBe(answer);
  }
});
