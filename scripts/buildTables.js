// Usage: npm run tables -- FOLDER. docs/rules.md says what the folder holds.
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { buildDistances } from "./tables/distances";
import { buildProvisions } from "./tables/provisions";
import { buildUnRows } from "./tables/unRows";

const folder = process.argv[2];
if (!folder) throw new Error("Usage: npm run tables -- FOLDER");

const read = (name) => readFileSync(join(folder, name), "utf8");
const source = (name) => JSON.parse(read(`${name}.json`));
const ANNUAL = "2024";

const segregation = source("segregation-table");
const explosives = source("class1-compatibility");
const { categories } = source("stowage-categories");
const provisions = buildProvisions(source("provisions-10b").provisions);
const digits = (numbers) => numbers.map((number) => number.replace("UN", ""));

const tables = {
  unRows: {
    source: "49 CFR 172.101",
    edition: "2026-06-01",
    ...buildUnRows(read("hazmat-table.csv"), {
      divisions: Object.keys(segregation.class_to_key),
      categories: Object.keys(categories),
      codes: Object.keys(provisions),
    }),
  },
  segregation: {
    source: "49 CFR 176.83(b)",
    edition: ANNUAL,
    headings: segregation.keys,
    cells: segregation.matrix.map((row) => row.join("")),
    families: Object.values(segregation.no_segregation_within_group.groups).map(digits),
  },
  explosives: {
    source: "49 CFR 176.144(a)",
    edition: ANNUAL,
    groups: explosives.groups,
    cells: explosives.matrix.map((row) => row.map((cell) => cell || "-").join("")),
    fireworks: digits(explosives.reading.fireworks_un_numbers),
  },
  categories: {
    source: "49 CFR 172.101(k)",
    edition: ANNUAL,
    categories: Object.fromEntries(
      Object.entries(categories).map(([name, { cargo_vessel: rule }]) => [
        name,
        { deck: rule.on_deck, hold: rule.under_deck },
      ]),
    ),
  },
  distances: { source: "49 CFR 176.83(f), (l)", edition: ANNUAL, ...buildDistances(source("container-distances")) },
  provisions: { source: "49 CFR 176.84", edition: ANNUAL, provisions },
};

for (const [name, table] of Object.entries(tables)) {
  writeFileSync(join(__dirname, "../src/regulations/tables", `${name}.json`), `${JSON.stringify(table)}\n`);
}
