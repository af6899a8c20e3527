import * as fc from "fast-check";
import { range } from "@/src/lib/collections";
import { DIVISIONS } from "@/src/regulations/classes";
import { SEGREGATION_GROUPS } from "@/src/regulations/segregationGroups";
import { UN_ROWS } from "@/src/regulations/unTable";
import { inSlot, newContainer } from "@/src/cargo/container";
import { newEntry } from "@/src/cargo/entry";
import { newPlan } from "@/src/cargo/plan";
import { shipOf } from "@/src/vessel/ship";
import { sizeOfBay } from "@/src/vessel/slot";
import { newVessel } from "@/src/vessel/vessel";

const mostly = (usual, other, weight = 8) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight }, { arbitrary: other, weight: 1 });
const seldom = mostly(false, fc.constant(true));
const division = fc.constantFrom(...DIVISIONS);

const level = (lowTier) =>
  fc.record({
    lastRow: fc.constantFrom(2, 5, 6, 8, 30),
    centreRow: fc.boolean(),
    lowTier: fc.constantFrom(lowTier, lowTier + 2),
    highTier: fc.constant(lowTier + 4),
  });

const station = fc.record({
  skipped: seldom,
  deck: level(80),
  hold: fc.option(level(2)),
  bulkhead: fc.boolean(),
  paired: fc.boolean(),
  covers: fc.constantFrom("tight", "tight", "partly", "none"),
  structure: mostly(
    null,
    fc.record({ kind: fc.constantFrom("accommodation", "casing"), lengthM: fc.integer({ min: 3, max: 20 }) }),
  ),
});

/** Ships with missing bays, overlapping pairs, deck-only runs, mixed covers and a row 00 that comes and goes. */
const vessel = fc.array(station, { minLength: 3, maxLength: 10, size: "max" }).map((stations) => {
  const layout = { bays: [], pairs: [], holds: [], structures: [] };
  let bay = -1;
  for (const { skipped, deck, hold, bulkhead, paired, covers, structure } of stations) {
    bay += skipped ? 4 : 2;
    if (hold && (bulkhead || !layout.bays.at(-1)?.hold))
      layout.holds.push({ holdNo: layout.holds.length + 1, bays: [], covers });
    if (hold) layout.holds.at(-1).bays.push(bay);
    layout.bays.push({ bay, deck, hold });
    if (structure) layout.structures.push({ ...structure, afterBay: bay });
    else if (paired) layout.pairs.push(bay + 1);
  }
  return newVessel({ id: "odd", ...layout });
});

const entry = fc
  .record({
    row: fc.noBias(fc.constantFrom(...UN_ROWS)),
    declared: fc.boolean(),
    sgg: mostly([], fc.option(fc.subarray(SEGREGATION_GROUPS, { maxLength: 2 })), 2),
    subRisks: mostly([], fc.array(division, { maxLength: 1 })),
    lq: seldom,
    odd: mostly(
      {},
      fc.constantFrom(
        { unNo: "9999" },
        { class: "Z" },
        { class: "2" },
        { provisions10B: ["18"] },
        { provisions10B: ["999"] },
      ),
    ),
  })
  .map(({ row, declared, odd, ...fields }) => ({
    unNo: row.unNo,
    ...(declared && { class: row.class, packingGroup: row.pg }),
    ...fields,
    ...odd,
  }));

const cargo = fc.record({
  place: fc.noBias(fc.nat()),
  type: fc.constantFrom("closed", "closed", "open", "tank", "unknown"),
  reefer: mostly(false, fc.constant(true), 3),
  ghost: seldom,
  entries: fc.array(entry, { maxLength: 2 }),
});

const scope = division.map((name) => ({ class: name }));
export const companyRule = fc.record({
  scope,
  against: fc.option(scope, { freq: 2 }),
  minLevel: fc.constantFrom(...range(1, 4)),
  enabled: fc.constant(true),
});

export const slotsOf = (ship) =>
  ship.blocks.flatMap(({ bay, rows, tiers }) => rows.flatMap((row) => tiers.map((tier) => ({ bay, row, tier }))));

/** Cargo keeps to the middle rows, so that it meets. */
export function slotFor(ship, place) {
  const slots = slotsOf(ship).filter(({ row }) => row <= 6);
  return slots[place % slots.length];
}

export const plan = fc
  .tuple(vessel, fc.array(cargo, { minLength: 2, maxLength: 7 }), fc.boolean())
  .map(([ship, boxes, hasDoc]) => ({
    ...newPlan(ship),
    doc: hasDoc
      ? {
          validTo: "2030-01-01",
          holds: ship.holds.map(({ holdNo }) => ({ holdNo, permittedClasses: DIVISIONS.slice(holdNo * 2 - 2) })),
        }
      : null,
    containers: boxes.map(({ place, type, reefer, ghost, entries }, at) => {
      const slot = slotFor(shipOf(ship), place);
      return {
        ...inSlot(newContainer(`c${at}`), slot),
        sizeFt: sizeOfBay(slot.bay),
        type,
        reefer,
        isDg: ghost || entries.length > 0,
      };
    }),
    entries: boxes.flatMap(({ entries }, at) =>
      entries.map((fields, index) => newEntry({ ...fields, id: `e${at}-${index}`, containerKey: `c${at}` })),
    ),
  }));
