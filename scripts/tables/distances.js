import { known } from "./known";

const VERTICAL = {
  permitted: "allowed",
  "open-on-top-of-closed-permitted": "openOnTop",
  "not-same-vertical-line-unless-deck": "forbidden",
  "not-same-vertical-line": "forbidden",
  prohibited: "forbidden",
};
const FIELDS = ["container_spaces", "metres", "bulkheads", "each_metres_from_bulkhead", "not_in_or_above_same_hold"];
const METRES_PER_SPACE = 6;

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

function waysToMeet(cell, unit) {
  known(cell.rule, ["no-restriction", "prohibited", "minimum"], "a distance cell");
  if (cell.rule === "no-restriction") return [{}];
  return (cell.any_of ?? []).map((way) => {
    Object.keys(way).forEach((field) => known(field, FIELDS, "a distance cell"));
    return {
      [unit]: way.metres ? way.metres / METRES_PER_SPACE : way.container_spaces,
      bulkheads: way.bulkheads,
      clearOfBulkhead: way.each_metres_from_bulkhead ? true : undefined,
      otherHold: way.not_in_or_above_same_hold,
    };
  });
}

/** Either direction is enough, so a column is one list of ways to comply. */
function column({ fore_and_aft: foreAndAft, athwartships }) {
  const ways = [...waysToMeet(athwartships, "rows"), ...waysToMeet(foreAndAft, "spaces")];
  return [...new Map(ways.map((way) => [JSON.stringify(way), way])).values()];
}

const pairing = (cell) => ({
  vertical: VERTICAL[known(cell.vertical.rule, Object.keys(VERTICAL), "a vertical cell")],
  deck: column(cell.on_deck),
  hold: column(cell.under_deck),
});

export function buildDistances({ tables }) {
  const byLevel = (table) => mapValues(table, (pairings) => mapValues(pairings, pairing));
  return { covered: byLevel(tables.hatch_covers), hatchless: byLevel(tables.hatchless) };
}
