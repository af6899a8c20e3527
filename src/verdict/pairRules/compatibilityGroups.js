import { explosivesCell } from "@/src/regulations/segregationTable";
import { firstDoubt } from "../doubts";

// Explosives that may not share a compartment are "separated from" each other in containers.
export const compatibilityGroups = {
  id: "explosives",
  source: "176.144, 176.170(f)",
  asks(own, other, ask) {
    if (own.explosives.length === 0 || other.explosives.length === 0) return;
    for (const a of own.explosives) {
      for (const b of other.explosives) {
        const cell = a.letter && b.letter ? explosivesCell(a.letter, b.letter) : "?";
        if (!"X123?".includes(cell)) continue;
        const forbidden = cell === "X" || (cell === "1" && (own.fireworks || other.fireworks));
        const open = cell === "?" ? "class" : "explosiveNote";
        ask(2, firstDoubt(firstDoubt(a.doubt, b.doubt), !forbidden && open), {
          groups: [a.letter ?? "?", b.letter ?? "?"],
        });
      }
    }
  },
};
