import { hasHazard } from "../substance/hazards";

const DECK_HAZARDS = ["2.1", "2.2", "2.3", "3", "4.2", "4.3", "5.2"];

// In US waters these tanks go on deck. Real plans elsewhere stow them below, so it is a doubt.
export const tankUnderDeck = {
  id: "tank",
  source: "176.76(f), (g)",
  concerns: (substance, { type }) => type === "tank" && hasHazard(substance, ...DECK_HAZARDS),
  check: (substance, { site }) => (site.onDeck ? [] : [{ kind: "tank", doubt: "tank" }]),
};
