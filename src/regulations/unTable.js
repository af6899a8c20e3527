import table from "./tables/unRows.json";

const words = (text) => (text ? text.split(" ") : []);

export const UN_ROWS = table.rows.map(([unNo, name, hazardClass, subRisks, pg, stowCat, segCodes, symbols]) => ({
  unNo,
  name,
  class: hazardClass,
  subRisks: words(subRisks),
  pg: pg || null,
  stowCat: stowCat || null,
  segCodes: words(segCodes),
  symbols,
}));

const BY_NUMBER = new Map();
for (const row of UN_ROWS) BY_NUMBER.set(row.unNo, [...(BY_NUMBER.get(row.unNo) ?? []), row]);

/** A number's rows. A domestic row counts only where there is no other. */
export function rowsOf(unNo) {
  const rows = BY_NUMBER.get(unNo) ?? [];
  const international = rows.filter((row) => !row.symbols.includes("D"));
  return international.length ? international : rows;
}

/** Names a row by its content, so that a row changed by a later edition has to be picked again. */
export const rowKey = (row) => [row.name, row.class, row.pg, row.segCodes].join("|");

/** True where one number covers many substances, or the table cannot say. */
export function isGeneric(unNo) {
  const rows = rowsOf(unNo);
  return rows.length === 0 || rows.some((row) => row.symbols.includes("G") || row.name.includes("n.o.s"));
}

/** "un 1203" is 1203 and "336" is 0336. An NA number keeps its prefix. Null if the text is no number. */
export function parseUnNo(text) {
  const match = /^(?:UN(?:NO|NUMBER)?|(NA))?0*(\d{1,4})$/.exec(
    text
      .normalize("NFKC")
      .toUpperCase()
      .replace(/[\s.:#-]/g, ""),
  );
  return match && (match[1] ?? "") + match[2].padStart(4, "0");
}

/** Rows for a typed number, or those whose name holds every typed word, shortest name first. */
export function searchRows(text, most = 12) {
  const unNo = parseUnNo(text);
  if (unNo) return rowsOf(unNo);
  const wanted = text
    .toLowerCase()
    .replaceAll("sulph", "sulf")
    .split(/[\s,]+/)
    .filter(Boolean);
  if (wanted.join("").length < 3) return [];
  const matches = UN_ROWS.filter((row) => {
    const name = row.name.toLowerCase().replaceAll("sulph", "sulf");
    return wanted.every((word) => name.includes(word)) && rowsOf(row.unNo).includes(row);
  });
  return matches.sort((a, b) => a.name.length - b.name.length).slice(0, most);
}
