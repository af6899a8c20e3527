import { describe, expect, test } from "vitest";
import { rowsOf } from "@/src/regulations/unTable";
import { box, surveyFor } from "@/test/situations";
import { readRuleForm, toRuleForm } from "./companyRuleForm";
import { readContainerForm, toContainerForm } from "./containerForm";
import { readDocForm } from "./docForm";
import { newEntry } from "./entry";
import { changePackingGroup, lookUp, pickRow, readEntryForm, toEntryForm } from "./entryForm";

describe("the entry form", () => {
  const blank = toEntryForm(newEntry());

  test("a number fills in what the table knows, but never the SGG", () => {
    expect(lookUp(blank, "336")).toMatchObject({
      unNo: "0336",
      class: "1.4",
      compatGroup: "G",
      stowCat: "02",
      provisions10B: "25",
      sgg: null,
    });
  });

  test("another number carries nothing over", () => {
    expect(lookUp({ ...lookUp(blank, "1428"), sgg: [], lq: true }, "1203")).toMatchObject({
      lq: false,
      class: "3",
      stowCat: "E",
      provisions10B: "",
      sgg: null,
    });
  });

  test("the category follows the row or the packing group", () => {
    const picked = pickRow(blank, rowsOf("1479")[0]);
    expect([lookUp(blank, "1479"), picked, changePackingGroup(picked, "III")].map((form) => form.stowCat)).toEqual([
      null,
      "D",
      "B",
    ]);
  });

  test.each([
    ["6,1", ["6.1"]],
    ["3,8", ["3", "8"]],
    ["(6.1) / 8", ["6.1", "8"]],
    ["6.1,3", ["6.1", "3"]],
    ["5.1,6.1", ["5.1", "6.1"]],
  ])("subsidiary hazards %j", (subRisks, read) => {
    expect(readEntryForm({ ...blank, subRisks }).entry.subRisks).toEqual(read);
  });

  test("what cannot be read is named", () => {
    expect(readEntryForm({ ...blank, search: "x", class: "33", provisions10B: "52 777" }).errors).toMatchObject({
      search: { code: "unNo" },
      class: { values: { text: "33" } },
      provisions10B: { values: { text: "777" } },
    });
  });
});

test("a taken slot warns, and a missing one is an error", () => {
  const { plan } = surveyFor({ containers: [box("010182"), box("050182")] });
  const read = (slot) =>
    readContainerForm(plan, plan.containers[0], { ...toContainerForm(plan.containers[0]), id: "csqu 305438-3", slot });
  expect(read("5 1 82")).toMatchObject({
    container: { id: "CSQU3054383", bay: 5 },
    errors: { slot: false },
    warnings: { slot: { code: "repeatedSlot" } },
  });
  expect(["990182", "020182", "abc"].map((slot) => read(slot).errors.slot.code)).toEqual(["missing", "size", "slot"]);
});

describe("the DoC's date", () => {
  const read = (validTo) => readDocForm({ validTo, permitted: { 1: ["9"] } });

  test.each([
    "2030-06-30",
    "2030/6/30",
    "30.06.2030",
    "30/06/2030",
    "6/30/2030",
    " 30 JUN 2030",
    "30jun2030",
    "June 30th, 2030",
    "20300630",
  ])("%j", (text) => {
    expect(read(text)).toMatchObject({ doc: { validTo: "2030-06-30" }, errors: { validTo: undefined } });
  });

  test("an ambiguous or impossible one is refused", () => {
    expect(read("01/02/2030").errors.validTo).toEqual({
      code: "ambiguousDate",
      values: { a: "2030-02-01", b: "2030-01-02" },
    });
    expect(["31.02.2030", "30.06.30", ""].map((text) => read(text).errors.validTo.code)).toEqual([
      "date",
      "date",
      "date",
    ]);
  });
});

test.each([
  ["8", { class: "8" }],
  ["class 4,3", { class: "4.3" }],
  ["1.4S", { class: "1.4" }],
  ["un 336", { unNo: "0336" }],
  ["2", null],
  ["4.4", null],
])("a company rule's scope %j", (scope, read) =>
  expect(readRuleForm({ ...toRuleForm(), scope }).rule.scope).toEqual(read),
);
