// Distances rest on bulkheads and covers, which a bay plan file does not give.
export const guessedLayout = {
  id: "layout",
  source: "176.83(f)",
  check: ({ substances, reefer }, { ship }) =>
    (substances.length > 0 || reefer) && !ship.vessel.confirmed ? [{ kind: "layout", doubt: "layout" }] : [],
};
