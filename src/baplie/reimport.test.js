import { expect, test } from "vitest";
import { containerNumber, writeBaplie } from "@/dev/plans/writeBaplie";
import { slotOf } from "@/src/cargo/container";
import { changeEntries } from "@/src/cargo/edits";
import { reconcile } from "@/src/cargo/reconcile";
import { lapseMarks } from "@/src/verdict/marks";
import { formatSlot, parseSlot } from "@/src/vessel/slot";
import { NOW, importText, refusalOf } from "@/test/baplie";
import { cargoChanges, mismatchWarnings } from "./previewImport";
import { readBaplie } from "./readBaplie";
import { reimport, slotsOutside } from "./reimport";

const unit = (serial, slot, unNo) => ({
  number: typeof serial === "number" ? containerNumber(serial) : serial,
  slot: parseSlot(slot),
  isoType: "22G1",
  items: unNo ? [{ unNo, class: "3" }] : [],
});
const textOf = (boxes, more) => writeBaplie({ vessel: "TERN", boxes, ...more });
const FIRST = [unit(1, "010182", "1203"), unit(2, "010382", "1263"), unit(3, "030486"), unit("TBA", "010102")];

function answered() {
  const plan = importText(textOf(FIRST));
  const marks = plan.containers.slice(0, 2).map(({ key }) => ({ id: key, containerKeys: [key] }));
  return {
    ...changeEntries(plan, plan.entries, { sgg: [], lq: true }),
    marks,
    vessel: { ...plan.vessel, confirmed: true },
    doc: { validTo: "2030-01-01", holds: [] },
  };
}

const next = (plan, boxes, options) =>
  lapseMarks(plan, reimport(plan, readBaplie(textOf(boxes)), { placeDg: true, extend: true, now: NOW, ...options }));
const slotsOf = (plan) => plan.containers.map((container) => slotOf(container) && formatSlot(container));

test("replace leaves only the file's cargo, and keeps the layout, the DoC and the answers for unchanged cargo", () => {
  const before = answered();
  const after = next(before, [FIRST[0], unit(2, "030382", "1263"), unit(4, "030282", "1090")]);
  expect(cargoChanges(before, after).map(({ kind, container }) => [kind, container.isDg])).toEqual([
    ["moved", true],
    ["added", true],
    ["gone", false],
    ["gone", false],
  ]);
  expect(after.entries.map(({ sgg, lq }) => [sgg, lq])).toEqual([
    [[], true],
    [[], true],
    [null, false],
  ]);
  expect([after.vessel, after.doc, after.marks]).toEqual([before.vessel, before.doc, before.marks.slice(0, 1)]);
});

test("a type that the officer corrected outlasts a file that repeats its code", () => {
  const before = answered();
  const corrected = { ...before, containers: before.containers.with(0, { ...before.containers[0], type: "open" }) };
  expect(next(corrected, FIRST).containers[0].type).toBe("open");
});

test("changed goods lose their answers and marks", () => {
  const after = next(answered(), [unit(1, "010182", "1090")]);
  expect([after.entries, after.marks]).toMatchObject([[{ unNo: "1090", sgg: null, lq: false }], []]);
});

test("in a merge the file's position wins, a blank keeps ours, the rest stays, and a clash is a duplicate", () => {
  const after = next(answered(), [unit(1, "030486", "1203"), unit(2, "", "1263"), unit("TBA", "")], { merge: true });
  expect(slotsOf(after)).toEqual(["03-04-86", "01-03-82", null, "03-04-86", "01-01-02"]);
  expect(reconcile(after).duplicates).toMatchObject([{ kind: "slot" }]);
});

test("a merge keeps goods that the file is silent about", () => {
  expect(next(answered(), [unit(1, "010182")], { merge: true }).entries.map((entry) => entry.unNo)).toEqual([
    "1203",
    "1263",
  ]);
});

test("without Pro, DG that has not moved stays placed, and the rest waits for its cell", () => {
  const after = next(answered(), [FIRST[0], unit(2, "030382", "1263")], { placeDg: false });
  expect(slotsOf(after)).toEqual(["01-01-82", null]);
  expect(after.containers[1].reserved).toEqual(parseSlot("030382"));
});

test("a file that reaches outside the layout extends it, or leaves that cargo unplaced", () => {
  const [wider, longer] = [[unit(5, "010890", "1203")], [unit(5, "090102")]];
  expect(slotsOutside(answered(), readBaplie(textOf(wider)))).toHaveLength(1);
  expect(next(answered(), wider, { extend: false }).containers).toMatchObject([
    { bay: null, unplacedBecause: "noSuchSlot" },
  ]);
  expect(next(answered(), wider)).toMatchObject({ containers: [{ row: 8, tier: 90 }], vessel: { confirmed: true } });
  expect(next(answered(), longer)).toMatchObject({ containers: [{ bay: 9 }], vessel: { confirmed: false } });
});

test("another ship's file and an older file are pointed out", () => {
  const codesFor = (more) =>
    mismatchWarnings(answered(), readBaplie(textOf(FIRST, more))).map((warning) => warning.code);
  expect([{ vessel: "M/V Tern" }, { vessel: "GULL" }, { madeAt: "202601010000" }].map(codesFor)).toEqual([
    [],
    ["otherShip"],
    ["older"],
  ]);
});

test("a load list cannot make a vessel", () => {
  expect(refusalOf(() => importText(textOf([unit(1, "")]))).code).toBe("noPositions");
});
