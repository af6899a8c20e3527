import { NEEDS } from "./needs";
import { brokenClause, reachOf } from "./reach";

// No rule asks for more, so wider gaps are all alike.
const MOST_SPACES = 4;
const MOST_BULKHEADS = 2;
const MOST_HALF_ROWS = 8;

const TYPE_INDEX = { closed: 0, tank: 0, open: 1, unknown: 2 };

export const withTypes = (key, type, otherType) => key * 9 + TYPE_INDEX[type] * 3 + TYPE_INDEX[otherType];

const situations = [];

/** Gaps that the tables cannot tell apart share one situation, which remembers its answers. There are a few hundred. */
export function situationOf(gap) {
  const spaces = Math.min(gap.spaces, MOST_SPACES);
  const bulkheads = Math.min(gap.bulkheads, MOST_BULKHEADS);
  const holds = gap.clearOfBulkhead | (gap.sameHold << 1) | (gap.partlyTight << 2) | (gap.hatchless << 3);
  const levels = gap.overlap | (gap.onDeck << 1) | (gap.otherOnDeck << 2);
  const far = spaces === MOST_SPACES && bulkheads === MOST_BULKHEADS;
  return (situations[holds | (levels << 4) | (bulkheads << 7) | (spaces << 9)] ??= {
    gap,
    far,
    reaches: [],
    shortfalls: [],
  });
}

/** `reachOf` for a container below, level with and above the other. Between deck and hold there is only one order. */
export function reachesIn({ gap, reaches }, needIndex, type, otherType) {
  return (reaches[withTypes(needIndex, type, otherType)] ??= [-1, 0, 1].map((above) =>
    reachOf(NEEDS[needIndex], gap, type, otherType, gap.onDeck - gap.otherOnDeck || above),
  ));
}

function findShortfalls(situation, type, otherType, order, halfRows) {
  const found = { needBits: 0, clauses: {} };
  NEEDS.forEach((need, needIndex) => {
    found.clauses[need] = brokenClause(reachesIn(situation, needIndex, type, otherType)[order], halfRows);
    if (found.clauses[need]) found.needBits |= 1 << needIndex;
  });
  return found;
}

/** Every need that two containers would break, this many tiers and half rows apart: as bits, and with its clause. */
export function shortfallsIn(situation, type, otherType, tiersAbove, halfRowsAside) {
  const order = tiersAbove < 0 ? 0 : tiersAbove > 0 ? 2 : 1;
  const apart = halfRowsAside < 0 ? -halfRowsAside : halfRowsAside;
  const halfRows = apart > MOST_HALF_ROWS ? MOST_HALF_ROWS : apart;
  const key = withTypes(halfRows * 3 + order, type, otherType);
  return (situation.shortfalls[key] ??= findShortfalls(situation, type, otherType, order, halfRows));
}
