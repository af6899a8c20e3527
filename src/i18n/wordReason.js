import { distanceBetween } from "@/src/verdict/pairReasons";
import { formatSlot } from "@/src/vessel/slot";
import { joined, wordCompanyRule, wordGoods, wordNumber, wordTime, wordUnNo } from "./wordCargo";
import { wordNeed, wordShortfall } from "./wordDistance";
import { wordCode } from "./wordProvision";

const BASIS_WORDS = {
  table: (t, { values: { classes, crossed } }) => {
    const [a, b] = [...classes].sort();
    return t(crossed ? "basis.crossed" : "basis.table", { a, b });
  },
  provision: (t, { holder, values }) => joined(wordUnNo(holder.unNo), wordCode(t, values.code)),
  explosives: (t, { values: { groups } }) => t("basis.groups", { a: groups[0], b: groups[1] }),
  unknownNeighbour: (t, { holder }) => t("basis.unknown", { goods: wordGoods(t, holder) }),
  reefer: (t, { holder }) => t("basis.reefer", { goods: wordGoods(t, holder) }),
  company: (t, { rule, regulatoryLevel }) =>
    joined(
      wordCompanyRule(t, rule),
      rule.note,
      t("basis.regulation", { need: regulatoryLevel ? wordNeed(t, regulatoryLevel) : t("compare.noLevel") }),
    ),
};

/** Why two substances ask this of each other. */
const wordBasis = (t, requirement) => BASIS_WORDS[requirement.ruleId](t, requirement);

function wordSource(t, { ruleId, source }) {
  return joined(t(`rule.${ruleId}`), source?.replace(/\b17\d\./, "49 CFR $&"));
}

export const wordMark = (t, mark) => joined(t("mark.checkedAt", { time: wordTime(mark.at) }), mark.note);

/** An X or missing data borrows a level's distance but is not that level, so it goes by its own name. */
function wordAsked(t, { ruleId, need, values, doubt }) {
  if (values?.crossed) return t("doubt.x.title");
  return ruleId === "unknownNeighbour" ? t(`doubt.${doubt}.title`) : wordNeed(t, need);
}

function wordPair(t, reason) {
  const [, neighbour] = reason.units;
  const goods = reason.other ? wordGoods(t, reason.other) : t("container.reefer");
  const opening = t("reason.pair", { need: wordAsked(t, reason), goods, slot: formatSlot(neighbour.slot) });
  return {
    text: `${opening} ${wordShortfall(t, reason.ways, distanceBetween(...reason.units))}`,
    detail: wordBasis(t, reason),
    neighbour: wordNumber(t, neighbour.container),
  };
}

function wordOwn(t, { kind, own, other, basis, code, holdNo, class: hazardClass, category, date, text }) {
  const goods = { goods: own && wordGoods(t, own), other: other && wordGoods(t, other) };
  return {
    text: t(`own.${kind}`, { ...goods, hold: holdNo, class: hazardClass, category, date, text }),
    detail: basis ? joined(wordNeed(t, basis.need), wordBasis(t, basis)) : code && wordCode(t, code),
  };
}

/** A reason, or a requirement with no slot yet, as `{ source, text, detail, neighbour, doubt, mark }`. */
export function wordReason(t, reason) {
  const { units, kind, doubt, checked } = reason;
  return {
    ...(units
      ? wordPair(t, reason)
      : kind
        ? wordOwn(t, reason)
        : { text: wordAsked(t, reason), detail: wordBasis(t, reason) }),
    source: wordSource(t, reason),
    doubt: doubt && t(`doubt.${doubt}.fix`),
    mark: checked && wordMark(t, checked),
  };
}

/** The heading of a group of findings. */
export const wordCause = (t, { look, cause }) =>
  t(look === "red" || look === "company" ? `rule.${cause}` : `doubt.${cause}.title`);
