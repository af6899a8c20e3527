import { sectionsOf } from "./sections";
import { SHIP_LIMITS, coveredBays } from "./slot";
import { USUAL_LEVELS, withTotals } from "./vessel";

export const holdOfBay = (vessel, bay) => vessel.holds.find((hold) => hold.bays.includes(bay)) ?? null;

/** Rebuilds the holds from each bay's hold, numbered from the bow, so that each is one unbroken run of bays. */
function rebuildHolds(vessel, holdOf = (bay) => holdOfBay(vessel, bay)) {
  const holds = [];
  let current = null;
  const likeHold = vessel.bays.find((bay) => bay.hold)?.hold ?? USUAL_LEVELS.hold;
  const bays = vessel.bays.map((entry) => {
    const hold = holdOf(entry.bay);
    if (hold && hold !== current) holds.push({ holdNo: holds.length + 1, bays: [], covers: hold.covers });
    if (hold) holds.at(-1).bays.push(entry.bay);
    current = hold;
    return { ...entry, hold: hold && (entry.hold ?? likeHold) };
  });
  return withTotals({ ...vessel, bays, holds });
}

/** Puts in or takes out the bulkhead behind a bay. Beside a deck-only bay there always is one. */
export function toggleBulkhead(vessel, afterBay) {
  const ahead = holdOfBay(vessel, afterBay);
  const astern = holdOfBay(vessel, vessel.bays.find(({ bay }) => bay > afterBay)?.bay);
  if (!ahead || !astern) return vessel;
  const replacement = ahead === astern ? { ...ahead } : ahead;
  return rebuildHolds(vessel, (bay) =>
    bay > afterBay && astern.bays.includes(bay) ? replacement : holdOfBay(vessel, bay),
  );
}

/** Bays that get a hold join a neighbour's, because a bulkhead that nobody asked for could give a wrong green. */
export function setDeckOnly(vessel, bays, deckOnly) {
  const neighbour = holdOfBay(vessel, bays[0] - 2) ?? holdOfBay(vessel, bays.at(-1) + 2) ?? { covers: "tight" };
  return rebuildHolds(vessel, (bay) => (bays.includes(bay) ? (deckOnly ? null : neighbour) : holdOfBay(vessel, bay)));
}

/** Changes rows or tiers of the `deck` or `hold` level in some bays, or in all. */
export function setLevel(vessel, name, changes, bays = null) {
  const change = (level) => {
    const changed = { ...level, ...changes };
    return { ...changed, highTier: Math.max(changed.highTier, changed.lowTier) };
  };
  const chosen = (entry) => entry[name] && (!bays || bays.includes(entry.bay));
  return withTotals({
    ...vessel,
    bays: vessel.bays.map((entry) => (chosen(entry) ? { ...entry, [name]: change(entry[name]) } : entry)),
  });
}

export function setCovers(vessel, covers, holdNo = null) {
  return {
    ...vessel,
    holds: vessel.holds.map((hold) => (!holdNo || hold.holdNo === holdNo ? { ...hold, covers } : hold)),
  };
}

/** Sets `{ afterBay, lengthM }` of the accommodation or the casing; null removes it. */
export function setStructure(vessel, kind, changes) {
  const present = vessel.structures.find((structure) => structure.kind === kind);
  const others = vessel.structures.filter((structure) => structure !== present);
  // One space is the least that any deckhouse gives, so the starting length never overstates a distance.
  return { ...vessel, structures: changes ? [...others, { kind, lengthM: 6, ...present, ...changes }] : others };
}

export function removeBays(vessel, removed) {
  const bays = vessel.bays.filter(({ bay }) => !removed.includes(bay));
  if (bays.length === 0) return vessel;
  const lastBayUpTo = (limit) => bays.findLast(({ bay }) => bay <= limit)?.bay ?? 0;
  return rebuildHolds({
    ...vessel,
    bays,
    pairs: vessel.pairs.filter((pair) => !coveredBays(pair).some((bay) => removed.includes(bay))),
    structures: vessel.structures.map((structure) => ({ ...structure, afterBay: lastBayUpTo(structure.afterBay) })),
    unseenBays: vessel.unseenBays.filter((bay) => !removed.includes(bay)),
  });
}

/** Adds a 20' bay like the one ahead of it, and pairs the two if that one stands alone. */
export function addBay(vessel, bay) {
  if (bay > SHIP_LIMITS.bay) return vessel;
  const model = vessel.bays.findLast((entry) => entry.bay < bay) ?? vessel.bays[0];
  const alone = sectionsOf(vessel).some((section) => section.bay === bay - 2);
  const sternBay = vessel.bays.at(-1).bay;
  const stayAft = (structure) =>
    bay > sternBay && structure.afterBay === sternBay ? { ...structure, afterBay: bay } : structure;
  const grown = {
    ...vessel,
    bays: [...vessel.bays, { ...model, bay }].sort((a, b) => a.bay - b.bay),
    pairs: alone ? [...vessel.pairs, bay - 1] : vessel.pairs,
    structures: vessel.structures.map(stayAft),
  };
  return rebuildHolds(grown, (other) => holdOfBay(vessel, other === bay ? model.bay : other));
}

/** Adds or removes bays at the stern. */
export function setBayCount(vessel, count) {
  let resized = removeBays(
    vessel,
    vessel.bays.slice(count).map(({ bay }) => bay),
  );
  for (let missing = count - vessel.bays.length; missing > 0; missing--)
    resized = addBay(resized, resized.bays.at(-1).bay + 2);
  return resized;
}

/** Makes or breaks a 40' bay. A new one takes its 20' bays from the pairs beside it. */
export function togglePair(vessel, pair) {
  const apart = vessel.pairs.filter((other) => Math.abs(other - pair) > 2);
  return {
    ...vessel,
    pairs: vessel.pairs.includes(pair) ? vessel.pairs.filter((other) => other !== pair) : [...apart, pair],
  };
}
