import * as fc from "fast-check";
import { expect, test } from "vitest";
import { slotOf } from "@/src/cargo/container";
import { changeEntries, deleteContainer, deleteEntry, moveContainer } from "@/src/cargo/edits";
import { completeDetails } from "@/src/cargo/completeDetails";
import { createI18n } from "@/src/i18n/createI18n";
import { wordReason } from "@/src/i18n/wordReason";
import { shipOf, slotIndex } from "@/src/vessel/ship";
import * as any from "@/test/arbitraries";
import { colourOf } from "./doubts";
import { surveyPlan } from "./findings";
import { groupFindings } from "./groupFindings";
import { judgeSlot } from "./judgeSlot";
import { lapseMarks, markChecked } from "./marks";
import { shadeShip } from "./shadeShip";
import { COMPANY_FAILS, GREEN, RED, SHADE_OF_COLOUR } from "./shading";
import { stowageOf } from "./stowage";

const { t } = createI18n();
const TODAY = "2027-01-07";
const rules = fc.array(any.companyRule, { maxLength: 4 });
const always = (arbitraries, holds, numRuns = 200) =>
  fc.assert(fc.property(...arbitraries, holds), { seed: 176, numRuns });
const stow = (plan, companyRules = []) => stowageOf(plan, { companyRules, today: TODAY });
const shadesOf = (plan, companyRules) => [...shadeShip(stow(plan, companyRules), plan.containers[0])];

test("shading equals the single-slot verdict", () => {
  always([any.plan, rules], (plan, companyRules) => {
    const stowage = stow(plan, companyRules);
    const judged = any.slotsOf(stowage.ship).map((slot) => judgeSlot(stowage, plan.containers[0], slot));
    expect(shadesOf(plan, companyRules)).toEqual(
      judged.map(({ level, company }) => SHADE_OF_COLOUR[level] | (company.length ? COMPANY_FAILS : 0)),
    );
  });
});

test("a pair's result is the same from either side", () => {
  always([any.plan, rules], (plan, companyRules) => {
    const stowage = stow(plan, companyRules);
    const seenFrom = (own, other) => {
      const { reasons, company } = judgeSlot(stowage, own, slotOf(own));
      const shared = [...reasons, ...company].filter(({ units }) => units?.[1].container === other);
      return shared
        .map(({ ruleId, need, doubt, holder }) => `${ruleId} ${need} ${doubt} ${ruleId === "provision" && holder.unNo}`)
        .sort();
    };
    const [first, ...others] = plan.containers;
    for (const other of others) expect(seenFrom(first, other)).toEqual(seenFrom(other, first));
  });
});

test("port mirrors starboard", () => {
  const mirror = (row) => row && row + (row % 2 ? 1 : -1);
  const evenly = (level) => level && { ...level, lastRow: level.lastRow + (level.lastRow % 2) };
  always([any.plan], (given) => {
    const bays = given.vessel.bays.map(({ bay, deck, hold }) => ({ bay, deck: evenly(deck), hold: evenly(hold) }));
    const plan = { ...given, vessel: { ...given.vessel, bays } };
    const ship = shipOf(plan.vessel);
    const mirrored = shadesOf({
      ...plan,
      containers: plan.containers.map((container) => ({ ...container, row: mirror(container.row) })),
    });
    expect(any.slotsOf(ship).map(({ bay, row, tier }) => mirrored[slotIndex(ship, bay, mirror(row), tier)])).toEqual(
      shadesOf(plan),
    );
  });
});

test("adding a container never improves a slot", () => {
  always([any.plan, rules], (plan, companyRules) => {
    const without = shadesOf(deleteContainer(plan, plan.containers.at(-1).key), companyRules);
    expect(shadesOf(plan, companyRules).every((shade, at) => (shade & without[at]) === without[at])).toBe(true);
  });
});

test("a company rule never changes the regulatory verdict", () => {
  always([any.plan, rules], (plan, companyRules) => {
    expect(shadesOf(plan, companyRules).map((shade) => shade & RED)).toEqual(shadesOf(plan));
  });
});

test("blanking an SGG never turns a slot green", () => {
  always([any.plan, fc.nat()], (plan, pick) => {
    const before = shadesOf(plan);
    const blanked = changeEntries(
      plan,
      plan.entries.filter((_, at) => at === pick % plan.entries.length),
      { sgg: null },
    );
    expect(shadesOf(blanked).some((shade, at) => shade === GREEN && before[at] !== GREEN)).toBe(false);
  });
});

test("completing details never changes a slot, so Pro does not change the verdict", () => {
  always([any.plan], (plan) => void expect(shadesOf(completeDetails(plan))).toEqual(shadesOf(plan)));
});

test("the findings give each container the colour of its own verdict, and every reason has words", () => {
  always(
    [any.plan, rules],
    (plan, companyRules) => {
      const survey = surveyPlan(plan, { companyRules, today: TODAY });
      for (const container of plan.containers) {
        const found = survey.findings.filter(({ units }) => units.some((unit) => unit.container === container));
        const { level, reasons, company } = judgeSlot(survey, container, slotOf(container));
        expect(colourOf(found.flatMap((finding) => finding.reasons))).toBe(level);
        const neighbours = new Set([...reasons, ...company].flatMap(({ units }) => units?.[1] ?? []));
        expect(found.filter(({ units }) => units.length === 2)).toHaveLength(neighbours.size);
        expect(JSON.stringify([...reasons, ...company].map((reason) => wordReason(t, reason)))).not.toMatch(
          /undefined|\{\{|\b[a-z]{3,}\.[a-z]/,
        );
      }
    },
    400,
  );
});

test("findings after any series of edits and undos equal those computed afresh", () => {
  const nth = (items, pick) => items[pick % items.length];
  const EDITS = {
    move: ({ plan, ship }, a, b) => moveContainer(plan, nth(plan.containers, a)?.key, any.slotFor(ship, b)),
    lift: ({ plan }, a) => moveContainer(plan, nth(plan.containers, a)?.key, null),
    remove: ({ plan }, a) => deleteContainer(plan, nth(plan.containers, a)?.key),
    empty: ({ plan }, a) => deleteEntry(plan, nth(plan.entries, a)?.id),
    answer: ({ plan }, a, b) =>
      changeEntries(plan, plan.entries.slice(a % 3, (a % 3) + 1), { sgg: [`SGG${(b % 18) + 1}`] }),
    mark: ({ plan, findings }, a) => markChecked(plan, nth(findings, a)?.reasons ?? [], { note: "", at: TODAY }),
  };
  const listed = (survey) =>
    groupFindings(survey)
      .groups.flatMap(({ findings }) =>
        findings.map(({ id, cause, reasons }) =>
          JSON.stringify([id, cause, reasons.map((reason) => wordReason(t, reason))]),
        ),
      )
      .sort();
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS), "move", "undo"), fc.nat(), fc.nat()), {
    maxLength: 10,
    size: "max",
  });

  always(
    [any.plan, rules, steps],
    (first, companyRules, edits) => {
      const setting = { companyRules, today: TODAY };
      const history = [];
      let survey = surveyPlan(first, setting);
      for (const [name, a, b] of edits) {
        const plan =
          name === "undo" ? (history.pop() ?? survey.plan) : lapseMarks(survey.plan, EDITS[name](survey, a, b));
        if (name !== "undo") history.push(survey.plan);
        survey = surveyPlan(plan, setting, survey);
        expect(listed(survey)).toEqual(listed(surveyPlan(plan, setting)));
      }
    },
    60,
  );
});
