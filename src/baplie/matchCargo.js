import { cellOf } from "@/src/cargo/container";
import { isRealNumber } from "@/src/cargo/containerNumber";
import { declaredClass } from "@/src/cargo/tableRows";
import { groupBy } from "@/src/lib/collections";
import { formatSlot, sameSlot } from "@/src/vessel/slot";

/** A placeholder is no identity, but the same placeholder in the same cell is the same container. */
function identityOf(container) {
  if (isRealNumber(container.id)) return container.id;
  const cell = cellOf(container);
  return cell ? `${container.id}@${formatSlot(cell)}` : container;
}

/** Our container for each of the file's that we already have. */
export function matchContainers(plan, file) {
  const ours = groupBy(plan.containers, identityOf);
  const matches = new Map();
  for (const theirs of file.containers) {
    const candidates = ours.get(identityOf(theirs));
    if (!candidates?.length) continue;
    const unmoved = candidates.findIndex((candidate) => sameSlot(cellOf(candidate), cellOf(theirs)));
    matches.set(theirs, candidates.splice(Math.max(0, unmoved), 1)[0]);
  }
  return matches;
}

const sameGoods = (typed, item) =>
  !typed.declared && typed.unNo === item.unNo && declaredClass(typed).startsWith(item.class);

/**
 * One container's entries after an import. An item that the file declares as before stays our entry, with every answer.
 * One that was typed by hand hands on its SGG. `unmatched` lists our entries that the file lacks.
 */
export function matchEntries(ours, theirs, containerKey) {
  const unmatched = [...ours];
  const take = (matches) => {
    const at = unmatched.findIndex(matches);
    return at < 0 ? null : unmatched.splice(at, 1)[0];
  };
  const entries = theirs.map((item) => {
    const unchanged = take((entry) => entry.declared === item.declared);
    if (unchanged) return unchanged;
    const typed = take((entry) => sameGoods(entry, item));
    return {
      ...item,
      containerKey,
      ...(typed && { sgg: typed.sgg, lq: typed.lq || item.lq, eq: typed.eq, stowCat: typed.stowCat }),
    };
  });
  return { entries, unmatched };
}
