import { cellOf, isPlaced } from "@/src/cargo/container";
import { diamondText, eachCell, isAftHalf } from "@/src/drawing/bayCells";
import { joined, wordBay } from "@/src/i18n/wordCargo";
import { distinct } from "@/src/lib/collections";
import { looksByContainer } from "@/src/verdict/groupFindings";
import { blockAt } from "@/src/vessel/ship";
import { coveredBays, twoDigits } from "@/src/vessel/slot";

const MARKS = { red: "!", company: "C", amber: "?" };

function describeCell(survey, occupant, bay) {
  if (!occupant) return { kind: "empty", text: "" };
  if (occupant.blocked) return { kind: "empty", text: "×" };
  if (!occupant.isDg) return { kind: "general", text: isAftHalf(occupant, bay) ? "×" : occupant.reefer ? "*" : "" };
  const look = looksByContainer(survey).get(occupant.key);
  const text = diamondText(survey, occupant) || "LQ";
  if (!isPlaced(occupant)) return { kind: "dangerous", text: `(${text})` };
  return { kind: look === "red" ? "violation" : "dangerous", text: text + (MARKS[look] ?? "") };
}

/** A grid for each deck and hold that has DG. A 40' is shown in its forward 20' bay, as stowage plans print it. */
export function bayDrawings(t, survey) {
  const { ship, plan } = survey;
  const cells = plan.containers
    .filter((container) => container.isDg)
    .map(cellOf)
    .filter(Boolean);
  const blocks = distinct(cells.map(({ bay, tier }) => blockAt(ship, coveredBays(bay)[0], tier))).filter(Boolean);
  return blocks
    .sort((a, b) => a.index - b.index)
    .map((block) => {
      const tiers = block.tiers.map((tier) => ({ label: twoDigits(tier), cells: [] }));
      eachCell(survey, block, null, (column, height, occupant) =>
        tiers[height].cells.push(describeCell(survey, occupant, block.bay)),
      );
      const pair = plan.vessel.pairs.includes(block.bay + 1) ? ` (${twoDigits(block.bay + 1)})` : "";
      const title = joined(wordBay(t, block.bay) + pair, t(block.onDeck ? "plan.onDeck" : "plan.underDeck"));
      return { type: "bay", title, rows: block.rows.map(twoDigits), tiers: tiers.reverse() };
    });
}
