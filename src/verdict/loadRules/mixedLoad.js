import { oncePer } from "@/src/lib/collections";
import { unknownNeighbour } from "../pairRules/unknownNeighbour";
import { isSameSubstance, requirementsBetween } from "../requirements";

// Missing data is already a finding of its own.
const partsThem = ({ need, values, ruleId }) =>
  !values?.crossed && need !== "twoRowsOnDeck" && ruleId !== unknownNeighbour.id;

// Goods that need any segregation may not share a container.
export const mixedLoad = {
  id: "mixedLoad",
  source: "176.83(d)",
  check: oncePer(({ substances }) =>
    substances.flatMap((own, at) =>
      substances
        .slice(at + 1)
        .filter((other) => !isSameSubstance(own, other))
        .flatMap((other) => requirementsBetween(own, other).filter(partsThem))
        .map((basis) => ({ kind: "mixedLoad", doubt: basis.doubt, own, other: basis.other, basis })),
    ),
  ),
};
