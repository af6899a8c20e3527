import { range } from "@/src/lib/collections";
import { HATCH_HEIGHT } from "./bayFrame";

const LIST_MARGIN = 24;
const CARD_MARGIN = { across: 42, down: 80 };
const SMALLEST_CELL = 5.5;
const NARROWEST_CARD = 190;

/** How many sections stand side by side in a general plan, and their one scale: the largest that shows the whole ship, if any does. */
export function planLayout({ blocks, sections }, room) {
  const most = (measure) => Math.max(...blocks.map(measure));
  const across = 2 * (most(({ rows }) => rows.length) + 0.5);
  const hatchTop = most(({ onDeck, tiers }) => (onDeck ? tiers.length : 0));
  const height = hatchTop + HATCH_HEIGHT + most(({ onDeck, tiers }) => (onDeck ? 0 : tiers.length));
  const width = room.width - LIST_MARGIN;

  const cellFor = (columns) => (width / columns - CARD_MARGIN.across) / across;
  const showsAll = (columns) =>
    Math.ceil(sections.length / columns) * (height * cellFor(columns) + CARD_MARGIN.down) <= room.height;
  const mostColumns = Math.max(
    1,
    Math.floor(width / Math.max(NARROWEST_CARD, across * SMALLEST_CELL + CARD_MARGIN.across)),
  );
  const columns = range(1, mostColumns).find(showsAll) ?? mostColumns;
  return { columns, cell: cellFor(columns), hatchTop, height };
}
