import { halfRowsFor } from "@/src/vessel/rows";
import { clausesFor } from "./needs";

/** Wider than any ship. An integer, so that painting stays in integer arithmetic. */
export const WHOLE_BEAM = 1000;

const OPEN_READINGS = { closed: [false], tank: [false], open: [true], unknown: [false, true] };

function reachOfWay(way, gap) {
  const metForeAndAft =
    gap.spaces >= (way.spaces ?? 0) &&
    gap.bulkheads >= (way.bulkheads ?? 0) &&
    !(way.otherHold && gap.sameHold) &&
    (!way.clearOfBulkhead || gap.clearOfBulkhead || gap.bulkheads > 1);
  if (!metForeAndAft) return WHOLE_BEAM;
  if (way.otherStack) return gap.overlap ? halfRowsFor(0) : 0;
  return way.rows ? halfRowsFor(way.rows) : 0;
}

const CLEAR = { reach: 0, ways: [], doubt: null };
const widest = (clauses) => clauses.reduce((a, b) => (b.reach > a.reach ? b : a), CLEAR);
const narrowest = (clauses) => clauses.reduce((a, b) => (b.reach < a.reach ? b : a));

/**
 * The one geometry function: how far apart athwartships two containers must be, given the gap between their bays.
 * Each answer is a clause with its `reach` in half rows, and is broken by centres closer than that:
 * `certain` fails whatever the types, `likely` is at least a doubt whatever the types, `possible` in some reading.
 */
export function reachOf(need, gap, type, otherType, above) {
  const readings = OPEN_READINGS[type].flatMap((open) =>
    OPEN_READINGS[otherType].map((otherOpen) =>
      clausesFor(need, gap, { open, otherOpen, above }).map((clause) => ({
        ...clause,
        reach: Math.min(WHOLE_BEAM, ...clause.ways.map((way) => reachOfWay(way, gap))),
      })),
    ),
  );
  return {
    certain: narrowest(readings.map((clauses) => widest(clauses.filter((clause) => !clause.doubt)))),
    likely: narrowest(readings.map(widest)),
    possible: widest(readings.flat()),
  };
}

/** The clause that two containers this many half rows apart break, or null. */
export function brokenClause({ certain, likely, possible }, halfRows) {
  if (halfRows < certain.reach) return certain;
  if (halfRows < likely.reach && likely.doubt) return likely;
  return halfRows < possible.reach ? { ...possible, doubt: "type" } : null;
}
