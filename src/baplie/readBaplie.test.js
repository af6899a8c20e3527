import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { describeFile } from "@/dev/commands/describeFile";
import { reconcile } from "@/src/cargo/reconcile";
import { surveyPlan } from "@/src/verdict/findings";
import { SAMPLE, importText, message, refusalOf, textOf } from "@/test/baplie";
import expected from "@/test/fixtures/quirks/expected.json";
import { checkFileSize, readBaplie } from "./readBaplie";

const read = (text) => describeFile(readBaplie(text));
const containersOf = (...segments) => read(message(...segments)).containers;
const refusal = (text) => refusalOf(() => readBaplie(text));
const BOX = ["LOC+147+0010182::5", "EQD+CN+TSTU0000014+22G1+++5"];
const PETROL = message(...BOX, "DGS+IMD+3+1203++2", "LOC+147+0060284::5", "EQD+CN+TSTU0000020+45G1+++5");

test.each(Object.entries(expected.files))(
  "quirk %s",
  (name, { result, vessel, containers, decodedTexts, refusal: wanted }) => {
    const text = textOf(`test/fixtures/quirks/${name}`);
    if (result === "refuse") {
      return expect(refusal(text)).toMatchObject({
        code: wanted.messageType ? "notBaplie" : "cutShort",
        line: wanted.line,
        segment: wanted.segment,
      });
    }
    expect(read(text)).toMatchObject({ vessel, containers });
    if (decodedTexts) expect(readBaplie(text).entries.map((entry) => entry.technicalName)).toEqual(decodedTexts);
  },
);

test.each(
  Object.entries({
    "a byte-order mark": `\xef\xbb\xbf${PETROL}`,
    "CR LF": PETROL.replaceAll("\n", "\r\n"),
    "CR alone": PETROL.replaceAll("\n", "\r"),
    "one line": PETROL.replaceAll("\n", ""),
    "padded lines": PETROL.replace(/^.*$/gm, (line) => `  ${line}`.padEnd(80)),
    "NUL and Ctrl-Z padding": `${PETROL}\0\0\x1a`,
    "a title above": `Master's copy: M/V LAGUNA + notes\n\n${PETROL}`,
    "a signature below": `${PETROL}\nThat's all,\nthe planner`,
    "no last terminator": PETROL.slice(0, PETROL.indexOf("'\nUNZ")),
    "no envelope": PETROL.slice(PETROL.indexOf("UNH"), PETROL.indexOf("UNZ")),
    "line feeds as terminators": `UNA:+.? \n${PETROL.replaceAll("'", "")}`,
    "lower case": PETROL.toLowerCase().replace("test trader", "TEST TRADER"),
  }),
)("a file with %s reads the same", (_, text) => expect(read(text)).toEqual(read(PETROL)));

test("the sample reads the same as .edi and as .asc", () => {
  expect(read(textOf("dev/samples/baltic-tern.asc"))).toEqual(read(SAMPLE));
});

describe("refusals", () => {
  test.each([
    ["emptyFile", " \n"],
    ["notEdifact", "bay;row;tier\n1;1;82"],
    ["notEdifact", PETROL.replaceAll("'", "\x92")],
    ["casp", "$604ABCD/SHIP"],
    ["severalMessages", PETROL + PETROL],
    ["outsideMessage", `${PETROL}DGS+IMD+3+1203'`],
    ["cutShort", PETROL.slice(0, PETROL.indexOf("UNT"))],
    ["damagedSegment", PETROL.replace("DGS", "D#S")],
    ["damagedSegment", PETROL.replace("+5'\nDGS", "+5\nDGS")],
    ["tooManyContainers", message(...Array(50_001).fill("EQD+CN"))],
  ])("%s", (code, text) => expect(refusal(text).code).toBe(code));

  test("an error on a single line gives the segment's number", () => {
    expect(refusal(PETROL.replaceAll("\n", "").split("+1203")[0])).toEqual({
      code: "cutShort",
      line: 1,
      number: 6,
      segment: "DGS",
    });
  });

  test("20 MB is the limit", () => {
    expect([0, 1].map((over) => refusalOf(() => checkFileSize(20 * 2 ** 20 + over))?.code)).toEqual([
      undefined,
      "fileTooLarge",
    ]);
  });
});

describe("positions", () => {
  const placed = (position, code = "42G1") => containersOf(`LOC+147+${position}::5`, `EQD+CN+TSTU0000014+${code}`)[0];

  test.each([
    ["140186", "0140186"],
    ["01401100", "01401100"],
    [" 0140186 ", "0140186"],
  ])("%j is a slot", (position, slot) => {
    expect(placed(position).position).toBe(slot);
  });

  test.each([
    ["", "noPosition"],
    ["0000000", "noPosition"],
    ["DECK2A", "unreadable"],
    ["9999998", "beyondLimits"],
    ["0140183", "noSuchSlot"],
    ["0130182", "wrongSize"],
  ])("%j leaves the container unplaced as %s", (position, unplacedBecause) =>
    expect(placed(position)).toMatchObject({ position: null, unplacedBecause }),
  );

  test("seven digits are a high tier only where the file shows tier 100, and that is reported", () => {
    const file = read(
      message(...["1401100", "1401102", "0141102"].flatMap((position) => [`LOC+147+${position}`, "EQD+CN++42G1"])),
    );
    expect(file.containers.map((container) => container.position)).toEqual(["01401100", "01401102", "0141102"]);
    expect(file.warnings).toEqual([{ code: "highTiers" }]);
  });

  test("a 40' in a 20' bay keeps its whole pair reserved", () => {
    expect(
      importText(message(...BOX, "LOC+147+0020382", "EQD+CN++42G1", "LOC+147+0010184", "EQD+CN++42G1")).containers[2]
        .reserved.bay,
    ).toBe(2);
  });

  test("bundles are no duplicates, and a lost slot is no container", () => {
    const plan = importText(
      message(
        "LOC+147+0020182",
        "EQD+CN+TSTU0000014+42P3",
        "EQD+CN+TSTU0000020+42P3",
        "LOC+147+0020184",
        "FTX+AGW++LOST:BLOCKING",
      ),
    );
    expect([plan.containers.length, plan.blocked, reconcile(plan).duplicates]).toEqual([
      2,
      [{ bay: 2, row: 1, tier: 84 }],
      [],
    ]);
  });
});

describe("equipment", () => {
  test.each([
    ["45G1", 40, "closed"],
    ["9500", 40, "closed"],
    ["28KX", 20, "tank"],
    ["2270", 20, "tank"],
    ["4263", 40, "open"],
    ["20OT", 20, "open"],
    ["25SG", 20, "unknown"],
  ])("%s is a %i' %s", (code, sizeFt, type) =>
    expect(containersOf(`EQD+CN++${code}`)[0]).toMatchObject({ sizeFt, type }),
  );

  test.each([
    [["TMP+2+-18:CEL", "EQD+CN++22T6+++5"], true],
    [["EQD+CN++22R1+++5"], true],
    [["EQD+CN++22R1+++4"], false],
    [["EQD+CN++22R1+++5", "HAN+NOR"], false],
    [["EQD+CN++20HC+++5"], false],
  ])("%j is a running reefer: %s", (segments, reefer) =>
    expect(containersOf(BOX[0], ...segments)[0].reefer).toBe(reefer),
  );
});

describe("dangerous goods", () => {
  const itemOf = (...segments) => containersOf(...BOX, ...segments)[0].items[0];

  test("a page number or an edition is no hazard", () => {
    expect(itemOf("DGS+IMD+3:3230+1203").subRisks).toEqual([]);
    expect(itemOf("DGS+IMD+8::40-20+2920++2+++++8:3:0").subRisks).toEqual(["3"]);
  });

  test.each([
    ["LTD QTY", true],
    ["limited quantities", true],
    ["NOT LTD QTY", false],
    ["LQ?: NO", false],
    ["PARTLY LQ", false],
    ["SW2", false],
  ])("%j marks a limited quantity: %s", (text, lq) =>
    expect(itemOf("DGS+IMD+3+1263", `FTX+AAC+++${text}`).lq).toBe(lq),
  );

  test("a stated group is offered, and SGG stays blank", () => {
    const text = message(
      ...BOX,
      "DGS+IMD+8+1760",
      "ATT+26+SEG:DGATT:306+.10:IMDG:54",
      "FTX+AAC+++SW2 SG36 SGG1a  G07 - HEAVY METALS",
    );
    expect(readBaplie(text).entries[0]).toMatchObject({ sgg: null, statedSgg: ["SGG10", "SGG1", "SGG7"] });
  });

  test("goods without a number or without equipment are kept", () => {
    expect(containersOf(BOX[0], "DGS+IMD+3")).toMatchObject([
      { number: "", position: "0010182", items: [{ unNo: null, class: "3" }] },
    ]);
  });
});

test("a mangled file gives a plan that can be checked, or a clear refusal", () => {
  const seeds = [PETROL, ...Object.keys(expected.files).map((name) => textOf(`test/fixtures/quirks/${name}`))];
  const noise = fc.oneof(
    fc.string({ unit: "binary-ascii", maxLength: 4 }),
    fc.constantFrom(
      "'",
      "?",
      "+",
      ":",
      "9",
      "0",
      "UNA",
      "'DGS+",
      "'EQD'",
      "'LOC+147+",
      "'FTX'",
      "'ATT'",
      "constructor",
    ),
  );
  const cuts = fc.array(fc.tuple(fc.noBias(fc.nat(900)), fc.nat(5), noise), { maxLength: 4 });
  let plans = 0;
  fc.assert(
    fc.property(fc.constantFrom(...seeds), cuts, (seed, changes) => {
      const text = changes.reduce(
        (mangled, [at, length, put]) => mangled.slice(0, at) + put + mangled.slice(at + length),
        seed,
      );
      if (!refusalOf(() => surveyPlan(importText(text), { companyRules: [], today: "2027-01-07" }))) plans++;
    }),
    { seed: 147, numRuns: 3000 },
  );
  expect(plans).toBeGreaterThan(1000);
});
