import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { distinct } from "@/src/lib/collections";
import { isCheckable, markChecked, takeBackMarks } from "@/src/verdict/marks";
import { DETAIL_DOUBTS } from "@/src/verdict/questions";
import { useApp, useSession } from "./useApp";
import { useEdit } from "./usePlan";

const SCREENS = {
  layout: ["vessel.confirm", "Vessel"],
  docExpired: ["settle.doc", "Doc"],
  sgg: ["settle.sgg", "Sgg"],
  reserved: ["settle.place", "Tabs", { screen: "DgList", params: { filter: "unplaced" } }],
};

// For doubts that are settled on a container's page: which of a pair is the one.
const AT_FAULT = {
  type: (load) => load.type === "unknown",
  ghost: (load) => load.substances.some((substance) => substance.ghost),
  quantity: (load) => load.substances.some((substance) => substance.wronglyMarked),
  code: (load) => load.substances.some((substance) => substance.unknownCodes.length > 0),
};

/** `settle(reasons, container)` gives the `{ label, onPress }` that settles reasons with one doubt, or null. */
export function useSettle() {
  const { t } = useTranslation();
  const { session } = useApp();
  const navigation = useNavigation();
  const edit = useEdit();
  const open = (label, screen, params) => ({
    label: t(label),
    onPress: () => navigation.navigate(screen, params, { pop: true }),
  });

  return (reasons, container) => {
    const [{ doubt, checked, units }] = reasons;
    if (checked)
      return {
        label: t("mark.takeBack"),
        onPress: () => edit((plan) => takeBackMarks(plan, reasons), t("common.saved")),
      };
    if (reasons.some(isCheckable)) {
      return {
        label: t(doubt === "noDoc" ? "mark.paperDoc" : "mark.title"),
        onPress: () => session.store.setState({ marking: reasons }),
      };
    }
    if (SCREENS[doubt]) return open(...SCREENS[doubt]);
    if (DETAIL_DOUBTS.includes(doubt)) {
      return open("settle.details", "Substances", {
        doubt,
        unNos: distinct(reasons.flatMap(({ own, other }) => [own?.unNo, other?.unNo])),
      });
    }
    if (!AT_FAULT[doubt]) return null;
    return open("settle.container", "Container", {
      containerKey: (units?.find(({ load }) => AT_FAULT[doubt](load))?.container ?? container).key,
    });
  };
}

/** The doubts that the officer is about to mark checked. */
export function useMarking() {
  const { t } = useTranslation();
  const { session, now } = useApp();
  const edit = useEdit();
  const reasons = useSession((state) => state.marking);
  const close = () => session.store.setState({ marking: null });
  function mark(note) {
    close();
    edit((plan) => markChecked(plan, reasons, { note: note.trim(), at: now() }), t("mark.done"));
  }
  return { reasons, close, mark };
}
