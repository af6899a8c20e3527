import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { planFromFile, slotsIn } from "@/src/baplie/importPlan";
import { cargoChanges, fileTotals, mismatchWarnings, namesAnotherShip } from "@/src/baplie/previewImport";
import { reimport, slotsOutside } from "@/src/baplie/reimport";
import { wordError } from "@/src/i18n/wordError";
import { newId } from "@/src/lib/newId";
import { useApp } from "./useApp";
import { useEdit } from "./usePlan";
import { usePro } from "./usePro";

/** The ways to take a file, the likeliest first. A load list has no positions, so it can only be merged. */
function modesFor(plan, file) {
  if (!plan) return ["new"];
  if (file.containers.length === 0) return ["replace"];
  if (slotsIn(file).length === 0) return ["merge"];
  return namesAnotherShip(plan, file) ? ["new", "replace", "merge"] : ["replace", "merge", "new"];
}

function previewOf(plan, file, { mode, ...options }) {
  const totals = fileTotals(file);
  try {
    if (mode === "new")
      return { totals, warnings: file.warnings, result: planFromFile(file, { ...options, id: newId() }) };
    const result = reimport(plan, file, { ...options, merge: mode === "merge" });
    const warnings = [...mismatchWarnings(plan, file), ...file.warnings];
    return { totals, warnings, result, changes: cargoChanges(plan, result), outside: slotsOutside(plan, file).length };
  } catch (refusal) {
    return { totals, warnings: [], refusal };
  }
}

/** The officer's choices for a file that has been read, and what they would give. Nothing is stored before `confirm`. */
export function useImport(file) {
  const { t } = useTranslation();
  const { fleet, session, now } = useApp();
  const navigation = useNavigation();
  const { pro } = usePro();
  const edit = useEdit();
  const [plan] = useState(fleet.store.getState().plan);
  const modes = useMemo(() => modesFor(plan, file), [plan, file]);
  const [mode, setMode] = useState(modes[0]);
  const [extend, setExtend] = useState(true);
  const preview = useMemo(
    () => previewOf(plan, file, { mode, extend, placeDg: pro, now: now() }),
    [plan, file, mode, extend, pro, now],
  );

  function confirm() {
    const { result } = preview;
    navigation.popTo("Tabs", { screen: "Plan" });
    if (mode !== "new") return edit(() => result, t("import.done"));
    fleet.add(result);
    session.toast(t("import.done"), () => fleet.remove(result.vessel.id, plan?.vessel.id));
  }

  return {
    ...preview,
    error: preview.refusal && wordError(t, preview.refusal),
    modes,
    mode,
    setMode,
    extend,
    setExtend,
    confirm,
  };
}
