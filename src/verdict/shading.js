import { colourOf } from "./doubts";

// Shades combine by OR: red holds amber's bit, so a doubt never softens it.
export const GREEN = 0;
export const AMBER = 1;
export const RED = 3;
export const COMPANY_FAILS = 4;

export const SHADE_OF_COLOUR = { green: GREEN, amber: AMBER, red: RED };

const COLOURS = ["green", "amber", "red", "red"];

/** The regulation's colour for a shade. */
export const colourOfShade = (shade) => COLOURS[shade & RED];

/** What the plan shows: a slot that fails only a company rule is not allowed, and has a look of its own. */
export const lookOfShade = (shade) =>
  shade & COMPANY_FAILS && (shade & RED) !== RED ? "company" : colourOfShade(shade);

export const lookOfVerdict = ({ level, company }) =>
  lookOfShade(SHADE_OF_COLOUR[level] | (company.length ? COMPANY_FAILS : 0));

export const lookOfReason = (reason) => (reason.ruleId === "company" ? "company" : colourOf([reason]));

export const isNotAllowed = (look) => look === "red" || look === "company";

/** `stacks[shade][block]` has a bit for each stack painted that shade, from port. `tiers` lists what covers one tier only. */
export function createCanvas(ship) {
  const byShade = (make) => Array.from({ length: COMPANY_FAILS + 1 }, make);
  return { stacks: byShade(() => new Int32Array(ship.blocks.length)), closed: byShade(() => new Set()), tiers: [] };
}

export const ALL_STACKS = -1;

/** The bits of the stacks in a block whose centres are less than `reach` half rows from `x`. */
export function stacksWithin(block, x, reach) {
  const fromPort = x - block.portEdge;
  const width = block.rows.length;
  let first = (fromPort - reach + 2) >> 1;
  let end = (fromPort + reach + 1) >> 1;
  if (first < 0) first = 0;
  if (end > width) end = width;
  return end > first ? (-1 >>> (32 - end + first)) << first : 0;
}

/** Neighbouring stacks are neighbouring slot numbers, so each run of bits is one fill. */
function fillStacks(slots, block, stacks, shade) {
  const height = block.tiers.length;
  for (let left = stacks & (ALL_STACKS >>> (32 - block.rows.length)); left !== 0;) {
    const end = 32 - Math.clz32(left);
    const first = end - Math.clz32(~(left << (32 - end)));
    slots.fill(shade, block.firstSlot + first * height, block.firstSlot + end * height);
    left &= (1 << first) - 1;
  }
}

export function toSlots({ stacks, tiers }, ship) {
  const slots = new Uint8Array(ship.slotCount);
  for (const block of ship.blocks) {
    const amber = stacks[AMBER][block.index];
    const red = stacks[RED][block.index];
    const company = stacks[COMPANY_FAILS][block.index];
    fillStacks(slots, block, amber, AMBER);
    fillStacks(slots, block, red, RED);
    if (company === 0) continue;
    fillStacks(slots, block, company, COMPANY_FAILS);
    fillStacks(slots, block, company & amber, COMPANY_FAILS | AMBER);
    fillStacks(slots, block, company & red, COMPANY_FAILS | RED);
  }
  for (const { block, height, stacks: painted, shade } of tiers) {
    for (let left = painted; left !== 0; left &= left - 1) {
      slots[block.firstSlot + (31 - Math.clz32(left & -left)) * block.tiers.length + height] |= shade;
    }
  }
  return slots;
}
