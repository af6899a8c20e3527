import { expect, test } from "vitest";
import { quickCompare } from "./quickCompare";

test("petrol and sodium are level 2, with two rows on deck", () => {
  const { level, distances } = quickCompare({ unNo: "1203" }, { unNo: "1428" });
  expect(level).toBe(2);
  expect(distances[0]).toMatchObject({
    deck: [{ rows: 2 }, { spaces: 1 }],
    hold: [{ rows: 1 }, { spaces: 1 }, { bulkheads: 1 }],
  });
});

test("SGG decides between two corrosives", () => {
  expect(quickCompare({ unNo: "1760" }, { unNo: "1824" }).level).toBe(0);
  expect(quickCompare({ unNo: "1760", sgg: ["SGG1"] }, { unNo: "1824", sgg: ["SGG18"] }).level).toBe(2);
});

test("goods that may not sail together have no distance", () => {
  expect(quickCompare({ unNo: "1374" }, { unNo: "0336" })).toMatchObject({ otherShip: true, distances: null });
});

test("an unknown number is doubted, not passed", () => {
  expect(quickCompare({ unNo: "9999", sgg: [] }, { unNo: "1203", sgg: [] }).requirements[0]).toMatchObject({
    need: 4,
    doubt: "class",
  });
});
