import { useState } from "react";
import { useTranslation } from "react-i18next";
import { newContainer, slotOf } from "@/src/cargo/container";
import { readContainerForm, toContainerForm } from "@/src/cargo/containerForm";
import { changeEntries, declareGeneralCargo, deleteContainer, saveContainer } from "@/src/cargo/edits";
import { entriesOf } from "@/src/cargo/entry";
import { containerOf } from "@/src/cargo/plan";
import { judgeSlot } from "@/src/verdict/judgeSlot";
import { useForm } from "./useForm";
import { useEdit, useSurvey } from "./usePlan";

/** A container's page. Its own fields wait for Save, while changes to its entries apply at once. */
export function useContainerForm(containerKey) {
  const { t } = useTranslation();
  const survey = useSurvey();
  const edit = useEdit();
  const [blank] = useState(() => newContainer(containerKey));
  const stored = containerOf(survey.plan, blank.key) ?? blank;
  const form = useForm(
    () => toContainerForm(stored),
    (draft) => readContainerForm(survey.plan, stored, draft),
  );

  // The container can be moved on the plan while this page waits underneath.
  const storedFields = JSON.stringify(toContainerForm(stored));
  const [seenFields, setSeenFields] = useState(storedFields);
  if (seenFields !== storedFields) {
    setSeenFields(storedFields);
    form.reset(toContainerForm(stored));
  }

  const { container, errors } = form.result;
  const slot = !errors.slot && slotOf(container);
  return {
    ...form,
    stored,
    entries: entriesOf(survey.plan, stored.key),
    verdict: slot && (container.isDg || container.reefer) ? judgeSlot(survey, container, slot) : null,
    save: () => form.submit(() => edit((plan) => saveContainer(plan, container), t("common.saved"))),
    setLimited: (entries, lq) => edit((plan) => changeEntries(plan, entries, { lq })),
    declareGeneral: () => edit((plan) => declareGeneralCargo(plan, stored.key), t("common.saved")),
    remove() {
      form.leave();
      edit((plan) => deleteContainer(plan, stored.key), t("common.deleted"));
    },
  };
}
