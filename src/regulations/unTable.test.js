import { expect, test } from "vitest";
import { DIVISIONS } from "./classes";
import { TABLE_HEADINGS, headingCell, tableCell } from "./segregationTable";
import { UN_ROWS, parseUnNo, rowsOf, searchRows } from "./unTable";

test("the table keeps every packing-group row, and has 2,323 UN numbers with a class", () => {
  expect(UN_ROWS).toHaveLength(3003);
  expect(new Set(UN_ROWS.filter((row) => row.class && !row.unNo.startsWith("NA")).map((row) => row.unNo)).size).toBe(
    2323,
  );
});

test("the source's gaps and misprints are mended", () => {
  expect(rowsOf("3132")[1]).toMatchObject({
    pg: "II",
    class: "4.3",
    subRisks: ["4.1"],
    stowCat: "E",
    segCodes: ["13", "85", "148"],
  });
  expect(rowsOf("1052")[0].subRisks).toEqual(["6.1"]);
  expect(rowsOf("1244")[0].segCodes).toEqual(expect.arrayContaining(["52", "100"]));
  expect(rowsOf("2429")[1].segCodes).toEqual(expect.arrayContaining(["58", "68"]));
});

test("the segregation table is 17 by 17, symmetric, with 92 X cells", () => {
  const cells = TABLE_HEADINGS.flatMap((a) => TABLE_HEADINGS.map((b) => headingCell(a, b)));
  expect([cells.length, cells.filter((cell) => cell === "X").length]).toEqual([289, 92]);
  for (const a of DIVISIONS) for (const b of DIVISIONS) expect(tableCell(a, b)).toBe(tableCell(b, a));
});

test.each([
  ["un 1203", "1203"],
  ["336", "0336"],
  [" U.N. No. 1203 ", "1203"],
  ["１２０３", "1203"],
  ["na1993", "NA1993"],
  ["12035", null],
  ["petrol", null],
])("%j is read as the number %j", (text, unNo) => expect(parseUnNo(text)).toBe(unNo));

test("a name is found in either spelling and any word order", () => {
  expect(searchRows("ACID sulphuric").map((row) => row.unNo)).toContain("1830");
});
