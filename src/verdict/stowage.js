import { cellOf, isPlaced } from "@/src/cargo/container";
import { entriesOf } from "@/src/cargo/entry";
import { oncePer } from "@/src/lib/collections";
import { offCentre } from "@/src/vessel/rows";
import { blockAt, shipOf } from "@/src/vessel/ship";
import { createCatalogue } from "./catalogue";
import { surroundingsOf } from "./distance/surroundings";

const marksById = oncePer((marks) => new Map(marks.map((mark) => [mark.id, mark])));

/** A unit is a load standing in a slot. Null if the ship has no such bay or level. */
export function unitAt(ship, container, load, slot) {
  const block = blockAt(ship, slot.bay, slot.tier);
  if (!block) return null;
  return {
    container,
    load,
    slot,
    block,
    x: offCentre(slot.row, block.centreRow),
    surroundings: surroundingsOf(ship, block),
  };
}

/** What a container holds, for trying it in a slot. */
export const loadToPlace = ({ catalogue, plan }, container) =>
  catalogue.loadOf(container, entriesOf(plan, container.key));

/**
 * A plan made ready for the rules: the units that ask or receive anything, which are DG containers and running reefers.
 * A unit that has not changed since the `previous` stowage is the same object.
 */
export function stowageOf(plan, { companyRules, today }, previous = null) {
  const ship = shipOf(plan.vessel);
  const carriesOn = previous?.ship === ship && previous.companyRules === companyRules;
  const catalogue = carriesOn ? previous.catalogue : createCatalogue(companyRules);
  const sameEntries = previous?.plan.entries === plan.entries;
  const unitsByKey = new Map();

  function unitOf(container) {
    const before = carriesOn ? previous.unitsByKey.get(container.key) : null;
    const unmoved = before?.container === container;
    if (unmoved && sameEntries) return before;
    const cell = cellOf(container);
    if (!cell) return null;
    const load = catalogue.loadOf(container, entriesOf(plan, container.key), !isPlaced(container));
    if (unmoved && before.load === load) return before;
    return load.substances.length > 0 || load.reefer ? unitAt(ship, container, load, cell) : null;
  }

  for (const container of plan.containers) {
    const unit = (container.isDg || container.reefer) && unitOf(container);
    if (unit) unitsByKey.set(container.key, unit);
  }
  const units = [...unitsByKey.values()];
  return { plan, ship, companyRules, today, catalogue, units, unitsByKey, doc: plan.doc, marks: marksById(plan.marks) };
}
