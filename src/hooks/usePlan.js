import { useMemo } from "react";
import { useStore } from "zustand";
import { containerOf } from "@/src/cargo/plan";
import { useApp, useSaved, useSession } from "./useApp";

export const useFleetState = (select) => useStore(useApp().fleet.store, select);

/** The active vessel's plan, or null. */
export const usePlan = () => useFleetState((state) => state.plan);

/** The active plan with its findings, or null. */
export function useSurvey() {
  const { verdicts } = useApp();
  const plan = usePlan();
  const companyRules = useSaved("companyRules");
  const today = useSession((state) => state.today);
  return plan && verdicts.surveyOf(plan, companyRules, today);
}

/** All that a plan drawing shows: the survey, the container in hand, and the ship's shading for it. */
export function useScene() {
  const { verdicts } = useApp();
  const survey = useSurvey();
  const selected = containerOf(
    survey.plan,
    useSession((state) => state.selectedKey),
  );
  return useMemo(
    () => ({ survey, selected, shades: selected && verdicts.shadesOf(survey, selected) }),
    [verdicts, survey, selected],
  );
}

export const useSelect = () => useApp().session.select;

/** `edit(change, message)` changes the plan. A message is shown with Undo beside it. */
export function useEdit() {
  const { fleet, session } = useApp();
  return (change, message) => {
    fleet.edit(change);
    if (message) session.toast(message, fleet.undo);
  };
}

export function useUndo() {
  return { undo: useApp().fleet.undo, canUndo: useFleetState((state) => state.history.length > 0) };
}
