import { expect, test } from "vitest";
import { createI18n } from "@/src/i18n/createI18n";
import { wordProvision } from "@/src/i18n/wordProvision";
import { PROVISIONS } from "@/src/regulations/provisions";
import { UN_ROWS } from "@/src/regulations/unTable";
import { box, item, verdictAt } from "@/test/situations";

const { t } = createI18n();

/** The reasons for a class 9 substance that has no code of its own but this one. */
const reasonsWith = (code, slot, neighbour) =>
  verdictAt(slot, {
    containers: neighbour ? [box("010182", neighbour)] : [],
    move: { items: [item("3077", { provisions10B: [code] })] },
  }).reasons;

const targetsOf = ({ classes, sgg, unNos }) => [
  ...classes.map((name) => item("9999", { class: name.startsWith("1") ? `${name}D` : name })),
  ...sgg.map((group) => item("9999", { class: "1.1D", sgg: [group] })),
  ...unNos.map((unNo) => item(unNo)),
];

const TAKES_EFFECT = {
  apart: (code, { from, perhapsFrom, need }) =>
    [...targetsOf(from), ...targetsOf(perhapsFrom)].every((target) => {
      const situation = {
        containers: [{ ...box("010182", target), enclosure: "open" }],
        move: { enclosure: "open", items: [item("3077", { provisions10B: [code] })] },
      };
      return verdictAt("010382", situation).reasons.some(
        (reason) => reason.values?.code === code && reason.need === need,
      );
    }),
  asClass: (code, rule) =>
    reasonsWith(code, "010382", "2814").some((reason) => reason.values?.classes?.includes(rule.class)),
  category: (code, { category }) =>
    reasonsWith(code, "010102").some((reason) => reason.code === code) === "CD".includes(category),
  holdCondition: (code) => reasonsWith(code, "010102").some((reason) => reason.code === code),
  livingQuarters: (code) => reasonsWith(code, "310182").some((reason) => reason.ruleId === "livingQuarters"),
  approval: (code) => reasonsWith(code, "010182").some((reason) => reason.ruleId === "approval"),
};

test("the table uses 114 codes, and every one is known", () => {
  const used = [...new Set(UN_ROWS.flatMap((row) => row.segCodes))];
  expect(used).toHaveLength(114);
  expect(used.filter((code) => !PROVISIONS.has(code))).toEqual([]);
});

test.each([...PROVISIONS])("code %s is worded, and a rule handles each of its parts", (code, { rules }) => {
  expect(wordProvision(t, code)).toMatch(/^(?!.*provision\.).*\.$/);
  for (const rule of rules) expect(TAKES_EFFECT[rule.kind](code, rule), rule.kind).toBe(true);
});
