import { expect, test } from "vitest";
import { readScan } from "./readScan";

test.each(["UN1203", "UN 1203", "U.N. No. 1203", "un-no: 1203", "UN\n1203", "UN 12O3", "1203", "33\n1203", "33 1203"])(
  "%j is UN 1203",
  (text) => {
    expect(readScan(text).unNos).toEqual(["1203"]);
  },
);

test.each([
  "MSKU 120345 6",
  "MSKU1203456",
  "2027-01-07",
  "07.01.2027",
  "7 JAN\n2027",
  "GROSS 1830 KG",
  "TARE\n2200\nKG",
  "1,203 LB",
  "MSKU 120345 6\n2210",
  "RUN 1203",
  "0001",
  "",
])("%j holds no UN number", (text) => expect(readScan(text).unNos).toEqual([]));

test.each([
  ["CLASS 8 (6.1)", ["8", "6.1"]],
  ["OXIDIZER\n5,1", ["5.1"]],
  ["UN0336 FIREWORKS, 1.4G", ["1.4G"]],
  ["PAGE 3 OF 8\n4.1 KG", []],
])("%j holds the classes %j", (text, classes) => {
  expect(readScan(text).classes).toEqual(classes);
});
