import { oncePer } from "@/src/lib/collections";
import { gapBetween } from "@/src/vessel/gap";
import { NEEDS } from "./needs";
import { WHOLE_BEAM, reachOf } from "./reach";

// No table asks for more, so wider gaps are all alike.
const MOST_SPACES = 4;
const MOST_BULKHEADS = 2;

const TYPE_INDEX = { closed: 0, tank: 0, open: 1, unknown: 2 };
const questionKey = (needIndex, type, otherType) => needIndex * 9 + TYPE_INDEX[type] * 3 + TYPE_INDEX[otherType];

/** Gaps that the tables cannot tell apart share one situation, which remembers its answers. There are a few hundred. */
const situations = [];

function situationOf(gap) {
  const spaces = Math.min(gap.spaces, MOST_SPACES);
  const bulkheads = Math.min(gap.bulkheads, MOST_BULKHEADS);
  const holds = gap.clearOfBulkhead | (gap.sameHold << 1) | (gap.partlyTight << 2) | (gap.hatchless << 3);
  const key =
    holds | (gap.overlap << 4) | (gap.onDeck << 5) | (gap.otherOnDeck << 6) | (bulkheads << 7) | (spaces << 9);
  return (situations[key] ??= { gap, far: spaces === MOST_SPACES && bulkheads === MOST_BULKHEADS, answers: [] });
}

/** `reachOf` for a container below, level with and above the other. Between deck and hold there is only one order. */
export function reachesIn(situation, needIndex, type, otherType) {
  const { gap, answers } = situation;
  return (answers[questionKey(needIndex, type, otherType)] ??= [-1, 0, 1].map((above) =>
    reachOf(NEEDS[needIndex], gap, type, otherType, gap.onDeck - gap.otherOnDeck || above),
  ));
}

const memoryOf = oncePer(() => []);

/**
 * How a container in each block of the ship stands to one in this block. A level reaches only the `near` blocks,
 * and a running reefer only the `adjoining` ones.
 */
export function surroundingsOf(ship, block) {
  const memory = memoryOf(ship);
  if (!memory[block.index]) {
    const from = ship.blocks.map((other) => situationOf(gapBetween(other, block)));
    const near = ship.blocks.filter(({ index }) => !from[index].far);
    const adjoining = near.filter(({ index }) => from[index].gap.spaces === 0 || from[index].gap.sameHold);
    memory[block.index] = { from, all: ship.blocks, near, adjoining, zones: [] };
  }
  return memory[block.index];
}

function findZones({ from, all, near }, needIndex, type, otherType) {
  const zones = { wholly: [], partly: [] };
  for (const block of NEEDS[needIndex] === "otherShip" ? all : near) {
    const reaches = reachesIn(from[block.index], needIndex, type, otherType);
    // Level with the other container is the strictest of the three orders.
    const { certain, possible } = reaches[1];
    if (certain.reach === WHOLE_BEAM) zones.wholly.push(block.index);
    if (certain.reach === WHOLE_BEAM || possible.reach === 0) continue;
    const sameAt = (order) =>
      reaches[order].certain.reach === certain.reach && reaches[order].possible.reach === possible.reach;
    zones.partly.push({
      block,
      certain: certain.reach,
      possible: possible.reach,
      byTier: sameAt(0) && sameAt(2) ? null : reaches,
    });
  }
  return zones;
}

/** The blocks that a need closes to a container of `type` around one of `otherType`: `wholly`, or `partly` and how far. */
export function zonesAround(surroundings, needIndex, type, otherType) {
  return (surroundings.zones[questionKey(needIndex, type, otherType)] ??= findZones(
    surroundings,
    needIndex,
    type,
    otherType,
  ));
}
