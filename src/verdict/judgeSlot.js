import { slotOf } from "@/src/cargo/container";
import { distinct } from "@/src/lib/collections";
import { PROVISIONS } from "@/src/regulations/provisions";
import { formatSlot, sameSlot } from "@/src/vessel/slot";
import { colourOf } from "./doubts";
import { withMarks } from "./marks";
import { reasonsAnywhere, reasonsAtSite } from "./ownReasons";
import { pairReasons } from "./pairReasons";
import { siteAt } from "./sites";
import { loadToPlace, unitAt } from "./stowage";

export const unitReasons = (stowage, { load, block, slot }) => [
  ...reasonsAtSite(stowage, load, siteAt(stowage.ship, block, slot.row)),
  ...reasonsAnywhere(stowage, load),
];

/** Codes about handling and ordinary cargo. They are shown, and colour nothing. */
function remindersFor(load) {
  const isReminder = ({ rules, ordinaryCargo }) => rules.length === 0 || ordinaryCargo;
  return distinct(load.substances.flatMap((substance) => substance.codes)).filter((code) =>
    isReminder(PROVISIONS.get(code)),
  );
}

/** The verdict on a container in one of the ship's slots, with every reason. Marks count only where it now stands. */
export function judgeSlot(stowage, container, slot) {
  const { companyRules, marks } = stowage;
  const unit = unitAt(stowage.ship, container, loadToPlace(stowage, container), slot);
  const marked = sameSlot(slot, slotOf(container)) ? withMarks : (reasons) => reasons;
  const reasons = marked(unitReasons(stowage, unit), [container.key], marks);
  const company = [];
  for (const other of stowage.units) {
    const pair = other.container.key !== container.key && pairReasons(companyRules, unit, other);
    if (!pair) continue;
    reasons.push(...marked(pair.reasons, [container.key, other.container.key], marks));
    company.push(...pair.company);
  }
  return { slotKey: formatSlot(slot), level: colourOf(reasons), reasons, company, reminders: remindersFor(unit.load) };
}
