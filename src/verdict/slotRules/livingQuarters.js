import { hasHazard } from "../substance/hazards";

const HARMFUL = ["2.3", "5.2", "6.1", "8"];

// "Clear of living quarters" has no distance in the text, so the bay beside them is a doubt.
export const livingQuarters = {
  id: "livingQuarters",
  source: "176.84, 176.600, 176.800",
  concerns: (substance) =>
    substance.provisions.some(({ kind }) => kind === "livingQuarters") || hasHazard(substance, ...HARMFUL),
  check: (substance, { site }) =>
    site.toAccommodation < 1 ? [{ kind: "livingQuarters", doubt: "livingQuarters" }] : [],
};
