import { holdOfBay } from "@/src/vessel/editLayout";
import { sectionsOf } from "@/src/vessel/sections";

const STERN = 0.3;
const BOW = 0.8;
const STRUCTURE = 0.6;

const tierCount = (level) => (level ? (level.highTier - level.lowTier) / 2 + 1 : 0);

/** The ship from starboard, bow to the right, measured in sections. Heights are shares of the tallest stack. */
export function sideFrame(vessel) {
  const columns = [];
  const structures = [];
  const waiting = [...vessel.structures].sort((a, b) => b.afterBay - a.afterBay);
  let left = STERN;
  const layStructuresBehind = (bay) => {
    while (waiting.length && waiting[0].afterBay >= bay) {
      structures.push({ kind: waiting.shift().kind, left, width: STRUCTURE });
      left += STRUCTURE;
    }
  };
  const tallest = (name) => Math.max(1, ...vessel.bays.map((bay) => tierCount(bay[name])));
  for (const section of sectionsOf(vessel).reverse()) {
    layStructuresBehind(section.bays[0]);
    const { deck, hold } = vessel.bays.find(({ bay }) => bay === section.bays[0]);
    columns.push({
      ...section,
      left: left++,
      hold: holdOfBay(vessel, section.bays[0]),
      deckShare: tierCount(deck) / tallest("deck"),
      holdShare: tierCount(hold) / tallest("hold"),
    });
  }
  layStructuresBehind(0);
  return { columns, structures, width: left + BOW };
}
