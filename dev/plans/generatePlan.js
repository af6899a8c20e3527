import { range } from "@/src/lib/collections";
import { UN_ROWS } from "@/src/regulations/unTable";
import { coveredBays } from "@/src/vessel/slot";
import { createRandom } from "./random";
import { containerNumber, writeBaplie } from "./writeBaplie";

export const LARGE_SHIP = {
  pairs: 24,
  lastRow: 20,
  deckTiers: 8,
  holdTiers: 9,
  containers: 8000,
  dg: 300,
  entries: 750,
  substances: 150,
};
export const FEEDER = {
  pairs: 8,
  lastRow: 10,
  deckTiers: 5,
  holdTiers: 4,
  containers: 700,
  dg: 30,
  entries: 75,
  substances: 30,
};

/** Every stack filled to the top with 20- or 40-footers, lowest tiers first. */
function fullShip({ pairs, lastRow, deckTiers, holdTiers }, random) {
  const levels = [
    { rows: range(0, lastRow - 2), tiers: range(2, holdTiers * 2, 2) },
    { rows: range(0, lastRow), tiers: range(72, 70 + deckTiers * 2, 2) },
  ];
  const stack = (pair, row, tiers) => {
    const bays = random.chance(15) ? coveredBays(pair) : [pair];
    const headStart = random.between(0, 4);
    return tiers.flatMap((tier, height) =>
      bays.map((bay) => ({ slot: { bay, row, tier }, order: height - headStart })),
    );
  };
  return range(2, pairs * 4, 4)
    .flatMap((pair) => levels.flatMap(({ rows, tiers }) => rows.flatMap((row) => stack(pair, row, tiers))))
    .sort((a, b) => a.order - b.order);
}

/** Boxes for a made-up ship. DG is drawn from the whole table and put down blindly, so it clashes far more than real cargo. */
function generateBoxes({ seed = 1, remark, ...ship }) {
  const random = createRandom(seed);
  const boxes = fullShip(ship, random)
    .slice(0, ship.containers)
    .map(({ slot }, serial) => {
      const type = random.chance(91) ? "G1" : random.pick(["R1", "R1", "R1", "T6", "U1"]);
      return {
        slot,
        number: containerNumber(serial),
        isoType: (slot.bay % 2 ? "22" : "45") + type,
        running: type === "R1",
        remark,
      };
    });
  const goods = random
    .shuffled(UN_ROWS.filter((row) => row.class && !row.unNo.startsWith("NA")))
    .slice(0, ship.substances);
  const dangerous = random.shuffled(boxes).slice(0, ship.dg);
  for (let at = 0; at < ship.entries; at++) {
    const { unNo, class: hazardClass, pg } = goods[at] ?? random.pick(goods);
    ((dangerous[at] ?? random.pick(dangerous)).items ??= []).push({ unNo, class: hazardClass, pg });
  }
  return boxes;
}

export const generateBaplie = (ship) =>
  writeBaplie({ vessel: `GENERATED ${ship.containers}`, boxes: generateBoxes(ship) });
