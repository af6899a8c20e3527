import { range } from "@/src/lib/collections";

/** A level's rows as seen from astern: … 04 02 00 01 03 … */
export const rowsAcross = ({ lastRow, centreRow }) => [
  ...range(2, lastRow, 2).reverse(),
  ...(centreRow ? [0] : []),
  ...range(1, lastRow, 2),
];

/** Distance to starboard of the centre line in half rows, since a level without row 00 lies half a row off one with it. */
export function offCentre(row, centreRow) {
  if (row === 0) return 0;
  const halfRows = row + (row % 2) - (centreRow ? 0 : 1);
  return row % 2 ? halfRows : -halfRows;
}

export const clearRows = (halfRowsApart) => Math.max(0, halfRowsApart / 2 - 1);

/** How far apart two centres are, in half rows, when this many clear rows lie between them. */
export const halfRowsFor = (rows) => 2 * rows + 2;
