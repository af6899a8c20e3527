export const DIVISIONS = "1.1 1.2 1.3 1.4 1.5 1.6 2.1 2.2 2.3 3 4.1 4.2 4.3 5.1 5.2 6.1 6.2 7 8 9".split(" ");
export const PACKING_GROUPS = ["I", "II", "III"];

export const isExplosive = (division) => division[0] === "1";

/** "Class 1,4 g" is 1.4G and "3.0" is 3. Text that is no class is kept, so that the verdict can name it. */
export function tidyClass(text) {
  return (text ?? "")
    .toUpperCase()
    .replace(/CLASS|[\s()]/g, "")
    .replace(",", ".")
    .replace(/^0?(\d)(\.0?)?$/, "$1");
}

/** Null unless the text is a whole class: a bare "1" or "2" is not. */
export function splitClass(text) {
  const [, division, letter] = /^(1\.\d)([A-HJKLNS])$/.exec(text) ?? [null, text, null];
  return DIVISIONS.includes(division) ? { division, letter } : null;
}

export const isBareClass = (text) => /^[12456]$/.test(text);

export function tidyPackingGroup(text = "") {
  const group = text.toUpperCase().replace(/PG|\s/g, "");
  return PACKING_GROUPS.includes(group) ? group : (PACKING_GROUPS[Number(group) - 1] ?? null);
}
