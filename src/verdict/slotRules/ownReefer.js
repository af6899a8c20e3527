import { runningReefer } from "../pairRules/runningReefer";

// Under deck, a running reefer shares the hold with its own cargo.
export const ownReefer = {
  id: runningReefer.id,
  source: runningReefer.source,
  concerns: (substance, { reefer }) => reefer && substance.reeferNeeds.includes("otherHoldUnderDeck"),
  check: (substance, { site }) => (site.onDeck ? [] : [{ kind: "ownReefer", doubt: "reefer" }]),
};
