import { cellOf } from "@/src/cargo/container";
import { occupancyOf, occupantsAt } from "@/src/cargo/occupancy";
import { distinct, distinctBy, groupBy } from "@/src/lib/collections";
import { offCentre } from "@/src/vessel/rows";
import { blockAt, slotIndex } from "@/src/vessel/ship";
import { sameSlot, sizeOfBay } from "@/src/vessel/slot";
import { METRES_PER_SPACE } from "@/src/vessel/stations";
import { worstFirst } from "./groupFindings";
import { judgeSlot } from "./judgeSlot";
import { shadeShip } from "./shadeShip";
import { GREEN } from "./shading";

const METRES_PER_HALF_ROW = 1.25;
const METRES_PER_TIER = 2.6;
const SLOTS_EXPLAINED = 20;

const othersAt = (occupancy, container, slot) =>
  occupantsAt(occupancy, slot).filter((other) => other.key !== container.key);

/** A 20' stands on a 20'. A 40' stands on a 40', or on two 20-footers. */
function carries(below, sizeFt) {
  if (below.some((occupant) => occupant.blocked)) return false;
  const forties = below.some((occupant) => occupant.sizeFt === 40);
  return sizeFt === 20 ? !forties : forties || distinct(below.map((occupant) => cellOf(occupant).bay)).length === 2;
}

/** The slot on top of a stack, if the container can rest there. */
function landingIn(occupancy, container, block, row) {
  const slotAt = (tier) => ({ bay: block.bay, row, tier });
  const top = block.tiers.findLastIndex((tier) => othersAt(occupancy, container, slotAt(tier)).length > 0);
  if (top === block.tiers.length - 1) return null;
  const rests = top < 0 || carries(othersAt(occupancy, container, slotAt(block.tiers[top])), container.sizeFt);
  return rests ? slotAt(block.tiers[top + 1]) : null;
}

function metresFromBow(ship, { bay, row, tier }) {
  const { fore, aft, centreRow, onDeck, tiers } = blockAt(ship, bay, tier);
  const aboveDeck = (tier - (onDeck ? tiers[0] : tiers.at(-1) + 2)) / 2;
  return [
    ((fore.position + aft.position) / 2) * METRES_PER_SPACE,
    offCentre(row, centreRow) * METRES_PER_HALF_ROW,
    aboveDeck * METRES_PER_TIER,
  ];
}

/** The containers that must be lifted first: those above it on its level, and whatever stands on those. */
export function containersOnTop(plan, container) {
  const occupancy = occupancyOf(plan);
  const { bay, row, tier } = cellOf(container);
  const lifted = new Set();
  const bays = new Set([bay]);
  for (const above of blockAt(occupancy.ship, bay, tier).tiers.filter((other) => other > tier)) {
    const occupants = [...bays].flatMap((covered) => occupantsAt(occupancy, { bay: covered, row, tier: above }));
    for (const occupant of occupants.filter(({ key }) => key)) {
      lifted.add(occupant);
      bays.add(cellOf(occupant).bay);
    }
  }
  return lifted.size;
}

/** What keeps the best of these slots from green, commonest first: one reason for each cause. */
function obstaclesAmong(stowage, container, landings) {
  const best = [...landings].sort((a, b) => a.shade - b.shade).slice(0, SLOTS_EXPLAINED);
  const causeOf = (reason) => reason.doubt ?? reason.ruleId;
  const reasons = best.flatMap(({ slot }) => {
    const verdict = judgeSlot(stowage, container, slot);
    return distinctBy(
      [...worstFirst(verdict.reasons).filter((reason) => !reason.checked), ...verdict.company],
      causeOf,
    );
  });
  return [...groupBy(reasons, causeOf).values()].sort((a, b) => b.length - a.length).map(([first]) => first);
}

/** The green slots that a placed container can be set down in, nearest first. With none, `obstacles` says why. */
export function safeSlots(stowage, container) {
  const { ship, plan } = stowage;
  const occupancy = occupancyOf(plan);
  const shades = shadeShip(stowage, container);
  const from = cellOf(container);
  const origin = metresFromBow(ship, from);
  const landings = ship.blocks
    .filter((block) => sizeOfBay(block.bay) === container.sizeFt)
    .flatMap((block) => block.rows.map((row) => landingIn(occupancy, container, block, row)))
    .filter((slot) => slot && !sameSlot(slot, from))
    .map((slot) => ({
      slot,
      shade: shades[slotIndex(ship, slot.bay, slot.row, slot.tier)],
      metres: Math.hypot(...metresFromBow(ship, slot).map((value, axis) => value - origin[axis])),
    }))
    .sort((a, b) => a.metres - b.metres);
  const slots = landings.filter(({ shade }) => shade === GREEN);
  return { slots, obstacles: slots.length ? [] : obstaclesAmong(stowage, container, landings) };
}
