import { distinct } from "@/src/lib/collections";
import { addBay, holdOfBay, setDeckOnly, toggleBulkhead } from "./editLayout";
import { LEVELS, extentOf, widerLevel } from "./proposeLayout";
import { sectionsOf } from "./sections";
import { coveredBays, isFortyBay, isOnDeck } from "./slot";
import { withTotals } from "./vessel";

/** New bays and new cargo below deck reopen the question of where the bulkheads are. */
function extendStructure(vessel, slots) {
  let extended = vessel;
  for (const bay of distinct(slots.flatMap((slot) => coveredBays(slot.bay)))) {
    if (!extended.bays.some((entry) => entry.bay === bay)) extended = addBay(extended, bay);
  }
  for (const bay of distinct(slots.filter((slot) => !isOnDeck(slot.tier)).map((slot) => slot.bay))) {
    const holdless = coveredBays(bay).filter((odd) => !holdOfBay(extended, odd));
    if (holdless.length) extended = setDeckOnly(extended, holdless, false);
    const split = isFortyBay(bay) && holdOfBay(extended, bay - 1) !== holdOfBay(extended, bay + 1);
    if (split) extended = toggleBulkhead(extended, bay - 1);
  }
  return extended === vessel ? vessel : { ...extended, pairs: vessel.pairs, confirmed: false };
}

/** Grows a layout until it has these slots. More rows and tiers leave it confirmed. */
export function extendLayout(vessel, slots) {
  const extent = extentOf(slots);
  const extended = { ...extendStructure(vessel, slots), pairs: distinct([...vessel.pairs, ...extent.pairs]) };
  const sections = sectionsOf(extended);
  const bays = extended.bays.map((entry) => {
    const section = sections.find((candidate) => candidate.bays.includes(entry.bay));
    const [deck, hold] = LEVELS.map((name) =>
      section.bays.map((bay) => extent[name][bay]).reduce(widerLevel, entry[name]),
    );
    return { ...entry, deck, hold };
  });
  return withTotals({ ...extended, bays });
}
