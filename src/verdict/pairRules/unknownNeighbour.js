// What is not known of an entry could ask for distance: any level for its class, "separated from" for the rest.
export const unknownNeighbour = {
  id: "unknownNeighbour",
  source: "176.83(a)(3), (m)",
  oneWay: true,
  asks({ missing, unknownClass }, other, ask) {
    for (let at = 0; at < missing.length; at++) ask(2, missing[at]);
    if (unknownClass) ask(4, unknownClass);
  },
};
