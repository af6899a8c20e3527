import { ascending, distinct, oncePer, range } from "@/src/lib/collections";
import { offCentre, rowsAcross } from "./rows";
import { sectionsOf } from "./sections";
import { coveredBays, isOnDeck } from "./slot";
import { spacesToStructure, stationsOf } from "./stations";

/** A 40' slot exists only where both its 20' bays have one. */
function commonLevel(levels) {
  if (levels.some((level) => !level)) return null;
  const common = {
    lastRow: Math.min(...levels.map((level) => level.lastRow)),
    centreRow: levels.every((level) => level.centreRow),
    lowTier: Math.max(...levels.map((level) => level.lowTier)),
    highTier: Math.min(...levels.map((level) => level.highTier)),
  };
  return common.lowTier <= common.highTier ? common : null;
}

function buildBlock(bay, onDeck, stations, structures) {
  const level = commonLevel(stations.map((station) => station?.[onDeck ? "deckLevel" : "holdLevel"]));
  if (!level) return null;
  const [fore, aft] = [stations[0], stations.at(-1)];
  if (!onDeck && fore.compartment !== aft.compartment) return null;

  const rows = rowsAcross(level);
  const columnOfRow = [];
  rows.forEach((row, column) => (columnOfRow[row] = column));
  const holds = distinct(stations.map((station) => station.hold).filter(Boolean));
  return {
    bay,
    onDeck,
    fore,
    aft,
    rows,
    columnOfRow,
    centreRow: level.centreRow,
    portEdge: offCentre(rows[0], level.centreRow),
    tiers: range(level.lowTier, level.highTier, 2),
    holds,
    hatchless: holds.some((hold) => hold.covers === "none"),
    toAccommodation: spacesToStructure(fore, aft, structures, "accommodation"),
    toCasing: spacesToStructure(fore, aft, structures, "casing"),
  };
}

/**
 * A vessel's geometry. A block is one bay's slots on deck, or in the hold.
 * Slots are numbered block by block, stack by stack from port, and upward.
 */
export const shipOf = oncePer((vessel) => {
  const { stations, structures } = stationsOf(vessel);
  const ship = { vessel, sections: sectionsOf(vessel), blocks: [], deckBlocks: [], holdBlocks: [], slotCount: 0 };
  for (const bay of [...stations.keys(), ...vessel.pairs].sort(ascending)) {
    const covered = coveredBays(bay).map((odd) => stations.get(odd));
    for (const onDeck of [true, false]) {
      const shape = buildBlock(bay, onDeck, covered, structures);
      if (!shape) continue;
      const block = { ...shape, index: ship.blocks.length, firstSlot: ship.slotCount };
      ship.blocks.push(block);
      (onDeck ? ship.deckBlocks : ship.holdBlocks)[bay] = block;
      ship.slotCount += block.rows.length * block.tiers.length;
    }
  }
  return { ...ship, bays: distinct(ship.blocks.map((block) => block.bay)) };
});

export const blockAt = (ship, bay, tier) => (isOnDeck(tier) ? ship.deckBlocks : ship.holdBlocks)[bay];

export const blocksOfBay = (ship, bay) => [ship.deckBlocks[bay], ship.holdBlocks[bay]].filter(Boolean);

/** The slot's number, or -1 if the ship has no such slot. */
export function slotIndex(ship, bay, row, tier) {
  const block = blockAt(ship, bay, tier);
  const column = block?.columnOfRow[row];
  if (column === undefined) return -1;
  const height = (tier - block.tiers[0]) / 2;
  return block.tiers[height] === tier ? block.firstSlot + column * block.tiers.length + height : -1;
}

export const hasSlot = (ship, { bay, row, tier }) => slotIndex(ship, bay, row, tier) >= 0;
