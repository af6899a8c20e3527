// A DoC is valid through its last day.
export const expiredDoc = {
  id: "doc",
  source: "SOLAS II-2/19",
  check: ({ substances }, { doc, today }) =>
    substances.length > 0 && doc && doc.validTo < today
      ? [{ kind: "docExpired", doubt: "docExpired", date: doc.validTo }]
      : [],
};
