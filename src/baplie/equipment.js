const LENGTHS = { 1: 20, 2: 20, 3: 40, 4: 40, 5: 40, 9: 40, L: 40 };

const kindsBy = (spellings) =>
  new Map(Object.entries(spellings).flatMap(([kind, codes]) => codes.split(" ").map((code) => [code, kind])));

const ISO_KINDS = kindsBy({ closed: "G V 0 1 2", reefer: "R H 3 4", tank: "T K 7", openTop: "U 5", flat: "P 6" });
const CARRIER_KINDS = kindsBy({ closed: "DV DC HC HQ", openTop: "OT", flat: "FL FR" });
const TYPES = { closed: "closed", reefer: "closed", tank: "tank", openTop: "open", flat: "open" };

/** What a size-type code says. `sizeFt` is null if it does not say, and a 45' counts as a 40'. */
export function readSizeType(text) {
  const code = text.toUpperCase().replace(/\s/g, "");
  const kind = CARRIER_KINDS.get(code.slice(2)) ?? ISO_KINDS.get(code[2]);
  return {
    code,
    sizeFt: LENGTHS[code[0]] ?? null,
    type: TYPES[kind] ?? "unknown",
    reefer: kind === "reefer",
    flat: kind === "flat",
  };
}
