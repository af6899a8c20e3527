import explosives from "./tables/explosives.json";
import table from "./tables/segregation.json";

export const TABLE_HEADINGS = table.headings;
export const FIREWORKS = explosives.fireworks;

const POSITIONS = new Map(
  table.headings.flatMap((heading, at) => heading.split("/").map((division) => [division, at])),
);

/** "1" to "4", "X" (see the entry) or "*" (see the Class 1 groups). */
export const tableCell = (a, b) => table.cells[POSITIONS.get(a)][POSITIONS.get(b)];

export const headingCell = (a, b) => tableCell(a.split("/")[0], b.split("/")[0]);

/** "-" (free), "X" (here: forbidden together) or the number of a note. */
export const explosivesCell = (a, b) => explosives.cells[explosives.groups.indexOf(a)][explosives.groups.indexOf(b)];

/** The family of 176.83(a)(4)(ii) that a number belongs to, or null. */
export const familyOf = (unNo) => table.families.find((family) => family.includes(unNo)) ?? null;
