import { offCentre } from "@/src/vessel/rows";
import { blocksOfBay } from "@/src/vessel/ship";
import { isOnDeck } from "@/src/vessel/slot";

export const HATCH_HEIGHT = 0.6;

/** Where a bay's deck and hold lie in a drawing seen from astern, measured in cells. */
export function bayFrame(ship, bay) {
  const blocks = blocksOfBay(ship, bay);
  const portEdge = Math.min(...blocks.map((block) => block.portEdge));
  const hatchTop = ship.deckBlocks[bay]?.tiers.length ?? 0;
  const levels = blocks.map((block) => ({
    block,
    left: (block.portEdge - portEdge) / 2,
    top: block.onDeck ? 0 : hatchTop + HATCH_HEIGHT,
  }));
  return {
    bay,
    levels,
    portEdge,
    hatchTop,
    hold: ship.holdBlocks[bay]?.holds[0] ?? null,
    width: Math.max(...levels.map(({ block, left }) => left + block.rows.length)),
    height: hatchTop + HATCH_HEIGHT + (ship.holdBlocks[bay]?.tiers.length ?? 0),
  };
}

/** The slot at a point, or null between and beside the cells. */
export function slotAtPoint({ bay, levels }, x, y) {
  for (const { block, left, top } of levels) {
    const row = block.rows[Math.floor(x - left)];
    const tier = block.tiers[block.tiers.length - 1 - Math.floor(y - top)];
    if (row !== undefined && tier !== undefined) return { bay, row, tier };
  }
  return null;
}

/** The top left corner of a slot. One in another bay is shown where it lies behind this one, kept inside the frame. */
export function pointOfSlot(frame, { row, tier }) {
  const { block, top } = frame.levels.find((level) => level.block.onDeck === isOnDeck(tier)) ?? frame.levels[0];
  const within = (value, size) => Math.max(0, Math.min(size - 1, value));
  return {
    x: within((offCentre(row, block.centreRow) - frame.portEdge) / 2, frame.width),
    y: top + within((block.tiers.at(-1) - tier) / 2, block.tiers.length),
  };
}
