import { useState } from "react";
import { newEntry } from "@/src/cargo/entry";
import { parseUnNo, rowsOf } from "@/src/regulations/unTable";
import { quickCompare } from "@/src/verdict/quickCompare";

function useSide(initial = "") {
  const [{ text, ...fields }, setSide] = useState({ text: initial, packingGroup: null, sgg: null });
  const unNo = parseUnNo(text);
  const known = rowsOf(unNo).length > 0;
  // An unknown number counts only once it is whole, so that typing does not flash "class unknown".
  const entry = unNo && (known || /\d{4}/.test(text)) ? newEntry({ unNo, ...fields }) : null;
  return { text, entry, known, set: (changes) => setSide((side) => ({ ...side, ...changes })) };
}

export function useCompare([first, second] = []) {
  const sides = [useSide(first), useSide(second)];
  return { sides, result: sides.every(({ entry }) => entry) ? quickCompare(sides[0].entry, sides[1].entry) : null };
}
