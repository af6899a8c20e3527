import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useSharedValue } from "react-native-reanimated";
import { sameSlot } from "@/src/vessel/slot";
import { useApp } from "./useApp";
import { usePlacing } from "./usePlacing";

/**
 * Carries a container from the tray or a slot. The finger's position lives in shared values, and the slot under it in
 * the session, so a drag re-renders only what shows that slot.
 */
export function useDrag(viewport) {
  const { t } = useTranslation();
  const { session, saveQueue } = useApp();
  const place = usePlacing();
  const fingerX = useSharedValue(0);
  const fingerY = useSharedValue(0);
  const gridTop = useSharedValue(0);
  const grid = useRef(null);
  const carried = useRef(null);

  const slotUnder = ({ absoluteX, absoluteY }) => {
    const origin = carried.current?.origin;
    return origin && viewport.slotAt(absoluteX - origin.x, absoluteY - origin.y);
  };

  function move(event) {
    fingerX.set(event.absoluteX);
    fingerY.set(event.absoluteY);
    const hover = slotUnder(event) ?? null;
    if (!sameSlot(hover, session.store.getState().hover)) session.store.setState({ hover });
  }

  return {
    fingerX,
    fingerY,
    gridTop,
    move,
    attachGrid: (view) => void (grid.current = view),
    isCarrying: () => carried.current !== null,
    begin(container, event) {
      const carrying = (carried.current = { container });
      grid.current.measureInWindow((x, y) => {
        carrying.origin = { x, y };
        gridTop.set(y);
      });
      saveQueue.hold(true);
      move(event);
      session.store.setState({ selectedKey: container.key, dragging: true, toast: null });
    },
    end(event, dropped) {
      if (!carried.current) return;
      const { container } = carried.current;
      const slot = dropped ? slotUnder(event) : undefined;
      carried.current = null;
      session.store.setState({ dragging: false, hover: null });
      saveQueue.hold(false);
      if (slot) place(container, slot);
      else if (slot === null) session.toast(t("invalid.missing"));
    },
  };
}
