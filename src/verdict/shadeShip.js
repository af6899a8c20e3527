import { COMPANY, FACT, demandsBetween, listDemands } from "./demands";
import { zonesAround } from "./distance/surroundings";
import { colourOf } from "./doubts";
import { reasonsAnywhere, reasonsAtSite } from "./ownReasons";
import { ALL_STACKS, AMBER, COMPANY_FAILS, RED, SHADE_OF_COLOUR, createCanvas, stacksWithin, toSlots } from "./shading";
import { sitesOf } from "./sites";
import { loadToPlace } from "./stowage";

function paintOwnRules(canvas, stowage, load) {
  const anywhere = SHADE_OF_COLOUR[colourOf(reasonsAnywhere(stowage, load))];
  const shades = [];
  const shadeAt = (site) =>
    (shades[site.index] ??= anywhere | SHADE_OF_COLOUR[colourOf(reasonsAtSite(stowage, load, site))]);
  const sites = sitesOf(stowage.ship);
  for (const { index, rows } of stowage.ship.blocks) {
    const starboardEdge = 1 << (rows.length - 1);
    canvas.stacks[shadeAt(sites[index].outer)][index] |= starboardEdge | 1;
    canvas.stacks[shadeAt(sites[index].inner)][index] |= (starboardEdge - 1) & ~1;
  }
}

/** "Open on top of closed" is the one rule that tells the tiers of a stack apart. */
function paintByTier(canvas, { block, byTier }, unit, sure, unsure) {
  block.tiers.forEach((tier, height) => {
    const { certain, possible } = byTier[Math.sign(tier - unit.slot.tier) + 1];
    canvas.tiers.push({ block, height, stacks: stacksWithin(block, unit.x, certain.reach), shade: sure });
    canvas.tiers.push({ block, height, stacks: stacksWithin(block, unit.x, possible.reach), shade: unsure });
  });
}

function paintAround(canvas, unit, { wholly, partly }, weight) {
  const unsure = weight === COMPANY ? COMPANY_FAILS : AMBER;
  const sure = weight === FACT ? RED : unsure;
  const sureStacks = canvas.stacks[sure];
  // Every unit in a block closes the same blocks, so the first one does it for all.
  if (wholly.length > 0 && !canvas.closed[sure].has(wholly)) {
    canvas.closed[sure].add(wholly);
    for (let at = wholly.length - 1; at >= 0; at--) sureStacks[wholly[at]] = ALL_STACKS;
  }
  const worstStacks = weight === COMPANY ? sureStacks : canvas.stacks[RED];
  const { x } = unit;
  for (let at = partly.length - 1; at >= 0; at--) {
    const zone = partly[at];
    const { index } = zone;
    if (worstStacks[index] === ALL_STACKS) continue;
    const { block, certain, possible } = zone;
    if (zone.byTier) paintByTier(canvas, zone, unit, sure, unsure);
    else {
      sureStacks[index] |= stacksWithin(block, x, certain);
      if (possible > certain) canvas.stacks[unsure][index] |= stacksWithin(block, x, possible);
    }
  }
}

/** The shade of every slot on the ship for one container, by slot number. It runs the same rules as `judgeSlot`. */
export function shadeShip(stowage, container) {
  const { ship, units, companyRules } = stowage;
  const load = loadToPlace(stowage, container);
  const canvas = createCanvas(ship);
  paintOwnRules(canvas, stowage, load);

  const itself = stowage.unitsByKey.get(container.key);
  const byLoad = [];
  for (let at = 0; at < units.length; at++) {
    const unit = units[at];
    if (unit === itself) continue;
    const demands = (byLoad[unit.load.index] ??= listDemands(demandsBetween(companyRules, load, unit.load)));
    if (demands.length === 0) continue;
    const zones = zonesAround(unit.surroundings, load.type, unit.load.type);
    for (let next = demands.length - 1; next >= 0; next--) {
      const { needIndex, weight } = demands[next];
      const around = zones.byNeed[needIndex] ?? zones.find(needIndex);
      if (around) paintAround(canvas, unit, around, weight);
    }
  }
  return toSlots(canvas, ship);
}
