import { useEffect, useRef, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { pointOfSlot, slotAtPoint } from "@/src/drawing/bayFrame";

const LARGEST_CELL = 48;
const ZOOM_STEP = 1.8;
const TALLEST_CELL_SHAPE = 1.35;

/** Keeps a drawing in view: centred if it fits, and otherwise with no gap at either end. */
const keepInView = (offset, drawn, room) =>
  drawn <= room ? (room - drawn) / 2 : Math.min(0, Math.max(room - drawn, offset));

/** Zoom and pan for a bay drawn in `room`. Zooming centres on the slot of `interest`, if there is one. */
export function useBayViewport(frame, room, interest) {
  const [zoomedTo, setZoomedTo] = useState(0);
  const left = useSharedValue(0);
  const top = useSharedValue(0);
  // Reading a shared value from JavaScript lags behind setting it, so the offset is kept here as well.
  const offset = useRef({ x: 0, y: 0 });
  const centre = useRef(null);

  const fitted = Math.min(LARGEST_CELL, room.width / frame.width, (room.height / frame.height) * TALLEST_CELL_SHAPE);
  const zoomed = zoomedTo > fitted;
  const cellWidth = zoomed ? zoomedTo : fitted;
  const cellHeight = zoomed
    ? zoomedTo
    : Math.min(LARGEST_CELL, room.height / frame.height, fitted * TALLEST_CELL_SHAPE);
  const [width, height] = [frame.width * cellWidth, frame.height * cellHeight];

  function panTo(x, y) {
    offset.current = {
      x: keepInView(x, width, room.width),
      y: keepInView(y, height, room.height),
      cellWidth,
      cellHeight,
    };
    left.set(offset.current.x);
    top.set(offset.current.y);
  }

  useEffect(() => {
    const wanted = centre.current;
    centre.current = null;
    if (wanted) panTo(room.width / 2 - wanted.x * cellWidth, room.height / 2 - wanted.y * cellHeight);
    else panTo(offset.current.x, offset.current.y);
  });

  // A gesture may still hold the last render's functions, so the scale is read from where the offset is.
  function cellsAt(x, y) {
    const shown = offset.current;
    return { x: (x - shown.x) / shown.cellWidth, y: (y - shown.y) / shown.cellHeight };
  }

  function zoomTo(size, around) {
    centre.current = around ?? cellsAt(room.width / 2, room.height / 2);
    setZoomedTo(Math.min(LARGEST_CELL, size));
  }

  return {
    cellWidth,
    cellHeight,
    width,
    height,
    left,
    top,
    zoomed,
    zoomTo,
    zoomIn:
      cellWidth < LARGEST_CELL
        ? () => zoomTo(cellWidth * ZOOM_STEP, !zoomed && interest ? pointOfSlot(frame, interest) : null)
        : null,
    zoomOut: zoomed ? () => zoomTo(cellWidth / ZOOM_STEP < fitted * 1.2 ? 0 : cellWidth / ZOOM_STEP) : null,
    panBy: (dx, dy) => panTo(offset.current.x + dx, offset.current.y + dy),
    /** The slot at a point of the room; null between the cells, and undefined outside the room. */
    slotAt(x, y) {
      if (x < 0 || y < 0 || x > room.width || y > room.height) return undefined;
      const point = cellsAt(x, y);
      return slotAtPoint(frame, point.x, point.y);
    },
  };
}
