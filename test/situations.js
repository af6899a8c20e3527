import { toStowage, withDefaults } from "@/dev/commands/workedCase";
import { surveyPlan } from "@/src/verdict/findings";
import { judgeSlot } from "@/src/verdict/judgeSlot";
import { parseSlot } from "@/src/vessel/slot";
import worked from "./fixtures/verdicts.json";

/** An item whose SGG is answered as none. */
export const item = (unNo, more) => ({ unNo, sgg: [], ...more });

export const box = (at, ...items) => ({
  at,
  items: items.map((given) => (typeof given === "string" ? item(given) : given)),
});

/** A situation on the worked cases' ship: four holds of four 20' bays, row 00, the accommodation aft. */
const stowageFor = (situation) => toStowage(withDefaults(worked.defaults, situation));

export function verdictAt(slot, situation) {
  const stowage = stowageFor(situation);
  return judgeSlot(stowage, stowage.plan.containers.at(-1), parseSlot(slot));
}

export function surveyFor(situation) {
  const stowage = stowageFor(situation);
  return surveyPlan({ ...stowage.plan, containers: stowage.plan.containers.slice(0, -1) }, stowage);
}
