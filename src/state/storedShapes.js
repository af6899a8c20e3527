// Tests that a stored document is whole. One that throws counts as damaged too.

const isText = (value) => typeof value === "string";
const areLists = (...values) => values.every(Array.isArray);

export function isPlan({ vessel, containers, entries, blocked, marks, sggAnswers }) {
  const keys = new Set(containers.map((container) => container.key));
  const isEntry = (entry) =>
    keys.has(entry.containerKey) && isText(entry.unNo) && areLists(entry.subRisks, entry.provisions10B);
  return (
    isText(vessel.id) &&
    vessel.bays.length > 0 &&
    areLists(vessel.pairs, vessel.holds, vessel.structures, blocked, marks) &&
    Boolean(sggAnswers) &&
    entries.every(isEntry)
  );
}

export const isFleet = ({ vessels }) => vessels.every((vessel) => isText(vessel.id));
export const isSettings = (settings) => "language" in settings && isText(settings.theme);
export const isEntitlement = ({ pro }) => typeof pro === "boolean";
export const areCompanyRules = (rules) => rules.every((rule) => rule.scope && [1, 2, 3, 4].includes(rule.minLevel));
export const areChecklists = (checklists) =>
  checklists.every(({ items }) => items.every((item) => areLists(item.photoUris)));
