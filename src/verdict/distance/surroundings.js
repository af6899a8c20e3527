import { oncePer } from "@/src/lib/collections";
import { gapBetween } from "@/src/vessel/gap";
import { NEEDS } from "./needs";
import { WHOLE_BEAM } from "./reach";
import { reachesIn, situationOf, withTypes } from "./situations";

/** Walks fore and aft from a block. Past the first 20' bay that is far, every bay is. */
function lookAround({ blocks }, block) {
  const from = new Array(blocks.length);
  const near = [];
  for (const step of [-1, 1]) {
    let horizon = null;
    for (let at = step < 0 ? block.index : block.index + 1; blocks[at]; at += step) {
      const situation = (from[at] = horizon ?? situationOf(gapBetween(blocks[at], block)));
      if (!situation.far) near.push(blocks[at]);
      else if (blocks[at].fore === blocks[at].aft) horizon = situation;
    }
  }
  const adjoining = near.filter(({ index }) => from[index].gap.spaces === 0 || from[index].gap.sameHold);
  return { from, all: blocks, near, adjoining, zones: [] };
}

const memoryOf = oncePer(() => []);

/**
 * How a container in each block of the ship stands to one in this block. A level reaches only the `near` blocks,
 * and a running reefer only the `adjoining` ones.
 */
export const surroundingsOf = (ship, block) => (memoryOf(ship)[block.index] ??= lookAround(ship, block));

function findZones({ from, all, near }, needIndex, type, otherType) {
  const zones = { wholly: [], partly: [] };
  for (const block of NEEDS[needIndex] === "otherShip" ? all : near) {
    const reaches = reachesIn(from[block.index], needIndex, type, otherType);
    // Level with the other container is the strictest of the three orders.
    const certain = reaches[1].certain.reach;
    const possible = reaches[1].possible.reach;
    if (certain === WHOLE_BEAM) zones.wholly.push(block.index);
    else if (possible > 0) {
      const anyTier = reaches.every((order) => order.certain.reach === certain && order.possible.reach === possible);
      zones.partly.push({ block, index: block.index, certain, possible, byTier: anyTier ? null : reaches });
    }
  }
  return zones.wholly.length + zones.partly.length > 0 && zones;
}

function zoneFinder(surroundings, type, otherType) {
  const byNeed = [];
  return { byNeed, find: (needIndex) => (byNeed[needIndex] = findZones(surroundings, needIndex, type, otherType)) };
}

/**
 * `find(needIndex)` gives the blocks that a need closes to a container of `type` around one of `otherType`: `wholly`,
 * or `partly` and how far. It gives false if there are none, and keeps its answers in `byNeed`.
 */
export const zonesAround = (surroundings, type, otherType) =>
  (surroundings.zones[withTypes(0, type, otherType)] ??= zoneFinder(surroundings, type, otherType));
