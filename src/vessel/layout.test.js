import { describe, expect, test } from "vitest";
import { removeBays, setBayCount, setDeckOnly, toggleBulkhead, togglePair } from "./editLayout";
import { proposeLayout } from "./proposeLayout";
import { hasSlot, shipOf } from "./ship";
import { parseSlot } from "./slot";
import { newVessel } from "./vessel";

const holdsOf = (vessel) => vessel.holds.map(({ holdNo, bays }) => `${holdNo}: ${bays[0]}-${bays.at(-1)}`);
const propose = (...slots) => proposeLayout(slots.map(parseSlot));

test.each(["140186", "0140186", "14-01-86", " 14 1 86 ", "14.01.86", "14/01/86"])(
  "%j is bay 14, row 01, tier 86",
  (text) => {
    expect(parseSlot(text)).toEqual({ bay: 14, row: 1, tier: 86 });
  },
);

describe("a proposed layout", () => {
  test("takes irregular pairs from the file, and asks about bays that it never uses", () => {
    expect(propose("060102", "100102", "140102", "200102")).toMatchObject({
      confirmed: false,
      pairs: [2, 6, 10, 14, 20],
      unseenBays: [1, 3, 17],
    });
  });

  test("has a row 00 only where one is seen, and a deck that starts where the file's does", () => {
    const [first, , third] = propose("020072", "020102", "060172", "100170").bays;
    expect([first.deck.centreRow, first.hold.centreRow, third.deck.centreRow, first.deck.lowTier]).toEqual([
      true,
      false,
      false,
      72,
    ]);
  });

  test("gives no hold to a bay with cargo on deck alone", () => {
    expect(holdsOf(propose("020102", "060182", "100102"))).toEqual(["1: 1-3", "2: 9-11"]);
  });
});

describe("editing", () => {
  const vessel = newVessel({});

  test("a bulkhead splits or joins holds, which are numbered from the bow", () => {
    expect(holdsOf(toggleBulkhead(vessel, 3))).toEqual(["1: 1-3", "2: 5-7", "3: 9-15", "4: 17-23", "5: 25-31"]);
    expect(holdsOf(toggleBulkhead(vessel, 7))).toEqual(["1: 1-15", "2: 17-23", "3: 25-31"]);
  });

  test("a deck-only bay has no hold slots, and gets them back", () => {
    const deckOnly = setDeckOnly(vessel, [5, 7], true);
    expect(hasSlot(shipOf(deckOnly), parseSlot("060102"))).toBe(false);
    expect(setDeckOnly(deckOnly, [5, 7], false)).toEqual(vessel);
  });

  test("a 40' does not reach through a bulkhead", () => {
    const ship = shipOf(togglePair(vessel, 8));
    expect(["080182", "080102", "060182"].map((slot) => hasSlot(ship, parseSlot(slot)))).toEqual([true, false, false]);
  });

  test("the accommodation stays aft as bays come and go", () => {
    expect(setBayCount(vessel, 18)).toMatchObject({
      bayCount: 18,
      pairs: expect.arrayContaining([34]),
      structures: [{ afterBay: 35 }],
    });
    expect(removeBays(vessel, [29, 31]).structures[0].afterBay).toBe(27);
    expect(setBayCount(vessel, 500).bays.at(-1).bay).toBe(149);
  });
});
