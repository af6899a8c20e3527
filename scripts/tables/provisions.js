import { known } from "./known";
import { CONCENTRATIONS, CONDITIONS, NOTES, ORDINARY_CARGO } from "./provisionWording";

const FIELDS = `kind level classes sgg un_numbers un_numbers_not_in_table review_classes review_sgg review_un_numbers
  except_classifications except_compatibility_groups except_un_numbers only_if_target_is_class_1 same_vessel_prohibited
  open_ended substance as_class mode adds_label no_segregation_from_classes category requirement min_metres
  max_kg_per_vessel container_spaces applies`.split(/\s+/);

const LOCATIONS = {
  "on-deck-only": { kind: "category", category: "C" },
  "no-other-cargo-in-hold": { kind: "holdCondition" },
  "under-deck-needs-good-ventilation": { kind: "holdCondition" },
  "under-deck-needs-mechanical-ventilation": { kind: "holdCondition" },
  "space-can-be-opened-in-emergency": { kind: "holdCondition" },
  "competent-authority-approval": { kind: "approval" },
  "on-deck-unit-must-be-steel": null,
  "on-deck-unit-must-be-leakproof": null,
  "on-deck-recommended": null,
};

const digits = (numbers = []) => numbers.map((number) => number.replace("UN", ""));
const targets = (classes = [], sgg = [], numbers) => ({ classes, sgg, unNos: digits(numbers) });

function apart(rule, need) {
  const from = targets(rule.classes, rule.sgg, [...(rule.un_numbers ?? []), ...(rule.un_numbers_not_in_table ?? [])]);
  const perhapsFrom = targets(rule.review_classes, rule.review_sgg, rule.review_un_numbers);
  if ([from, perhapsFrom].flatMap(Object.values).flat().length === 0) return null;
  return {
    kind: "apart",
    need,
    from,
    perhapsFrom,
    exceptUnNos: rule.except_un_numbers && digits(rule.except_un_numbers),
    exceptGroups: rule.except_compatibility_groups ?? rule.except_classifications?.map((name) => name.at(-1)),
    explosivesOnly: rule.only_if_target_is_class_1,
  };
}

// Code 3 gives no level. Its "do not stow with" is read as "separated from".
const segregate = (rule) => apart(rule, rule.same_vessel_prohibited ? "otherShip" : (rule.level ?? 2));

const KINDS = {
  "segregate-from-class": segregate,
  "segregate-from-group": segregate,
  "segregate-from-substance": segregate,
  "athwartships-distance": (rule) => apart(rule, "twoRowsOnDeck"),
  "segregate-as-class": (rule) => ({ kind: "asClass", class: rule.as_class, replaces: rule.mode === "replace" }),
  "category-override": (rule) => ({ kind: "category", category: rule.category }),
  "stowage-location": (rule) => LOCATIONS[known(rule.requirement, Object.keys(LOCATIONS), "a stowage location")],
  "heat-source": () => ({ kind: "holdCondition" }),
  "living-quarters": () => ({ kind: "livingQuarters" }),
  "handling-note": () => null,
  foodstuffs: () => null,
};

function convert(rule, where) {
  Object.keys(rule).forEach((field) => known(field, FIELDS, where));
  return KINDS[known(rule.kind, Object.keys(KINDS), where)](rule);
}

function buildProvision({ code, classification }) {
  const where = `code ${code}`;
  const effect = known(
    classification.condition_effect,
    [undefined, "stricter", "relaxes", "none-on-cargo-vessel"],
    where,
  );
  const binding = effect && effect !== "stricter" ? [] : classification.rules;
  const rules = binding.map((rule) => convert(rule, where)).filter(Boolean);
  const ordinary = binding.find((rule) => rule.open_ended || rule.kind === "foodstuffs");
  const worded = (texts) => texts[known(code, Object.keys(texts), "the provisions' wording")];
  return {
    rules,
    condition: effect && rules.length ? worded(CONDITIONS) : undefined,
    percent: CONCENTRATIONS[code],
    ordinaryCargo: ordinary && { level: ordinary.level, name: worded(ORDINARY_CARGO) },
    note: rules.length || ordinary ? NOTES[code] : worded(NOTES),
  };
}

export function buildProvisions(provisions) {
  const inForce = provisions.filter(({ classification }) => classification.kind !== "reserved");
  return Object.fromEntries(inForce.map((provision) => [provision.code, buildProvision(provision)]));
}
