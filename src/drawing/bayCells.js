import { cellOf } from "@/src/cargo/container";
import { occupancyOf } from "@/src/cargo/occupancy";
import { distinct } from "@/src/lib/collections";
import { slotIndex } from "@/src/vessel/ship";
import { isFortyBay } from "@/src/vessel/slot";

/** Of the two halves of a 40' cell, the one to show. The container in hand gives way, since it blocks nothing. */
function shownOf(fore, aft, selectedKey) {
  if (!fore || !aft) return fore ?? aft;
  return fore.key === selectedKey || (aft.isDg && !fore.isDg) ? aft : fore;
}

/** Calls `visit(column, height, occupant, slotNumber)` for every cell of a block. */
export function eachCell({ plan, ship }, block, selectedKey, visit) {
  const { cells } = occupancyOf(plan);
  const { bay, rows, tiers, firstSlot } = block;
  const half = isFortyBay(bay) ? 1 : 0;
  for (let column = 0; column < rows.length; column++) {
    const fore = slotIndex(ship, bay - half, rows[column], tiers[0]);
    const aft = slotIndex(ship, bay + half, rows[column], tiers[0]);
    const stack = firstSlot + column * tiers.length;
    for (let height = 0; height < tiers.length; height++) {
      visit(column, height, shownOf(cells[fore + height], cells[aft + height], selectedKey), stack + height);
    }
  }
}

export const isAftHalf = (container, bay) => !isFortyBay(bay) && cellOf(container).bay === bay - 1;

/** What a DG container's diamond says: its first class, with "+" if it has more. Empty if nothing in it counts. */
export function diamondText({ unitsByKey }, container) {
  const substances = unitsByKey.get(container.key)?.load.substances ?? [];
  const [first = "", ...more] = distinct(substances.map(({ hazards }) => hazards[0]?.division ?? "?")).sort();
  return more.length ? `${first}+` : first;
}
