import segregation from "./tables/segregation.json";
import unRows from "./tables/unRows.json";

export const EDITION = { rules: segregation.edition, table: unRows.edition };
