import { range } from "@/src/lib/collections";
import { coveredBays, formatSlot } from "@/src/vessel/slot";
import { createRandom } from "./random";
import { containerNumber } from "./writeBaplie";

const goods = (unNo, hazardClass, pg, more) => ({ unNo, class: hazardClass, pg, ...more });

// Violations: petrol beside a nitrate, sodium under deck, and an acid beside a cyanide once their groups are answered.
const DANGEROUS = {
  "05-01-82": { items: [goods("1486", "5.1", "III")] },
  "05-03-82": { type: "T6", items: [goods("1203", "3", "II")] },
  "09-02-04": { items: [goods("1428", "4.3", "I")] },
  "13-04-82": { type: "T6", items: [goods("1830", "8", "II", { group: 1 })] },
  "13-06-84": { items: [goods("1689", "6.1", "I", { group: 6 })] },
  "15-05-82": { items: [goods("1824", "8", "II", { group: 18 })] },
  "02-02-82": { items: [goods("0336", "1.4G")] },
  "18-03-84": {
    items: [goods("1263", "3", "III"), goods("1133", "3", "III"), goods("1950", "2.1", null, { lq: true })],
  },
  "18-05-82": { items: [goods("3082", "9", "III", { name: "EPOXY RESIN" })] },
  "22-06-82": { items: [goods("3480", "9")] },
  "22-01-06": { items: [goods("3077", "9", "III", { name: "ZINC OXIDE" })] },
  "25-07-82": { type: "T8", items: [goods("1005", "2.3", null, { subRisks: ["8"] })] },
  "27-04-82": { items: [goods("1805", "8", "III")] },
};

const TWENTY_FOOT_PAIRS = [6, 10, 14, 26];
const LAST_DECK_ROW = { 2: 6, 6: 8 };

/** A part-loaded feeder of about 1,300 TEU, narrow at the bow, with reefers aft. */
export function sampleBoxes() {
  const random = createRandom(27);
  const boxes = [];
  const addStack = (pair, row, tiers) => {
    for (const tier of tiers) {
      for (const bay of TWENTY_FOOT_PAIRS.includes(pair) ? coveredBays(pair) : [pair]) {
        const slot = { bay, row, tier };
        const running = pair === 30 && tier === 82 && row < 7;
        const { type = running ? "R1" : "G1", items } = DANGEROUS[formatSlot(slot)] ?? {};
        boxes.push({
          slot,
          number: containerNumber(boxes.length * 371),
          isoType: (bay % 2 ? "22" : "45") + type,
          running,
          items,
        });
      }
    }
  };
  for (const pair of range(2, 30, 4)) {
    const lastRow = LAST_DECK_ROW[pair] ?? 10;
    for (const row of range(0, lastRow))
      addStack(pair, row, range(82, 82 + 2 * random.between(1, pair > 20 ? 4 : 2), 2));
    for (const row of range(0, lastRow - 2)) addStack(pair, row, range(2, 2 * random.between(3, 4), 2));
  }
  return boxes;
}
