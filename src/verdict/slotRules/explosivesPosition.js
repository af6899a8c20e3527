import { surest } from "../doubts";

// Class 1 other than 1.4 keeps off the outermost row, and 12 m from the accommodation.
export const explosivesPosition = {
  id: "explosivesPosition",
  source: "176.170(b), 176.138(b)",
  concerns: ({ traits }) => traits.explosives.some((hazard) => hazard.division !== "1.4"),
  check({ traits }, { site }) {
    const { doubt } = surest(traits.explosives.filter((hazard) => hazard.division !== "1.4"));
    const kinds = [site.outermost && "outermostRow", site.toAccommodation < 2 && "nearAccommodation"];
    return kinds.filter(Boolean).map((kind) => ({ kind, doubt }));
  },
};
