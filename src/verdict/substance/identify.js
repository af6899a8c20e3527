import { newEntry } from "@/src/cargo/entry";
import { rowsFor } from "@/src/cargo/tableRows";
import { distinct } from "@/src/lib/collections";
import { CATEGORIES } from "@/src/regulations/categories";
import { isExplosive } from "@/src/regulations/classes";
import { NAMED_NUMBERS } from "@/src/regulations/provisions";
import { ACIDS, SEGREGATION_GROUPS, tidyGroup } from "@/src/regulations/segregationGroups";
import { FIREWORKS, familyOf } from "@/src/regulations/segregationTable";
import { firstDoubt } from "../doubts";
import { ACID_CODES, codesOf } from "./codes";
import { hazardsOf } from "./hazards";

const NEVER_LIMITED = ["2.3", "6.2", "7"];

function cannotBeLimited({ division, letter, subsidiary }) {
  const explosive = isExplosive(division) && !subsidiary && !(division === "1.4" && letter === "S");
  return explosive || NEVER_LIMITED.includes(division);
}

/** The rows of the 17×17 table that apply, and the hazards as another entry's codes see them. */
function segregationClasses(hazards, provisions, rows) {
  const asClass = provisions.filter((provision) => provision.kind === "asClass");
  // Only the table can replace a row, and only its own class: a code entered by hand must not loosen anything.
  const replacing = asClass.some(({ replaces, code }) => replaces && rows.every((row) => row.segCodes.includes(code)));
  const replaced = (hazard) => replacing && !hazard.subsidiary && rows.some((row) => row.class === hazard.division);
  const stricterRow = (hazard) => ({ ...hazard, division: "1.3", doubt: firstDoubt(hazard.doubt, "wording") });
  return {
    tableClasses: [
      ...hazards.filter((hazard) => !replaced(hazard)),
      ...hazards.filter((hazard) => hazard.division === "1.6").map(stricterRow),
      ...asClass.map(({ class: division, doubt }) => ({ division, letter: null, doubt, subsidiary: false })),
    ],
    targets: hazards.map((hazard) =>
      replaced(hazard) ? { ...hazard, doubt: firstDoubt(hazard.doubt, "aerosol") } : hazard,
    ),
  };
}

function groupsOf(entry, rows) {
  const given = distinct((entry.sgg ?? []).map(tidyGroup)).sort();
  const answered = given.filter((group) => SEGREGATION_GROUPS.includes(group));
  const likelyAcid = rows.some((row) => ACID_CODES.every((code) => row.segCodes.includes(code)));
  const groups = answered.map((name) => ({ name, doubt: null }));
  if (likelyAcid && !answered.includes(ACIDS)) groups.push({ name: ACIDS, doubt: "likelyAcid" });
  return { answered, groups, likelyAcid, blank: entry.sgg === null || answered.length < given.length };
}

/**
 * What an entry is, as the rules see it. `traits` is all that decides what it asks of other goods,
 * so substances with equal traits share one answer.
 */
export function identify(entry, { inTank = false } = {}) {
  const rows = rowsFor(entry);
  const { hazards, unreadable, classUnknown, label } = hazardsOf(entry, rows);
  const sgg = groupsOf(entry, rows);
  const { codes, unknownCodes, provisions } = codesOf(entry, rows, sgg.answered.includes(ACIDS));

  const markedSmall = entry.lq || entry.eq;
  const wronglyMarked = markedSmall && (inTank || hazards.some(cannotBeLimited));
  const enteredCategory = entry.stowCat?.trim().toUpperCase() || null;
  const categoryMissing = enteredCategory
    ? !CATEGORIES.has(enteredCategory)
    : !rows.length || rows.some((row) => !row.stowCat);
  const packingGroups = entry.packingGroup ? [entry.packingGroup] : rows.map((row) => row.pg);

  return {
    unNo: entry.unNo,
    label,
    rows,
    hazards,
    codes,
    provisions,
    unknownCodes,
    unreadable,
    ghost: false,
    exempt: markedSmall && !wronglyMarked,
    wronglyMarked,
    sggBlank: sgg.blank,
    likelyAcid: sgg.likelyAcid,
    categoryMissing,
    enteredCategory: CATEGORIES.has(enteredCategory) ? enteredCategory : null,
    packingGroupThree: packingGroups.length > 0 && packingGroups.every((group) => group === "III"),
    identity: entry.unNo ? [entry.unNo, label, sgg.blank, sgg.answered].join("|") : null,
    family: familyOf(entry.unNo),
    traits: {
      ...segregationClasses(hazards, provisions, rows),
      explosives: hazards.filter((hazard) => isExplosive(hazard.division) && !hazard.subsidiary),
      fireworks: FIREWORKS.includes(entry.unNo),
      groups: sgg.groups,
      namedAs: NAMED_NUMBERS.has(entry.unNo) ? entry.unNo : null,
      apart: provisions.filter((provision) => provision.kind === "apart"),
      unknownClass: classUnknown ? "class" : null,
      missing: [categoryMissing && "category", sgg.blank && "sgg", unknownCodes.length > 0 && "code"].filter(Boolean),
    },
  };
}

const nothing = identify(newEntry({ sgg: [], stowCat: "A" }));

/** What a DG container with no entry may hold: anything. */
export const GHOST = { ...nothing, ghost: true, traits: { ...nothing.traits, unknownClass: "ghost" } };
