/**
 * A reader for one file's positions: BBBRRTT, BBRRTT, BBBRRTTT or BBRRTTT. It gives null for anything else.
 * Seven digits can be either the first or the last. They are the last only where the file shows tier 100 in that very
 * stack, which the usual rule would read as tier 00.
 */
export function createPositionReader(positions) {
  const highStacks = new Set();
  for (const position of positions) {
    if (position.endsWith("100") && position.length === 7) highStacks.add(position.slice(0, 5));
  }

  function read(position) {
    const number = Number(position);
    if (!/^\d{5,8}$/.test(position)) return null;
    const tiers =
      position.length === 8 ||
      (highStacks.size > 0 && position.length === 7 && highStacks.has(position.slice(0, 5)) && number % 100 <= 20)
        ? 1000
        : 100;
    const tier = number % tiers;
    const stack = (number - tier) / tiers;
    const row = stack % 100;
    return { bay: (stack - row) / 100, row, tier };
  }
  return { read, guessedHighTiers: highStacks.size > 0 };
}
