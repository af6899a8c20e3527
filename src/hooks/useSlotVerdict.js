import { useEffect, useMemo, useState } from "react";
import { obstacleAt, occupancyOf } from "@/src/cargo/occupancy";
import { judgeSlot } from "@/src/verdict/judgeSlot";
import { lookOfShade, lookOfVerdict } from "@/src/verdict/shading";
import { slotIndex } from "@/src/vessel/ship";
import { useApp, useSession } from "./useApp";

const REST_MS = 250;

/** What would come of putting a container in a slot: `{ obstacle }` or `{ verdict, look }`. Empty without both. */
export function useSlotVerdict(survey, container, slot) {
  return useMemo(() => {
    if (!container || !slot) return {};
    const obstacle = obstacleAt(occupancyOf(survey.plan), container, slot);
    if (obstacle) return { obstacle };
    const verdict = judgeSlot(survey, container, slot);
    return { verdict, look: lookOfVerdict(verdict) };
  }, [survey, container, slot]);
}

/** The slot under the finger and its look, read from the shading so that it keeps up with any drag. */
export function useHoverLook({ survey, selected, shades }) {
  const slot = useSession((state) => state.hover);
  const free = slot && selected && !obstacleAt(occupancyOf(survey.plan), selected, slot);
  return { slot, look: free ? lookOfShade(shades[slotIndex(survey.ship, slot.bay, slot.row, slot.tier)]) : null };
}

/** The full verdict for the slot on which the finger rests. Nobody can read reasons at the speed of a sweep. */
export function useHoverVerdict({ survey, selected }) {
  const { store } = useApp().session;
  const [rested, setRested] = useState(null);
  useEffect(() => {
    let timer;
    const stop = store.subscribe(({ hover }, before) => {
      if (hover === before.hover) return;
      clearTimeout(timer);
      setRested(null);
      timer = setTimeout(() => setRested(hover), REST_MS);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [store]);
  return useSlotVerdict(survey, selected, rested);
}
