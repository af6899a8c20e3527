import { isExplosive } from "@/src/regulations/classes";
import { firstDoubt, surest } from "../doubts";

function hazardMatch(hazard, { exceptGroups, need }) {
  const match = { class: hazard.division, doubt: hazard.doubt };
  // Code 18 spares 1.4S, so a missing letter matters to it only in division 1.4.
  const mayBeSpared =
    exceptGroups && isExplosive(hazard.division) && (need !== "otherShip" || hazard.division === "1.4");
  if (!mayBeSpared || hazard.subsidiary) return [match];
  if (!hazard.letter) return [{ ...match, doubt: "class" }];
  return exceptGroups.includes(hazard.letter) ? [] : [match];
}

function matches(provision, { classes, sgg, unNos }, other) {
  const found = [];
  for (const hazard of other.targets)
    if (classes.includes(hazard.division)) found.push(...hazardMatch(hazard, provision));
  for (const group of other.groups) if (sgg.includes(group.name)) found.push({ group: group.name, doubt: group.doubt });
  if (unNos.includes(other.namedAs)) found.push({ unNo: other.namedAs, doubt: null });
  return found;
}

function targetOf(provision, other) {
  if (provision.exceptUnNos?.includes(other.namedAs)) return null;
  if (provision.explosivesOnly && other.explosives.length === 0) return null;
  const named = surest(matches(provision, provision.from, other));
  if (named) return named;
  const [perhaps] = matches(provision, provision.perhapsFrom, other);
  if (perhaps) return { ...perhaps, doubt: firstDoubt(perhaps.doubt, "wording") };
  return provision.need === "otherShip" && other.unknownClass ? { class: "1", doubt: other.unknownClass } : null;
}

// A column 10B code that names a class, a segregation group or a substance.
export const provisionCodes = {
  id: "provision",
  source: "176.84",
  oneWay: true,
  asks(own, other) {
    const asked = [];
    for (const provision of own.apart) {
      const target = targetOf(provision, other);
      if (target)
        asked.push({
          need: provision.need,
          doubt: firstDoubt(provision.doubt, target.doubt),
          code: provision.code,
          target,
        });
    }
    return asked;
  },
};
