import { isExplosive } from "@/src/regulations/classes";
import { firstDoubt, surest } from "../doubts";

function hazardMatch(hazard, { exceptGroups, need }) {
  const match = { doubt: hazard.doubt };
  // Code 18 spares 1.4S, so a missing letter matters to it only in division 1.4.
  const mayBeSpared =
    exceptGroups && isExplosive(hazard.division) && (need !== "otherShip" || hazard.division === "1.4");
  if (!mayBeSpared || hazard.subsidiary) return [match];
  if (!hazard.letter) return [{ doubt: "class" }];
  return exceptGroups.includes(hazard.letter) ? [] : [match];
}

function surestMatch(provision, { classes, sgg, unNos }, { targets, groups, namedAs }) {
  const found = [];
  if (classes.length)
    for (const hazard of targets) if (classes.includes(hazard.division)) found.push(...hazardMatch(hazard, provision));
  if (groups.length) for (const { name, doubt } of groups) if (sgg.includes(name)) found.push({ doubt });
  if (namedAs && unNos.includes(namedAs)) found.push({ doubt: null });
  return found.length ? surest(found) : null;
}

function targetOf(provision, other) {
  if (provision.exceptUnNos?.includes(other.namedAs)) return null;
  if (provision.explosivesOnly && other.explosives.length === 0) return null;
  const named = surestMatch(provision, provision.from, other);
  if (named) return named;
  const perhaps = surestMatch(provision, provision.perhapsFrom, other);
  if (perhaps) return { doubt: firstDoubt(perhaps.doubt, "wording") };
  return provision.need === "otherShip" && other.unknownClass ? { doubt: other.unknownClass } : null;
}

// A column 10B code that names a class, a segregation group or a substance.
export const provisionCodes = {
  id: "provision",
  source: "176.84",
  oneWay: true,
  asks({ apart }, other, ask) {
    for (let at = 0; at < apart.length; at++) {
      const { need, doubt, code } = apart[at];
      const target = targetOf(apart[at], other);
      if (target) ask(need, firstDoubt(doubt, target.doubt), { code });
    }
  },
};
