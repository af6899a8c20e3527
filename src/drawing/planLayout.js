import { HATCH_HEIGHT } from "./bayFrame";

const LIST_MARGIN = 24;
const CARD_MARGIN = 42;
const SMALLEST_CELL = 5.5;
const NARROWEST_CARD = 190;

/** How many sections stand side by side in a general plan of this width, and the one scale that they are drawn to. */
export function planLayout({ blocks }, width) {
  const most = (measure, onDeck) =>
    Math.max(
      0,
      ...blocks.filter((block) => (onDeck ?? block.onDeck) === block.onDeck).map((block) => block[measure].length),
    );
  const across = 2 * (most("rows") + 0.5);
  const columns = Math.max(
    1,
    Math.floor((width - LIST_MARGIN) / Math.max(NARROWEST_CARD, across * SMALLEST_CELL + CARD_MARGIN)),
  );
  const hatchTop = most("tiers", true);
  return {
    columns,
    cell: Math.min(16, ((width - LIST_MARGIN) / columns - CARD_MARGIN) / across),
    hatchTop,
    height: hatchTop + HATCH_HEIGHT + most("tiers", false),
  };
}
