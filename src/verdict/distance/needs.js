import { distanceCell } from "@/src/regulations/distanceTable";

export const LEVELS = [1, 2, 3, 4];
export const NEEDS = [
  ...LEVELS,
  "twoRowsOnDeck",
  "otherShip",
  "notTouchingOnDeck",
  "threeRowsOnDeck",
  "otherHoldUnderDeck",
];

const clause = (ways, doubt = null) => ({ ways, doubt });
const spaceOrRows = (rows) => [{ rows }, { spaces: 1 }];

export const isUnrestricted = (ways) => ways.some((way) => Object.keys(way).length === 0);

/** One on deck and one under hatch covers. The tables have no column for this: docs/rules.md gives the reading. */
function acrossCovers(level, gap, mayStack) {
  if (level === 4) return [clause([{ spaces: 4 }]), clause([{ spaces: 4, bulkheads: 2 }], "deckAndHold")];
  return gap.partlyTight && !mayStack ? [clause([{ otherHold: true }], "partlyTight")] : [];
}

function forLevel(level, gap, { open, otherOpen, above }) {
  const cell = distanceCell({ level, openUnits: open + otherOpen, hatchless: gap.hatchless });
  const mayStack = cell.vertical === "allowed" || (cell.vertical === "openOnTop" && above === (open ? 1 : -1));
  if (gap.onDeck !== gap.otherOnDeck && !gap.hatchless) return acrossCovers(level, gap, mayStack);

  const columns = [];
  if (gap.onDeck || gap.otherOnDeck) columns.push(cell.deck);
  if (!gap.onDeck || !gap.otherOnDeck) columns.push(cell.hold);
  const restricted = columns.filter((ways) => !isUnrestricted(ways));
  if (restricted.length === 0 && !mayStack) return [clause([{ otherStack: true }])];
  return restricted.map((ways) => clause(ways));
}

const onDeck = (gap, ways) => (gap.onDeck && gap.otherOnDeck ? [clause(ways)] : []);

const SPECIAL_NEEDS = {
  otherShip: () => [clause([])],
  twoRowsOnDeck: (gap) =>
    gap.hatchless && gap.onDeck !== gap.otherOnDeck
      ? [clause(spaceOrRows(2), "hatchless")]
      : onDeck(gap, spaceOrRows(2)),
  notTouchingOnDeck: (gap) => onDeck(gap, spaceOrRows(1)),
  threeRowsOnDeck: (gap) => onDeck(gap, spaceOrRows(3)),
  otherHoldUnderDeck: (gap) => (gap.onDeck || gap.otherOnDeck ? [] : [clause([{ otherHold: true }])]),
};

/**
 * Turns a need into distances: clauses that must all be met, each by any one of its `ways`.
 * `stance` says which unit is open, and whether the first is `above` the other (1), level with it (0) or below (-1).
 */
export function clausesFor(need, gap, stance) {
  return typeof need === "number" ? forLevel(need, gap, stance) : SPECIAL_NEEDS[need](gap);
}
