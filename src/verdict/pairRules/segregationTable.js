import { tableCell } from "@/src/regulations/segregationTable";
import { firstDoubt } from "../doubts";

// Every class, subsidiary hazard and "segregation as for" class against every other.
export const segregationTable = {
  id: "table",
  source: "176.83(b)",
  asks(own, other) {
    const bothExplosives = own.explosives.length > 0 && other.explosives.length > 0;
    const asked = [];
    let crossed = null;
    for (const a of own.tableClasses) {
      for (const b of other.tableClasses) {
        const cell = tableCell(a.division, b.division);
        const classes = [a.division, b.division];
        if (cell === "X") crossed ??= classes;
        else if (cell !== "*") {
          const betweenExplosives = bothExplosives && (a.subsidiary || b.subsidiary) && "explosiveSubsidiary";
          asked.push({
            need: Number(cell),
            doubt: firstDoubt(firstDoubt(a.doubt, b.doubt), betweenExplosives),
            classes,
          });
        }
      }
    }
    // Read ship-wide, X would leave no green slot, so it reaches as far as "separated from".
    if (crossed) asked.push({ need: 2, doubt: "x", classes: crossed, crossed: true });
    return asked;
  },
};
