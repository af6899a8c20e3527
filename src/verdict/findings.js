import { groupBy } from "@/src/lib/collections";
import { unitReasons } from "./judgeSlot";
import { withMarks } from "./marks";
import { pairReasons } from "./pairReasons";
import { stowageOf } from "./stowage";

function ownFindings(stowage, unit) {
  const reasons = withMarks(unitReasons(stowage, unit), [unit.container.key], stowage.marks);
  return [...groupBy(reasons, (reason) => reason.doubt ?? reason.ruleId + "!")].map(([cause, ofCause]) => ({
    id: `${unit.container.key}|${cause}`,
    units: [unit],
    reasons: ofCause,
    company: [],
  }));
}

/** A pair is told from its DG side, and otherwise in key order, so that it reads the same however it came about. */
function comesFirst(a, b) {
  const [dangerous, otherDangerous] = [a.load.substances.length > 0, b.load.substances.length > 0];
  return dangerous === otherDangerous ? a.container.key < b.container.key : dangerous;
}

function pairFinding({ companyRules, marks }, a, b) {
  const pair = pairReasons(companyRules, a, b, true);
  if (!pair) return null;
  const keys = [a.container.key, b.container.key];
  return {
    id: `${keys[0]}|${keys[1]}`,
    units: [a, b],
    reasons: withMarks(pair.reasons, keys, marks),
    company: pair.company,
  };
}

/** Adds the `fresh` units to the `settled` ones one at a time, checking each against those near it. */
function findingsOnAdding(stowage, settled, fresh) {
  const findings = [];
  const dangerous = stowage.ship.blocks.map(() => []);
  const reefers = stowage.ship.blocks.map(() => []);
  const wholeShip = [];
  const settle = (unit) => {
    const { reachesWholeShip, substances } = unit.load;
    (reachesWholeShip ? wholeShip : (substances.length ? dangerous : reefers)[unit.block.index]).push(unit);
  };
  settled.forEach(settle);

  for (const unit of fresh) {
    const { load, surroundings } = unit;
    if (!load.reserved) findings.push(...ownFindings(stowage, unit));
    const check = (other) => {
      if (load.reserved && other.load.reserved) return;
      const finding = comesFirst(unit, other) ? pairFinding(stowage, unit, other) : pairFinding(stowage, other, unit);
      if (finding) findings.push(finding);
    };
    const checkIn = (blocks, byBlock) => blocks.forEach((block) => byBlock[block.index].forEach(check));
    if (load.substances.length === 0) checkIn(surroundings.adjoining, dangerous);
    else checkIn(load.reachesWholeShip ? surroundings.all : surroundings.near, dangerous);
    if (load.reeferBits) checkIn(surroundings.adjoining, reefers);
    wholeShip.forEach(check);
    settle(unit);
  }
  return findings;
}

const SETTING = ["catalogue", "doc", "today"];

function remarked(finding, marks) {
  const stale = finding.reasons.some((reason) => reason.checked !== marks.get(reason.markId));
  return stale
    ? { ...finding, reasons: finding.reasons.map((reason) => ({ ...reason, checked: marks.get(reason.markId) })) }
    : finding;
}

/**
 * A plan's stowage with all its findings: one for each pair, and one for each container and cause.
 * Given the `previous` survey, only the units that changed are checked again.
 */
export function surveyPlan(plan, setting, previous = null) {
  const stowage = stowageOf(plan, setting, previous);
  if (!previous || SETTING.some((part) => previous[part] !== stowage[part])) {
    return { ...stowage, findings: findingsOnAdding(stowage, [], stowage.units) };
  }
  const isIn = (survey) => (unit) => survey.unitsByKey.get(unit.container.key) === unit;
  const units = groupBy(stowage.units, isIn(previous));
  const stands = isIn(stowage);
  let kept = previous.findings.filter((finding) => finding.units.every(stands));
  if (previous.marks !== stowage.marks) kept = kept.map((finding) => remarked(finding, stowage.marks));
  return {
    ...stowage,
    findings: kept.concat(findingsOnAdding(stowage, units.get(true) ?? [], units.get(false) ?? [])),
  };
}
