import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useMemo } from "react";
import { cellOf } from "@/src/cargo/container";
import { containerOf } from "@/src/cargo/plan";
import { bayFrame } from "@/src/drawing/bayFrame";
import { leadingReason } from "@/src/verdict/groupFindings";
import { bayForSize } from "@/src/vessel/sections";
import { useScene } from "./usePlan";

/** The cells of the containers in focus, and the worst open reason between just those. */
function focusOn(survey, keys) {
  const cells = keys
    .map((key) => containerOf(survey.plan, key))
    .filter(Boolean)
    .map(cellOf)
    .filter(Boolean);
  const theirs = survey.findings.filter(
    ({ units }) => units.length === keys.length && units.every(({ container }) => keys.includes(container.key)),
  );
  const reason = leadingReason({
    reasons: theirs.flatMap(({ reasons }) => reasons),
    company: theirs.flatMap(({ company }) => company),
  });
  // A pair that has been parted has no gap left to draw.
  return cells.length === keys.length && (reason || keys.length === 1) ? { cells, reason } : null;
}

/** The detail plan's bay. With a container in hand it is the bay of that length, at or beside the one asked for. */
export function useBay({ bay: asked, focus: focusKeys }) {
  const navigation = useNavigation();
  const scene = useScene();
  const { survey, selected } = scene;
  const { ship } = survey;
  const existing = ship.bays.find((bay) => bay >= asked) ?? ship.bays.at(-1);
  const bay = selected ? bayForSize(ship, existing, selected.sizeFt) : existing;

  useEffect(() => {
    if (bay !== asked) navigation.setParams({ bay });
  }, [navigation, bay, asked]);

  return {
    scene,
    frame: useMemo(() => bayFrame(ship, bay), [ship, bay]),
    focus: useMemo(() => (focusKeys && !selected ? focusOn(survey, focusKeys) : null), [survey, focusKeys, selected]),
    showBay: useCallback((other) => navigation.setParams({ bay: other }), [navigation]),
  };
}
