import { cellOf } from "@/src/cargo/container";
import { oncePer } from "@/src/lib/collections";
import { looksByContainer } from "@/src/verdict/groupFindings";
import { lookOfShade } from "@/src/verdict/shading";
import { blocksOfBay } from "@/src/vessel/ship";
import { sizeOfBay } from "@/src/vessel/slot";
import { eachCell } from "./bayCells";

export const SLOT_LOOKS = ["green", "amber", "company", "red"];

const noRoom = () => ({ green: 0, amber: 0, company: 0, red: 0 });

const emptySlots = oncePer((survey) => {
  const byBlock = [];
  return (block) => {
    if (!byBlock[block.index]) {
      const empty = (byBlock[block.index] = []);
      let stackStart = 0;
      eachCell(survey, block, null, (column, height, occupant, slot) => {
        if (height === 0) stackStart = empty.length;
        // A gap under cargo is no room: it is mostly the curve of the hull.
        if (occupant) empty.length = stackStart;
        else empty.push(slot);
      });
    }
    return byBlock[block.index];
  };
});

/** How many empty slots of each look, with nothing above them, these blocks have for the container in hand. */
export function roomIn({ survey, shades, selected }, blocks) {
  const room = noRoom();
  for (const block of blocks) {
    if (sizeOfBay(block.bay) === selected.sizeFt)
      for (const slot of emptySlots(survey)(block)) room[lookOfShade(shades[slot])]++;
  }
  return room;
}

export const bestLook = (room) => SLOT_LOOKS.find((look) => room[look] > 0) ?? null;

/** For each section from the bow: its blocks, also by level, and its containers by kind and look. */
export const sectionTotals = oncePer((survey) => {
  const { ship, plan } = survey;
  const looks = looksByContainer(survey);
  const byBay = [];
  const totals = ship.sections.map((section) => {
    const blocks = ship.blocks.filter(({ bay }) => bay >= section.bays[0] && bay <= section.bays.at(-1) + 1);
    const level = (onDeck) => blocks.filter((block) => block.onDeck === onDeck);
    const total = {
      ...section,
      blocks,
      deck: level(true),
      hold: level(false),
      containers: 0,
      dangerous: 0,
      flagged: noRoom(),
    };
    for (const { bay } of blocks) byBay[bay] = total;
    return total;
  });
  for (const container of plan.containers) {
    const cell = cellOf(container);
    const total = cell && byBay[cell.bay];
    if (!total) continue;
    total.containers++;
    if (container.isDg) total.dangerous++;
    if (container.isDg && looks.has(container.key)) total.flagged[looks.get(container.key)]++;
  }
  return totals;
});

/** A section's room for the container in hand, or else its flagged containers. */
export const sectionCounts = (scene, section) => (scene.selected ? roomIn(scene, section.blocks) : section.flagged);

const flaggedBlocks = oncePer((survey) => {
  const looks = looksByContainer(survey);
  const flagged = survey.ship.blocks.map(() => []);
  for (const { container, block } of survey.units)
    if (container.isDg) flagged[block.index].push(looks.get(container.key));
  return flagged;
});

/** With a container in hand, the best that some blocks offer it. Otherwise the worst finding in them. */
function lookOfBlocks(scene, blocks) {
  if (scene.selected) return bestLook(roomIn(scene, blocks));
  return (
    SLOT_LOOKS.findLast((look) => blocks.some(({ index }) => flaggedBlocks(scene.survey)[index].includes(look))) ?? null
  );
}

export const stackLook = (scene, bay, level) =>
  lookOfBlocks(scene, sectionTotals(scene.survey).find((section) => section.bay === bay)[level]);

/** The bays to offer, each with its look: all of them, or those that take the container in hand. */
export const bayLooks = oncePer((scene) =>
  scene.survey.ship.bays
    .filter((bay) => !scene.selected || sizeOfBay(bay) === scene.selected.sizeFt)
    .map((bay) => ({ bay, look: lookOfBlocks(scene, blocksOfBay(scene.survey.ship, bay)) })),
);
