import table from "./tables/distances.json";

const PAIRINGS = ["closed_closed", "closed_open", "open_open"];

/** `{ vertical, deck, hold }`, where `deck` and `hold` each list the ways to comply. */
export function distanceCell({ level, openUnits, hatchless }) {
  return table[hatchless ? "hatchless" : "covered"][level][PAIRINGS[openUnits]];
}
