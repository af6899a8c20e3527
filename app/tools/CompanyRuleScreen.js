import { useTranslation } from "react-i18next";
import { readRuleForm, toRuleForm } from "@/src/cargo/companyRuleForm";
import { Button, Choice, Field, IconButton, Screen, Text, Toggle } from "@/src/components/ui";
import { useCompanyRules } from "@/src/hooks/useCompanyRules";
import { useForm } from "@/src/hooks/useForm";
import { wordNeed } from "@/src/i18n/wordDistance";
import { LEVELS } from "@/src/verdict/distance/needs";

export function CompanyRuleScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { rules, save, remove } = useCompanyRules();
  const stored = rules.find((rule) => rule.id === id);
  const { draft, field, submit, leave } = useForm(() => toRuleForm(stored), readRuleForm);
  const discard = () => {
    leave();
    remove(stored);
  };
  return (
    <Screen
      overline={t("tab.Tools")}
      title={t(stored ? "rule.company" : "company.add")}
      actions={stored && <IconButton icon="trash-outline" label={t("common.delete")} onPress={discard} />}
      footer={
        <Button
          kind="primary"
          label={t("common.save")}
          onPress={() => submit(({ rule }) => save({ ...rule, id }))}
          testID="save"
        />
      }
    >
      <Field code label={t("company.scope")} hint={t("invalid.scope")} {...field("scope")} testID="rule-scope" />
      <Field
        code
        label={t("company.against")}
        hint={t("company.againstHint")}
        {...field("against")}
        testID="rule-against"
      />
      <Choice grow kind="mono" label={t("company.level")} options={LEVELS} {...field("minLevel")} />
      <Text kind="strong">{wordNeed(t, draft.minLevel)}</Text>
      <Field label={t("common.note")} {...field("note")} />
      <Toggle label={t("company.enabled")} {...field("enabled")} />
    </Screen>
  );
}
