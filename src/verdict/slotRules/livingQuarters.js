const HARMFUL = ["2.3", "5.2", "6.1", "8"];

// "Clear of living quarters" has no distance in the text, so the bay beside them is a doubt.
export const livingQuarters = {
  id: "livingQuarters",
  source: "176.84, 176.600, 176.800",
  concerns: ({ hazards, provisions }) =>
    provisions.some(({ kind }) => kind === "livingQuarters") ||
    hazards.some(({ division }) => HARMFUL.includes(division)),
  check: (substance, { site }) =>
    site.toAccommodation < 1 ? [{ kind: "livingQuarters", doubt: "livingQuarters" }] : [],
};
