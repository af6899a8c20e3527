import table from "./tables/categories.json";

/** For `deck` and `hold`: "allowed", "closed-unit-only" or "prohibited". */
export const CATEGORIES = new Map(Object.entries(table.categories));
