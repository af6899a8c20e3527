import { ascending, distinct, groupBy, range } from "@/src/lib/collections";
import { sectionsOf } from "./sections";
import { coveredBays, isFortyBay, isOnDeck } from "./slot";

export const LEVELS = ["deck", "hold"];

/** The smallest level that holds both. */
export function widerLevel(a, b) {
  if (!a || !b) return a ?? b ?? null;
  return {
    lastRow: Math.max(a.lastRow, b.lastRow),
    centreRow: a.centreRow || b.centreRow,
    lowTier: Math.min(a.lowTier, b.lowTier),
    highTier: Math.max(a.highTier, b.highTier),
  };
}

/** What some slots prove of a ship: its 40' bays, and the least that each 20' bay holds on each level. */
export function extentOf(slots) {
  const used = { deck: [], hold: [] };
  for (const { bay, row, tier } of slots) {
    const levels = isOnDeck(tier) ? used.deck : used.hold;
    const level = (levels[bay] ??= { lastRow: 2, centreRow: false, lowTier: tier, highTier: tier });
    // A hull is symmetric, so row 11 proves row 12.
    if (row > level.lastRow) level.lastRow = row + (row % 2);
    if (row === 0) level.centreRow = true;
    if (tier < level.lowTier) level.lowTier = tier;
    if (tier > level.highTier) level.highTier = tier;
  }
  const extent = { deck: [], hold: [], pairs: [] };
  for (const name of LEVELS) {
    used[name].forEach((level, bay) => {
      if (isFortyBay(bay)) extent.pairs.push(bay);
      for (const odd of coveredBays(bay)) extent[name][odd] = widerLevel(extent[name][odd], level);
    });
  }
  return { ...extent, pairs: distinct(extent.pairs).sort(ascending) };
}

/** Pairs the bays that the file left single, counting back from the next known pair as numbering does. */
function completePairs(seenPairs, lastBay) {
  const pairs = [...seenPairs];
  const single = (bay) => !pairs.includes(bay - 1) && !pairs.includes(bay + 1);
  const lastSeen = seenPairs.at(-1) ?? 0;
  for (const pair of [...range(2, lastSeen, 2).reverse(), ...range(lastSeen + 2, lastBay, 2)]) {
    if (coveredBays(pair).every(single)) pairs.push(pair);
  }
  return pairs.sort(ascending);
}

const commonest = (values) =>
  [...groupBy(values, (value) => value).values()].sort((a, b) => b.length - a.length)[0]?.[0];

/**
 * One level for each section. Rows stay as the file shows them, since a row too many would hide the ship's side.
 * Tiers reach the ship's highest, and a section that the file skips is like the nearest that it uses.
 */
function fillLevels(seen, onDeck) {
  const known = seen.filter(Boolean);
  if (known.length === 0) return seen;
  const highTier = Math.max(...known.map((level) => level.highTier));
  const usualFloor = onDeck ? commonest(known.map((level) => level.lowTier)) : Infinity;
  return seen.map((_, at) => {
    const nearest = range(0, seen.length)
      .flatMap((step) => [seen[at - step], seen[at + step]])
      .find(Boolean);
    const lowTier = Math.min(nearest.lowTier, usualFloor);
    return { ...nearest, centreRow: Boolean(seen[at]?.centreRow), lowTier, highTier };
  });
}

const BAYS_PER_HOLD = 4;

/** A guess at the ship behind a file's slots. It gives no green until the officer confirms it. */
export function proposeLayout(slots) {
  const extent = extentOf(slots);
  const lastBay = Math.max(extent.deck.length, extent.hold.length) - 1;
  const pairs = completePairs(extent.pairs, lastBay);
  const sections = sectionsOf({ bays: range(1, lastBay, 2).map((bay) => ({ bay })), pairs });
  const [seenDeck, seenHold] = LEVELS.map((name) =>
    sections.map(({ bays }) => widerLevel(...bays.map((bay) => extent[name][bay]))),
  );
  const [deck, hold] = [fillLevels(seenDeck, true), fillLevels(seenHold, false)];

  const layout = { confirmed: false, bays: [], pairs, holds: [], structures: [], unseenBays: [] };
  let open = null;
  sections.forEach(({ bays }, at) => {
    const holdLevel = seenDeck[at] && !seenHold[at] ? null : hold[at];
    const deckLevel = deck[at] ?? { lastRow: holdLevel.lastRow, centreRow: false, lowTier: 82, highTier: 86 };
    layout.bays.push(...bays.map((bay) => ({ bay, deck: deckLevel, hold: holdLevel })));
    if (!seenDeck[at] && !seenHold[at]) layout.unseenBays.push(...bays);
    if (!holdLevel || open?.bays.length >= BAYS_PER_HOLD) open = null;
    if (holdLevel && !open) layout.holds.push((open = { holdNo: layout.holds.length + 1, bays: [], covers: "tight" }));
    open?.bays.push(...bays);
  });
  return layout;
}
