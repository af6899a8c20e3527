/** What lies between two blocks, fore and aft. The same from either side, except for `onDeck` and `otherOnDeck`. */
export function gapBetween(block, other) {
  const ahead = block.fore.position <= other.fore.position;
  const end = (ahead ? block : other).aft;
  const start = (ahead ? other : block).fore;
  const sharedHold = block.holds.find((hold) => other.holds.includes(hold));
  return {
    spaces: Math.max(0, start.position - end.position - 1),
    bulkheads: Math.max(0, start.compartment - end.compartment),
    clearOfBulkhead: !end.bulkheadAstern && !start.bulkheadAhead,
    overlap: start.position <= end.position,
    sameHold: Boolean(sharedHold),
    partlyTight: sharedHold?.covers === "partly",
    hatchless: block.hatchless || other.hatchless,
    onDeck: block.onDeck,
    otherOnDeck: other.onDeck,
  };
}
