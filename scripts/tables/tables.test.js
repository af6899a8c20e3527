import { expect, test } from "vitest";
import { buildProvisions } from "./provisions";
import { buildUnRows } from "./unRows";

const HEAD = "symbols,name,class,id,packing_group,labels,special_provisions,stowage_10a,stowage_10b\n";
const build = (line) =>
  buildUnRows(HEAD + line, { divisions: ["3", "8", "6.1"], categories: ["A"], codes: ["52", "100"] }).rows;

test("stray marks are cleaned", () => {
  expect(build(',Test,8,UN0001,II,8.6.1,,A,"52. and 100*,"')).toEqual([
    ["0001", "Test", "8", "6.1", "II", "A", "52 100", ""],
  ]);
});

test.each([
  ",T,33,UN0001,II,3,,A,",
  ",T,3,UN0001,IV,3,,A,",
  ",T,3,UN0001,II,Odd,,A,",
  ",T,3,UN0001,II,3,,Z,",
  ",T,3,UN0001,II,3,,A,7",
  "Q,T,3,UN0001,II,3,,A,",
])("an unknown token in %j stops the build", (line) => expect(() => build(line)).toThrow(/Unknown token/));

test.each([{ kind: "new-kind" }, { kind: "living-quarters", new_field: 1 }])(
  "an unknown rule %j stops the build",
  (rule) => {
    expect(() => buildProvisions([{ code: "40", classification: { rules: [rule] } }])).toThrow(/Unknown token/);
  },
);
