import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

/** Seeded, so that a made-up plan is the same on every run. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed).jump();
  const between = (from, to) => unsafeUniformIntDistribution(from, to, generator);
  const shuffled = (items) =>
    items
      .map((item) => [between(0, 1e9), item])
      .sort((a, b) => a[0] - b[0])
      .map(([, item]) => item);
  return {
    between,
    shuffled,
    chance: (percent) => between(1, 100) <= percent,
    pick: (items) => items[between(0, items.length - 1)],
  };
}
