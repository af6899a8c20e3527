import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { isPlaced } from "@/src/cargo/container";
import { containerOf } from "@/src/cargo/plan";
import { containersOnTop, safeSlots } from "@/src/verdict/safeSlots";
import { usePlacing } from "./usePlacing";
import { useSurvey } from "./usePlan";

/** Empty once the container has left the plan, as it can from its own page. */
export function useSafeSlots(containerKey) {
  const navigation = useNavigation();
  const survey = useSurvey();
  const place = usePlacing();
  const container = containerOf(survey.plan, containerKey);
  const found = useMemo(() => container && isPlaced(container) && safeSlots(survey, container), [survey, container]);
  if (!found) return {};
  return {
    ...found,
    vessel: survey.plan.vessel,
    container,
    onTop: containersOnTop(survey.plan, container),
    moveTo(slot) {
      navigation.popTo("Bay", { bay: slot.bay, focus: [containerKey] });
      place(container, slot);
    },
  };
}
