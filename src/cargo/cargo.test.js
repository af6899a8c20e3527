import { describe, expect, test } from "vitest";
import { removeBays } from "@/src/vessel/editLayout";
import { parseSlot } from "@/src/vessel/slot";
import { box, item, surveyFor } from "@/test/situations";
import { completeDetails, missingDetails } from "./completeDetails";
import { rightCheckDigit } from "./containerNumber";
import { dgListRows } from "./dgList";
import { changeVessel, declareGeneralCargo, deleteEntry } from "./edits";
import { obstacleAt, occupancyOf } from "./occupancy";
import { reconcile } from "./reconcile";

const planOf = (...containers) => surveyFor({ containers }).plan;
const numbered = (plan, ...ids) => ({
  ...plan,
  containers: plan.containers.map((container, at) => ({ ...container, id: ids[at] })),
});

describe("reconciliation", () => {
  const clashes = (plan) => reconcile(plan).duplicates.map((clash) => clash.kind);

  test("each clash counts once", () => {
    expect(clashes(planOf(box("020182"), box("020182")))).toEqual(["slot"]);
    expect(clashes(planOf(box("020182"), box("030182")))).toEqual(["slot"]);
    expect(clashes(numbered(planOf(box("010182"), box("050182")), "TSTU0000014", "TSTU0000014"))).toEqual(["number"]);
  });

  test.each(["", "TBA", "OOOO000001", "XXXU0000000"])(
    "the placeholder %j, and several entries, are no duplicates",
    (id) => {
      expect(clashes(numbered(planOf(box("010182", "1203", "1203"), box("030182")), id, id))).toEqual([]);
    },
  );

  test("deleting the last entry leaves a ghost until it is declared general cargo", () => {
    const plan = planOf(box("010182", "1203"));
    const emptied = deleteEntry(plan, plan.entries[0].id);
    expect([emptied, declareGeneralCargo(emptied, "c0")].map((state) => reconcile(state).ghosts.length)).toEqual([
      1, 0,
    ]);
  });

  test("a layout that loses a slot leaves its cargo unplaced", () => {
    const plan = planOf(box("010182", "1203"));
    expect(reconcile(changeVessel(plan, removeBays(plan.vessel, [1, 3]))).unplaced).toMatchObject([
      { unplacedBecause: "noSuchSlot" },
    ]);
  });
});

test.each([
  ["010182", "taken"],
  ["030182", "taken"],
  ["050182", null],
  ["060182", "size"],
  ["011582", "missing"],
  ["090182", "blocked"],
])("with a 40' at 02-01-82, a 20' at %s meets: %s", (slot, obstacle) => {
  const plan = { ...planOf(box("020182")), blocked: [parseSlot("100182")] };
  expect(obstacleAt(occupancyOf(plan), { key: "new", sizeFt: 20 }, parseSlot(slot))).toBe(obstacle);
});

test("an unplaced container is one row to place, however many entries it has", () => {
  const plan = planOf(box(undefined, "1203", "1263", "1133"));
  expect(["all", "unplaced"].map((filter) => dgListRows(plan, filter, "").length)).toEqual([3, 1]);
});

test("a wrong check digit is pointed out", () => {
  expect(["CSQU3054383", "CSQU3054384", "TBA"].map(rightCheckDigit)).toEqual([null, 3, null]);
});

test("completing details fills only blanks on which the rows agree", () => {
  const completed = completeDetails(
    planOf(box("010182", { unNo: "1479", properShippingName: "Mine" }, item("1230", { stowCat: "D" }))),
  );
  expect(completed.entries).toMatchObject([
    { properShippingName: "Mine", class: "5.1", packingGroup: null, stowCat: null, sgg: null },
    { class: "3", subRisks: ["6.1"], packingGroup: "II", stowCat: "D" },
  ]);
  expect(missingDetails(completed)).toEqual([]);
});

test.each([
  ["un 1203", ["1203"]],
  ["nitrate", ["1486"]],
  ["5", ["1486"]],
  ["tstu 000001", ["1203"]],
  ["05-01-82", ["1486"]],
  ["GENU1", [undefined]],
])("a search for %j finds %j", (search, found) => {
  const plan = numbered(
    planOf(box("010182", item("1203", { class: "3" })), box("050182", item("1486", { class: "5.1" })), box("090182")),
    "TSTU0000015",
    "",
    "GENU1234567",
  );
  expect(dgListRows(plan, "all", search).map(({ entry }) => entry?.unNo)).toEqual(found);
});
