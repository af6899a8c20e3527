import { newEntry } from "@/src/cargo/entry";
import { distanceCell } from "@/src/regulations/distanceTable";
import { clausesFor, isUnrestricted } from "./distance/needs";
import { worstFirst } from "./groupFindings";
import { levelOf, requirementsBetween } from "./requirements";
import { identify } from "./substance/identify";

const rowsAsked = (ways) => (isUnrestricted(ways) ? 0 : (ways.find((way) => way.rows)?.rows ?? Infinity));

/** A level's distances under hatch covers, with no, one and two open units. Code 148 can widen the gap on deck. */
export function distancesFor(level, twoRowsOnDeck = false) {
  const [widened] = twoRowsOnDeck ? clausesFor("twoRowsOnDeck", { onDeck: true, otherOnDeck: true }) : [];
  return [0, 1, 2].map((openUnits) => {
    const cell = level
      ? distanceCell({ level, openUnits, hatchless: false })
      : { vertical: "allowed", deck: [{}], hold: [{}] };
    return {
      ...cell,
      openUnits,
      deck: widened && rowsAsked(widened.ways) > rowsAsked(cell.deck) ? widened.ways : cell.deck,
    };
  });
}

/** What two entries, each `{ unNo, packingGroup, sgg }`, ask of each other on any ship. */
export function quickCompare(first, second) {
  const substances = [first, second].map((fields) => identify(newEntry(fields)));
  const requirements = worstFirst(requirementsBetween(...substances));
  const asks = (wanted) => requirements.some(({ need, doubt }) => need === wanted && !doubt);
  const level = levelOf(requirements);
  const otherShip = asks("otherShip");
  const apart = !otherShip && (level > 0 || asks("twoRowsOnDeck"));
  return {
    level,
    otherShip,

    requirements,
    distances: apart ? distancesFor(level, asks("twoRowsOnDeck")) : null,
  };
}
