import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { containerOf } from "@/src/cargo/plan";
import { containersOnTop, safeSlots } from "@/src/verdict/safeSlots";
import { usePlacing } from "./usePlacing";
import { useSurvey } from "./usePlan";

export function useSafeSlots(containerKey) {
  const navigation = useNavigation();
  const survey = useSurvey();
  const place = usePlacing();
  const container = containerOf(survey.plan, containerKey);
  return {
    ...useMemo(() => safeSlots(survey, container), [survey, container]),
    vessel: survey.plan.vessel,
    container,
    onTop: containersOnTop(survey.plan, container),
    moveTo(slot) {
      navigation.popTo("Bay", { bay: slot.bay, focus: [containerKey] });
      place(container, slot);
    },
  };
}
