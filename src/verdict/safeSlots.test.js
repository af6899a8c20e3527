import { expect, test } from "vitest";
import { formatSlot } from "@/src/vessel/slot";
import { box, surveyFor } from "@/test/situations";
import { containersOnTop, safeSlots } from "./safeSlots";

const CLASH = [box("010382", "1203"), box("010182", "1486")];

function offered(situation) {
  const survey = surveyFor(situation);
  const { slots, obstacles } = safeSlots(survey, survey.plan.containers[0]);
  return { slots: slots.map(({ slot }) => formatSlot(slot)), obstacles };
}

test("the nearest green slot comes first, and none floats", () => {
  const { slots } = offered({ containers: CLASH });
  expect(slots[0]).toBe("01-05-82");
  expect(slots.filter((slot) => !/-(82|02)$/.test(slot))).toEqual([]);
});

test("a 20' rests on a 20', never on a 40', and goes under nothing", () => {
  const { slots } = offered({ containers: [...CLASH, box("020582"), box("010782"), box("010986")] });
  expect(slots).toContain("01-07-84");
  expect(slots.filter((slot) => slot.startsWith("01-05-8") || slot === "01-09-82")).toEqual([]);
});

test("a 40' needs both its ends carried", () => {
  const { slots } = offered({ containers: [box("020382", "1203"), box("090182"), box("110182"), box("090382")] });
  expect(slots.filter((slot) => /^10-0[13]-8/.test(slot))).toEqual(["10-01-84"]);
});

test("a slot that fails a company rule is not offered", () => {
  expect(offered({ containers: CLASH, companyRules: [{ scope: { class: "3" }, minLevel: 3 }] }).slots[0]).toBe(
    "01-07-82",
  );
});

test("with no green slot, it says what prevents one", () => {
  expect(offered({ containers: [box("010382", { unNo: "1203" })] })).toMatchObject({
    slots: [],
    obstacles: [{ doubt: "sgg" }],
  });
});

test("what stands on a 40' above it has to be lifted too", () => {
  const { plan } = surveyFor({ containers: [box("010382", "1203"), box("030382"), box("020384"), box("030386")] });
  expect(containersOnTop(plan, plan.containers[0])).toBe(2);
});
