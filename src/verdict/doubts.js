/** Doubts that only the missing data settles, in the order that the findings list shows them. */
const DATA_DOUBTS = [
  "layout",
  "docExpired",
  "ghost",
  "reserved",
  "quantity",
  "class",
  "code",
  "category",
  "sgg",
  "row",
  "type",
];

/** Doubts that are the officer's judgement, and so can be marked checked. X is the commonest, and comes last. */
const JUDGEMENT_DOUBTS = [
  "tableClass",
  "likelyAcid",
  "deckAndHold",
  "partlyTight",
  "hatchless",
  "explosiveNote",
  "explosiveSubsidiary",
  "wording",
  "noDoc",
  "docSubsidiary",
  "approval",
  "livingQuarters",
  "heat",
  "holdCondition",
  "tank",
  "reefer",
  "condition",
  "aerosol",
  "sameSubstance",
  "x",
];

export const DOUBTS = [...DATA_DOUBTS, ...JUDGEMENT_DOUBTS];

const RANKS = new Map(DOUBTS.map((doubt, rank) => [doubt, rank]));

export const canBeChecked = (doubt) => RANKS.get(doubt) >= DATA_DOUBTS.length;

/** Of two doubts on one requirement, the one to settle first. Null is a fact. */
export function firstDoubt(a, b) {
  if (!a || !b) return a || b || null;
  return RANKS.get(a) <= RANKS.get(b) ? a : b;
}

/** Of several ways to reach one requirement, a fact if there is one. */
export const surest = (candidates) => candidates.find((candidate) => !candidate.doubt) ?? candidates[0];

/** The colour that some reasons give. A doubt never softens a red, and a checked one no longer counts. */
export function colourOf(reasons) {
  if (reasons.some((reason) => !reason.doubt)) return "red";
  return reasons.some((reason) => !reason.checked) ? "amber" : "green";
}
