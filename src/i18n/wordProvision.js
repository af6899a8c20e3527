import { PROVISIONS } from "@/src/regulations/provisions";
import { wordClass, wordUnNo } from "./wordCargo";
import { wordNeed } from "./wordDistance";

function wordTargets(t, { classes, sgg, unNos }) {
  const parts = [
    classes.length > 0 && wordClass(t, classes.join(", ")),
    ...sgg.map((group) => t(`group.${group}`)),
    ...unNos.map(wordUnNo),
  ];
  return parts.filter(Boolean).join(", ");
}

const wordApart = (t, need, targets) => targets && t("provision.apart", { need: wordNeed(t, need), targets });

const RULE_WORDS = {
  apart: (t, rule) => {
    const spared = [
      ...(rule.exceptUnNos ?? []).map(wordUnNo),
      ...(rule.exceptGroups ?? []).map((letter) => `1.x${letter}`),
    ].join(", ");
    return [wordApart(t, rule.need, wordTargets(t, rule.from)), spared && t("provision.except", { spared })];
  },
  asClass: (t, rule) => t("provision.asClass", { class: rule.class }),
  category: (t, rule) => t("provision.category", { category: rule.category }),
  livingQuarters: (t) => t("provision.livingQuarters"),
};

/** A column 10B code in the app's own words, put together from what the code does. */
export function wordProvision(t, code) {
  const { rules, condition, percent, ordinaryCargo, note } = PROVISIONS.get(code);
  return [
    condition && t(`provision.if.${condition}`, { percent }),
    ...rules.flatMap((rule) => RULE_WORDS[rule.kind]?.(t, rule)),
    ordinaryCargo && wordApart(t, ordinaryCargo.level, t(`provision.cargo.${ordinaryCargo.name}`)),
    note && t(`provision.note.${note}`),
  ]
    .filter(Boolean)
    .join(" ");
}

export const wordCode = (t, code) => `${t("provision.code", { code })} ${wordProvision(t, code)}`;
