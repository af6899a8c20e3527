import { hasHazard } from "../substance/hazards";

// A running reefer is a possible source of ignition.
export const runningReefer = {
  id: "reefer",
  source: "176.76(d), (i), 176.138",
  needs(substance) {
    const gas = hasHazard(substance, "2.1");
    const liquid = hasHazard(substance, "3");
    const explosive = substance.traits.explosives.length > 0;
    return [
      (gas || (liquid && !substance.packingGroupThree)) && "notTouchingOnDeck",
      explosive && "threeRowsOnDeck",
      (gas || liquid || explosive) && "otherHoldUnderDeck",
    ].filter(Boolean);
  },
};
