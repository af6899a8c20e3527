// What is not known of an entry could ask for distance: any level for its class, "separated from" for the rest.
export const unknownNeighbour = {
  id: "unknownNeighbour",
  source: "176.83(a)(3), (m)",
  oneWay: true,
  asks(own) {
    const asked = own.missing.map((doubt) => ({ need: 2, doubt }));
    if (own.unknownClass) asked.push({ need: 4, doubt: own.unknownClass });
    return asked;
  },
};
