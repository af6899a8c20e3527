import { ascending, distinct, range } from "@/src/lib/collections";
import { rowsAcross } from "./rows";

export const COVERS = ["tight", "partly", "none"];

/** Adds the whole-ship figures, which follow from the bays. Every change of layout ends here. */
export function withTotals(vessel) {
  const levels = (name) => vessel.bays.map((bay) => bay[name]).filter(Boolean);
  const widest = (name) => Math.max(0, ...levels(name).map((level) => rowsAcross(level).length));
  const tiers = (name) =>
    distinct(levels(name).flatMap((level) => range(level.lowTier, level.highTier, 2))).sort(ascending);
  return {
    ...vessel,
    bayCount: vessel.bays.length,
    rowsDeck: widest("deck"),
    rowsHold: widest("hold"),
    tiersDeck: tiers("deck"),
    tiersHold: tiers("hold"),
  };
}

export const USUAL_LEVELS = {
  deck: { lastRow: 10, centreRow: false, lowTier: 82, highTier: 90 },
  hold: { lastRow: 8, centreRow: false, lowTier: 2, highTier: 10 },
};

/** A feeder of about 1,400 TEU, for the officer to shape into their own ship. */
export function newVessel({ id, createdAt, ...fields }) {
  return withTotals({
    id,
    name: "",
    createdAt,
    confirmed: true,
    bays: range(1, 31, 2).map((bay) => ({ bay, ...USUAL_LEVELS })),
    pairs: range(2, 30, 4),
    holds: range(1, 4).map((holdNo) => ({ holdNo, bays: range(holdNo * 8 - 7, holdNo * 8, 2), covers: "tight" })),
    structures: [{ kind: "accommodation", afterBay: 31, lengthM: 14 }],
    unseenBays: [],
    ...fields,
  });
}
