const DECLARATION =
  "DANGEROUS GOODS DECLARATION 2027-01-07\nSTWU 100371 4\nUN 1203 GASOLINE, CLASS 3, PG II\nNET 1830 KG";

/** Reads the same text from any photo. `text()` may give another, or "fail". */
export function createRecognizer(text = () => null) {
  return async () => {
    if (text() === "fail") throw new Error("The stand-in recogniser was set to fail.");
    return { text: text() ?? DECLARATION };
  };
}
