import { tableCell } from "@/src/regulations/segregationTable";
import { firstDoubt } from "../doubts";

// Every class, subsidiary hazard and "segregation as for" class against every other.
export const segregationTable = {
  id: "table",
  source: "176.83(b)",
  asks(own, other, ask) {
    const bothExplosives = own.explosives.length > 0 && other.explosives.length > 0;
    let crossed = null;
    for (let i = 0; i < own.tableClasses.length; i++) {
      const a = own.tableClasses[i];
      for (let j = 0; j < other.tableClasses.length; j++) {
        const b = other.tableClasses[j];
        const cell = tableCell(a.division, b.division);
        const classes = [a.division, b.division];
        if (cell === "X") crossed ??= classes;
        else if (cell !== "*") {
          const betweenExplosives = bothExplosives && (a.subsidiary || b.subsidiary) && "explosiveSubsidiary";
          ask(+cell, firstDoubt(firstDoubt(a.doubt, b.doubt), betweenExplosives), { classes });
        }
      }
    }
    // Read ship-wide, X would leave no green slot, so it reaches as far as "separated from".
    if (crossed) ask(2, "x", { classes: crossed, crossed: true });
  },
};
