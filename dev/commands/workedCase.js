import { inSlot, newContainer } from "@/src/cargo/container";
import { newEntry } from "@/src/cargo/entry";
import { newPlan } from "@/src/cargo/plan";
import { DIVISIONS } from "@/src/regulations/classes";
import { parseUnNo } from "@/src/regulations/unTable";
import { shadeShip } from "@/src/verdict/shadeShip";
import { COMPANY_FAILS, colourOfShade } from "@/src/verdict/shading";
import { stowageOf } from "@/src/verdict/stowage";
import { hasSlot, shipOf, slotIndex } from "@/src/vessel/ship";
import { coveredBays, parseSlot, sizeOfBay } from "@/src/vessel/slot";
import { newVessel } from "@/src/vessel/vessel";

const toLevel = ({ rows, tiers }) => ({
  lastRow: Math.max(...rows),
  centreRow: rows.includes(0),
  lowTier: Math.min(...tiers),
  highTier: Math.max(...tiers),
});

function toVessel(ship) {
  const holds = ship.holds.map(({ holdNo, bays, hatchless, partlyTight }) => ({
    holdNo,
    bays,
    covers: hatchless ? "none" : partlyTight ? "partly" : "tight",
  }));
  const inHold = (bay) => holds.some((hold) => hold.bays.includes(bay));
  return newVessel({
    bays: ship.bays.map((bay) => ({ bay, deck: toLevel(ship.deck), hold: inHold(bay) ? toLevel(ship.hold) : null })),
    pairs: ship.pairs,
    holds,
    structures: (ship.structures ?? []).map((part) => ({
      ...part,
      afterBay: part.afterBay && coveredBays(part.afterBay).at(-1),
    })),
    confirmed: ship.confirmed !== false,
  });
}

function toDoc({ validTo, holds }) {
  const toHold = ([holdNo, classes]) => ({
    holdNo: Number(holdNo),
    permittedClasses: classes === "all" ? DIVISIONS : classes,
  });
  return { validTo, holds: Object.entries(holds).map(toHold) };
}

function slotOn(vessel, text) {
  const slot = parseSlot(text);
  if (!slot || !hasSlot(shipOf(vessel), slot)) throw new Error(`The ship has no slot "${text}".`);
  return slot;
}

export const withDefaults = (defaults, given) => ({ ...defaults, ...given, ship: { ...defaults.ship, ...given.ship } });

/** A worked case in the app's own shapes. The container to place is the plan's last. */
export function toStowage({ ship, doc, today, companyRules = [], containers = [], move = {} }) {
  const plan = { ...newPlan(toVessel(ship)), doc: doc ? toDoc(doc) : null };
  [...containers, move].forEach(({ at, enclosure = "closed", reefer = false, ghost = false, items = [] }, index) => {
    const slot = at ? slotOn(plan.vessel, at) : null;
    const container = inSlot(newContainer(`c${index}`), slot);
    plan.containers.push({
      ...container,
      sizeFt: sizeOfBay(slot?.bay),
      type: enclosure,
      reefer,
      isDg: ghost || items.length > 0,
    });
    for (const { unNo, ...item } of items) {
      plan.entries.push(newEntry({ ...item, unNo: parseUnNo(unNo ?? "") ?? unNo ?? "", containerKey: container.key }));
    }
  });
  return stowageOf(plan, { today, companyRules: companyRules.map((rule) => ({ enabled: true, note: "", ...rule })) });
}

/** The answer for each slot that a case names, read from the shading that the plan screens draw. */
export function answerCase(workedCase) {
  const stowage = toStowage(workedCase);
  const shades = shadeShip(stowage, stowage.plan.containers.at(-1));
  const answer = (text) => {
    const { bay, row, tier } = slotOn(stowage.plan.vessel, text);
    const shade = shades[slotIndex(stowage.ship, bay, row, tier)];
    return colourOfShade(shade) + (shade & COMPANY_FAILS ? "+company" : "");
  };
  return Object.fromEntries(Object.keys(workedCase.expect).map((text) => [text, answer(text)]));
}
