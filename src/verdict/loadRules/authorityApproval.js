// Code 105 leaves the stowage to the competent authority.
export const authorityApproval = {
  id: "approval",
  source: "176.84",
  check: ({ substances }) =>
    substances
      .filter((own) => own.provisions.some(({ kind }) => kind === "approval"))
      .map((own) => ({ kind: "approval", doubt: "approval", own })),
};
