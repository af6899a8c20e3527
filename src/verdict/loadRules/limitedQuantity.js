// Tanks, 2.3, 6.2, 7 and explosives other than 1.4S are never limited or excepted quantities.
export const limitedQuantity = {
  id: "quantity",
  source: "176.80(b), 173.4a",
  check: ({ substances }) =>
    substances.filter((own) => own.wronglyMarked).map((own) => ({ kind: "quantity", doubt: "quantity", own })),
};
