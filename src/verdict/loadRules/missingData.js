function gapsIn(own) {
  if (own.ghost) return [{ kind: "ghost", doubt: "ghost" }];
  const classKind = own.unreadable.length ? "unreadableClass" : "noClass";
  return [
    own.traits.unknownClass && { kind: classKind, doubt: "class", text: own.unreadable.join(", ") },
    own.categoryMissing && { kind: own.rows.length ? "noCategory" : "notInTable", doubt: "category" },
    own.sggBlank && { kind: "noSgg", doubt: "sgg" },
    own.unknownCodes.length > 0 && { kind: "unknownCode", doubt: "code", text: own.unknownCodes.join(", ") },
  ].filter(Boolean);
}

// Missing data never gives a green.
export const missingData = {
  id: "missingData",
  source: "172.101, 176.83(m)",
  check: ({ substances }) => substances.flatMap((own) => gapsIn(own).map((gap) => ({ ...gap, own }))),
};
