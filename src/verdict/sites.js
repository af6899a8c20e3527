import { oncePer } from "@/src/lib/collections";

/**
 * A site is all that the rules about a slot alone can see of it. A ship has a few dozen, however many slots it has.
 * Gives, for each block, the site of its `inner` rows and of its two `outer` rows.
 */
export const sitesOf = oncePer((ship) => {
  const sites = new Map();
  const siteOf = (block, outermost) => {
    const site = {
      onDeck: block.onDeck,
      outermost,
      holdNos: block.holds.filter((hold) => !block.onDeck || hold.covers === "none").map((hold) => hold.holdNo),
      toAccommodation: Math.min(block.toAccommodation, 2),
      toCasing: Math.min(block.toCasing, 1),
    };
    const key = JSON.stringify(site);
    if (!sites.has(key)) sites.set(key, { ...site, index: sites.size });
    return sites.get(key);
  };
  return ship.blocks.map((block) => ({ inner: siteOf(block, false), outer: siteOf(block, true) }));
});

export function siteAt(ship, block, row) {
  const { inner, outer } = sitesOf(ship)[block.index];
  return row === block.rows[0] || row === block.rows.at(-1) ? outer : inner;
}
