export const METRES_PER_SPACE = 6;

/**
 * Lays the 20' bays and the structures along the ship, counting container spaces from the bow.
 * `compartment` goes up by one at each bulkhead.
 */
export function stationsOf(vessel) {
  const waiting = [...vessel.structures].sort((a, b) => a.afterBay - b.afterBay);
  const structures = [];
  const list = [];
  let position = 0;

  const layStructuresBefore = (bay) => {
    while (waiting.length && waiting[0].afterBay < bay) {
      const { kind, lengthM } = waiting.shift();
      const start = position;
      position += Math.floor(lengthM / METRES_PER_SPACE);
      structures.push({ kind, start, end: position });
    }
  };

  for (const { bay, deck, hold: holdLevel } of vessel.bays) {
    layStructuresBefore(bay);
    const hold = vessel.holds.find((candidate) => candidate.bays.includes(bay)) ?? null;
    const before = list.at(-1);
    const bulkheadAhead = !before || before.hold !== hold;
    if (before) before.bulkheadAstern = bulkheadAhead;
    list.push({
      bay,
      position: position++,
      deckLevel: deck,
      holdLevel: hold && holdLevel,
      hold,
      compartment: (before?.compartment ?? 0) + (bulkheadAhead ? 1 : 0),
      bulkheadAhead,
      bulkheadAstern: true,
    });
  }
  layStructuresBefore(Infinity);
  return { stations: new Map(list.map((station) => [station.bay, station])), structures };
}

/** Clear spaces to the nearest structure of a kind; Infinity if the ship has none. */
export function spacesToStructure(fore, aft, structures, kind) {
  const gaps = structures
    .filter((structure) => structure.kind === kind)
    .map(({ start, end }) => Math.max(0, start - aft.position - 1, fore.position - end));
  return Math.min(...gaps);
}
