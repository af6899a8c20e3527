import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { joined } from "@/src/i18n/wordCargo";
import { wordError } from "@/src/i18n/wordError";
import { useApp } from "./useApp";

const TITLES = {
  settings: "tab.Settings",
  entitlement: "pro.title",
  rules: "company.title",
  checklists: "checklist.title",
  vessel: "tab.Plan",
};

/** The most pressing failed save or read, as `{ text, action }`, or null. A vessel that will not open has its own screen. */
export function useStorageTrouble() {
  const { t } = useTranslation();
  const { saveQueue, documents, fleet } = useApp();
  const saveError = useStore(saveQueue.store, (state) => state.error);
  const troubled = useSyncExternalStore(
    (notify) => {
      const stops = documents.map(({ store }) => store.subscribe(notify));
      return () => stops.forEach((stop) => stop());
    },
    () =>
      documents.find(
        (document) => document.store.getState().lost || (document !== fleet && document.store.getState().problem),
      ),
  );

  if (saveError)
    return {
      text: t("error.notSaved", { detail: saveError.message }),
      action: { label: t("common.retry"), onPress: saveQueue.flush },
    };
  if (!troubled) return null;
  const { problem } = troubled.store.getState();
  return {
    text: joined(t(TITLES[troubled.name]), problem ? wordError(t, problem) : t("error.lostCopy")),
    action: problem
      ? { label: t("common.retry"), onPress: troubled.load }
      : { label: t("common.close"), onPress: () => troubled.store.setState({ lost: false }) },
  };
}
