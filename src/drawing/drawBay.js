import { isPlaced } from "@/src/cargo/container";
import { looksByContainer } from "@/src/verdict/groupFindings";
import { lookOfShade } from "@/src/verdict/shading";
import { isFortyBay, sizeOfBay } from "@/src/vessel/slot";
import { diamondText, eachCell, isAftHalf } from "./bayCells";
import { cellShapes } from "./cellShapes";

/** A bay as one path for each layer, since thousands of separate shapes take a second to mount, and its diamonds' labels. */
export function drawBay({ survey, shades, selected }, frame, cellWidth, cellHeight) {
  const shapes = cellShapes(cellWidth, cellHeight);
  const looks = looksByContainer(survey);
  const paths = {};
  const labels = [];
  let corner, x, y;
  const add = (layer, shape) => (paths[layer] = (paths[layer] ?? "") + corner + shapes[shape]);

  function drawEmpty(slot) {
    if (selected?.sizeFt !== sizeOfBay(frame.bay)) return add("empty", "box");
    const look = lookOfShade(shades[slot]);
    add(look, "box");
    add(`${look}Mark`, look);
    if (look === "red") add("redBorder", "border");
  }

  function drawGeneral(container) {
    add("general", "box");
    if (isAftHalf(container, frame.bay)) add("generalMark", "aftHalf");
    else if (container.reefer) add("generalMark", "reefer");
    else if (isFortyBay(frame.bay) && container.sizeFt === 20) add("generalMark", "twenty");
  }

  function drawDangerous(container) {
    // With a container in hand, colour speaks only of where it may go.
    const look = (isPlaced(container) && !selected && looks.get(container.key)) || "plain";
    add(isPlaced(container) ? "dangerous" : "reserved", "box");
    if (isAftHalf(container, frame.bay)) add("dangerousMark", "aftHalf");
    add(`${look}Diamond`, "diamond");
    if (look === "red") add("violating", "ring");
    labels.push({
      key: container.key,
      x: x + cellWidth / 2,
      y: y + cellHeight / 2,
      look,
      text: diamondText(survey, container) || "LQ",
    });
  }

  for (const { block, left, top } of frame.levels) {
    eachCell(survey, block, selected?.key, (column, height, occupant, slot) => {
      x = (left + column) * cellWidth;
      y = (top + block.tiers.length - 1 - height) * cellHeight;
      corner = `M${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
      if (!occupant) return drawEmpty(slot);
      if (occupant.blocked) {
        add("empty", "box");
        add("generalMark", "aftHalf");
      } else if (occupant.isDg) drawDangerous(occupant);
      else drawGeneral(occupant);
      if (occupant === selected) add("selected", "ring");
    });
  }
  return { paths, labels };
}
