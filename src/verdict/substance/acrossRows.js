import { distinct } from "@/src/lib/collections";

/** What all rows share is a fact. What only some have is a doubt until the officer picks the row. */
export function acrossRows(rows, read) {
  return distinct(rows.flatMap(read)).map((value) => ({
    value,
    doubt: rows.every((row) => read(row).includes(value)) ? null : "row",
  }));
}
