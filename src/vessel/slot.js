export const FIRST_DECK_TIER = 50;

// Well past any ship afloat. Rows stop at 30 so that a bay's stacks fit the bits of one integer.
export const SHIP_LIMITS = { bay: 149, row: 30, holdTier: 40, deckTier: 120 };

export const isOnDeck = (tier) => tier >= FIRST_DECK_TIER;
export const isFortyBay = (bay) => bay % 2 === 0;
export const sizeOfBay = (bay) => (isFortyBay(bay) ? 40 : 20);

/** The 20' bays that a container in this bay covers. */
export const coveredBays = (bay) => (isFortyBay(bay) ? [bay - 1, bay + 1] : [bay]);

export const twoDigits = (number) => String(number).padStart(2, "0");
export const formatSlot = ({ bay, row, tier }) => `${twoDigits(bay)}-${twoDigits(row)}-${twoDigits(tier)}`;
export const sameSlot = (a, b) => a?.bay === b?.bay && a?.row === b?.row && a?.tier === b?.tier;

export function withinShipLimits({ bay, row, tier }) {
  const highest = isOnDeck(tier) ? SHIP_LIMITS.deckTier : SHIP_LIMITS.holdTier;
  return bay >= 1 && bay <= SHIP_LIMITS.bay && row <= SHIP_LIMITS.row && tier >= 1 && tier <= highest;
}

/** Reads 140186, 0140186, 01401100, "14-01-86" or "14 1 86". Null if the text is no slot. */
export function parseSlot(text) {
  const typed = text.normalize("NFKC").trim();
  const match =
    /^(\d{1,3})[\s.,/-]+(\d{1,2})[\s.,/-]+(\d{1,3})$/.exec(typed) ??
    /^(\d{1,3})(\d\d)(\d\d)$/.exec(typed) ??
    /^(\d{3})(\d\d)(\d{3})$/.exec(typed);
  return match && { bay: Number(match[1]), row: Number(match[2]), tier: Number(match[3]) };
}
