import { useTranslation } from "react-i18next";
import { upsert } from "@/src/lib/collections";
import { newId } from "@/src/lib/newId";
import { useApp, useSaved } from "./useApp";

export function useCompanyRules() {
  const { t } = useTranslation();
  const { companyRules, session } = useApp();
  const save = (rule) => companyRules.set(upsert(companyRules.get(), { ...rule, id: rule.id ?? newId() }));
  return {
    rules: useSaved("companyRules"),
    save,
    remove(rule) {
      companyRules.set(companyRules.get().filter(({ id }) => id !== rule.id));
      session.toast(t("common.deleted"), () => save(rule));
    },
  };
}
