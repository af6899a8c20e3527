import { describe, expect, test } from "vitest";
import { range } from "@/src/lib/collections";
import { item, verdictAt } from "@/test/situations";

// 176.83(f) and (l)(3), typed apart from the bundled table. For closed/closed, closed/open and open/open:
// [deck spaces, deck rows, hold spaces, hold rows, hold bulkheads], where NO means that no such distance is enough.
const NO = null;
const COVERED = {
  1: [
    [0, 0, 0, 0, 0],
    [0, 0, 0, 0, 0],
    [1, 1, 1, 1, 1],
  ],
  2: [
    [1, 1, 1, 1, 1],
    [1, 1, 1, 2, 1],
    [1, 2, NO, NO, 1],
  ],
  3: [
    [1, 2, NO, NO, 1],
    [1, 2, NO, NO, 1],
    [2, 3, NO, NO, 2],
  ],
  4: [
    [4, NO, NO, NO, NO],
    [4, NO, NO, NO, 2],
    [4, NO, NO, NO, 2],
  ],
};
const HATCHLESS = { ...COVERED, 2: [COVERED[2][0], [1, 2, 1, 2, 1], COVERED[2][2]] };
const needsOtherHold = (level, openUnits) => level > 2 || (level === 2 && openUnits === 2);

// Against petrol, each of these asks just that level.
const PARTNER = { 1: "1066", 2: "1486", 3: "2814", 4: "0081" };
const BAYS = range(1, 31, 2);

describe.each([
  ["hatch covers", COVERED, false],
  ["hatchless", HATCHLESS, true],
])("%s", (_, table, hatchless) => {
  describe.each(range(1, 4).flatMap((level) => [0, 1, 2].map((openUnits) => [level, openUnits])))(
    "level %i, %i open",
    (level, openUnits) => {
      const [deckSpaces, deckRows, holdSpaces, holdRows, bulkheads] = table[level][openUnits];

      /** Whether petrol passes so far from its partner at bay 05, row 01, with bulkheads behind the given bays. */
      function passes({ tier, spaces = 0, rows = 0, walls = [], slot = `${7 + 2 * spaces}-${3 + 2 * rows}-${tier}` }) {
        const ends = [...walls, 31];
        const holds = ends.map((end, at) => ({
          holdNo: at + 1,
          hatchless,
          bays: BAYS.filter((bay) => bay <= end && bay > (ends[at - 1] ?? 0)),
        }));
        const { reasons } = verdictAt(slot, {
          ship: { holds, structures: [] },
          containers: [
            { at: `5-1-${tier}`, enclosure: openUnits === 2 ? "open" : "closed", items: [item(PARTNER[level])] },
          ],
          move: { enclosure: openUnits ? "open" : "closed", items: [item("1203")] },
        });
        return reasons.every((reason) => reason.doubt);
      }

      function expectLimit(needed, measure, place) {
        if (needed === NO) return expect(passes({ ...place, [measure]: measure === "rows" ? 3 : 10 })).toBe(false);
        expect(passes({ ...place, [measure]: needed })).toBe(true);
        if (needed > 0) expect(passes({ ...place, [measure]: needed - 1 })).toBe(false);
      }

      test("on deck", () => {
        const oneHoldFails = hatchless && needsOtherHold(level, openUnits);
        expectLimit(deckSpaces, "spaces", { tier: 84, walls: [5] });
        expectLimit(deckRows, "rows", { tier: 84, walls: [5] });
        expectLimit(oneHoldFails ? NO : deckSpaces, "spaces", { tier: 84 });
        expectLimit(oneHoldFails ? NO : deckRows, "rows", { tier: 84 });
      });

      test("under deck", () => {
        expectLimit(holdSpaces, "spaces", { tier: 4 });
        expectLimit(holdRows, "rows", { tier: 4 });
        expect(passes({ tier: 4, walls: [5] })).toBe(bulkheads !== NO && bulkheads <= 1);
        expect(passes({ tier: 4, walls: [5, 7], spaces: 1 })).toBe(bulkheads !== NO);
        if (bulkheads === 2) expect(passes({ tier: 4, walls: [7], spaces: 10 })).toBe(false);
        if (bulkheads !== NO) return;
        expectLimit(4, "spaces", { tier: 4, walls: [7] });
        expectLimit(4, "spaces", { tier: 4, walls: [5, 7] });
        expectLimit(NO, "spaces", { tier: 4, walls: [5] });
        expectLimit(5, "spaces", { tier: 4, walls: [13] });
      });

      test("in one vertical line", () => {
        const [over, under] = [level === 1 && openUnits < 2, level === 1 && openUnits === 0];
        const deckBetween = !hatchless && level < 4;
        expect(passes({ tier: 84, slot: "5-1-88" })).toBe(over);
        expect(passes({ tier: 4, slot: "5-1-2" })).toBe(under);
        expect(passes({ tier: 4, slot: "5-1-82" })).toBe(over || deckBetween);
        expect(passes({ tier: 84, slot: "5-1-8" })).toBe(under || deckBetween);
      });
    },
  );
});
