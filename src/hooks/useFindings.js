import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { reconcile } from "@/src/cargo/reconcile";
import { toggled } from "@/src/lib/collections";
import { groupFindings, inListOrder } from "@/src/verdict/groupFindings";
import { useSelect, useSurvey } from "./usePlan";

const SHOWN_AT_FIRST = 3;

/** The findings of one look as list rows: each group's heading, its first few findings, and a row that shows the rest. */
export function useFindings(initialLook) {
  const survey = useSurvey();
  const navigation = useNavigation();
  const select = useSelect();
  const [look, setLook] = useState(initialLook);
  const [expanded, setExpanded] = useState([]);
  const { groups, counts } = groupFindings(survey);

  const rows = useMemo(
    () =>
      groups
        .filter((group) => group.look === look)
        .flatMap((group) => {
          const whole = look === "red" || expanded.includes(group.id) || group.findings.length <= SHOWN_AT_FIRST + 1;
          const shown = inListOrder(group.findings).slice(0, whole ? undefined : SHOWN_AT_FIRST);
          return [
            { id: group.id, type: "group", group },
            ...shown.map((finding) => ({ id: finding.id, type: "finding", finding })),
            ...(whole ? [] : [{ id: `${group.id}|more`, type: "more", group }]),
          ];
        }),
    [groups, look, expanded],
  );

  return {
    look,
    setLook,
    counts,
    rows,
    unchecked: reconcile(survey.plan).unchecked.length,
    unmarkedQuantities: look === "red" && counts.red > 0 && survey.plan.lastImport?.marksLq === false,
    expand: (group) => setExpanded(toggled(expanded, group.id)),
    show({ units }) {
      select(null);
      navigation.navigate("Bay", { bay: units[0].slot.bay, focus: units.map((unit) => unit.container.key) });
    },
  };
}
