// Explosives anywhere, and gases and flammable liquids under deck, keep a space from the accommodation and the casing.
export const sourcesOfHeat = {
  id: "heat",
  source: "176.138(b), 176.205, 176.305",
  concerns: ({ hazards, traits }) =>
    traits.explosives.length > 0 || hazards.some(({ division }) => "23".includes(division[0])),
  check({ traits }, { site }) {
    const near = site.toAccommodation < 1 || site.toCasing < 1;
    return near && (traits.explosives.length > 0 || !site.onDeck) ? [{ kind: "heat", doubt: "heat" }] : [];
  },
};
