import { parse } from "csv-parse/sync";
import { known } from "./known";

const COLUMNS = ["unNo", "name", "class", "subRisks", "pg", "stowCat", "segCodes", "symbols"];
const LABEL_MISPRINTS = { "8.6.1": "8, 6.1", "6.1.": "6.1", None: "", Empty: "" };

const list = (cell) =>
  cell
    .split(/,| and /)
    .map((token) => token.trim())
    .filter(Boolean);
const withoutLetter = (label) => label.replace(/^(1\.\d)[A-HJKLNS]$/, "$1");

/** The 2026 data lacks this row; its facts are the 2024 edition's. */
function restoreUn3132(records) {
  const first = records.findIndex((record) => record.id === "UN3132");
  if (first < 0 || records.some((record) => record.id === "UN3132" && record.packing_group === "II")) return records;
  const restored = { packing_group: "II", labels: "4.3, 4.1", stowage_10a: "E", stowage_10b: "13, 85, 148" };
  return records.toSpliced(first + 1, 0, { ...records[first], ...restored });
}

function cleanRow(record, { divisions, categories, codes }) {
  const { id, packing_group: pg } = record;
  if (!/^(UN|NA)\d{4}$/.test(id)) throw new Error(`Unknown token "${id}" in the number column`);
  // A combustible liquid has no row of its own in the segregation table: class 3 is the cautious one.
  const hazardClass = record.class === "Comb liq" ? "3" : record.class;
  const division = known(withoutLetter(hazardClass), ["", ...divisions], id);

  const labels = list(record.labels)
    .flatMap((label) => list(LABEL_MISPRINTS[label] ?? label))
    .map(withoutLetter);
  if (list(record.special_provisions).includes("53")) labels.push("1");
  const subRisks = [...new Set(labels)].filter((label) => known(label, ["1", ...divisions], id) !== division);

  const segCodes = list(record.stowage_10b).map((code) => known(code.replace(/[.*]$/, ""), codes, id));
  // 68 here looks like a misprint for the 58 of its sister rows, so both apply.
  if (id === "UN2429" && segCodes.includes("68")) segCodes.push("58");

  return [
    id.replace("UN", ""),
    record.name.replace(/\s+/g, " ").trim(),
    hazardClass,
    subRisks.join(" "),
    known(pg, ["", "I", "II", "III"], id),
    known(record.stowage_10a, ["", ...categories], id),
    [...new Set(segCodes)].join(" "),
    [...record.symbols.replace(/[, ]/g, "")].map((symbol) => known(symbol, [..."+ADGIW"], id)).join(""),
  ];
}

export function buildUnRows(csv, vocabulary) {
  const records = restoreUn3132(parse(csv, { columns: true }));
  return { columns: COLUMNS, rows: records.map((record) => cleanRow(record, vocabulary)) };
}
