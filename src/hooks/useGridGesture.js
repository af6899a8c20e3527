/* eslint-disable react-hooks/refs -- a gesture builder keeps its callbacks for touches, and calls none while rendering */
import { useRef } from "react";
import { Gesture } from "react-native-gesture-handler";
import { cellOf } from "@/src/cargo/container";
import { occupancyOf, occupantsAt } from "@/src/cargo/occupancy";

const DRAG_AFTER = 6;

/**
 * A tap opens a slot, and a pinch zooms. A drag lifts the container under it, except that on a zoomed bay general cargo
 * is the surface to pan by.
 */
export function useGridGesture({ scene, viewport, drag, onTap, onLift }) {
  const touch = useRef({});

  function liftableAt({ x, y }) {
    const slot = viewport.slotAt(x, y);
    const containers = slot ? occupantsAt(occupancyOf(scene.survey.plan), slot).filter(({ key }) => key) : [];
    const preferred =
      containers.find((container) => container === scene.selected) ?? containers.find(({ isDg }) => isDg);
    return preferred ?? (viewport.zoomed ? null : containers[0]);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_AFTER)
    .onBegin((event) => (touch.current.container = liftableAt(event)))
    .onStart((event) => {
      const { container } = touch.current;
      if (!container) return;
      onLift(cellOf(container).bay);
      drag.begin(container, event);
    })
    .onChange((event) => (drag.isCarrying() ? drag.move(event) : viewport.panBy(event.changeX, event.changeY)))
    .onFinalize(drag.end);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => (touch.current.cellWidth = viewport.cellWidth))
    .onUpdate(({ scale }) => viewport.zoomTo(Math.round(touch.current.cellWidth * scale)));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_AFTER)
    .maxDuration(2000)
    .onEnd(({ x, y }, tapped) => {
      const slot = tapped && viewport.slotAt(x, y);
      if (slot) onTap(slot);
    });

  return Gesture.Race(pinch, pan, tap);
}
