import { useTranslation } from "react-i18next";
import { Button, EmptyState, IconButton, Inline, ListRow, Screen, Stack, Text } from "@/src/components/ui";
import { useCompanyRules } from "@/src/hooks/useCompanyRules";
import { joined, wordCompanyRule } from "@/src/i18n/wordCargo";
import { wordNeed } from "@/src/i18n/wordDistance";

export function CompanyRulesScreen({ navigation }) {
  const { t } = useTranslation();
  const { rules, save } = useCompanyRules();
  const open = (id) => navigation.navigate("CompanyRule", { id });
  return (
    <Screen
      overline={t("tab.Tools")}
      title={t("company.title")}
      footer={<Button kind="primary" icon="add" label={t("company.add")} onPress={() => open()} testID="add-rule" />}
    >
      {rules.length === 0 ? (
        <EmptyState icon="business-outline" text={t("company.intro")} />
      ) : (
        <Text kind="small">{t("company.intro")}</Text>
      )}
      {rules.map((rule) => (
        <Inline key={rule.id} gap="none">
          <IconButton
            role="checkbox"
            aria-checked={rule.enabled}
            icon={rule.enabled ? "checkbox" : "square-outline"}
            label={joined(t("company.enabled"), wordCompanyRule(t, rule))}
            onPress={() => save({ ...rule, enabled: !rule.enabled })}
          />
          <Stack grow>
            <ListRow
              title={wordCompanyRule(t, rule)}
              subtitle={joined(wordNeed(t, rule.minLevel), rule.note)}
              onPress={() => open(rule.id)}
              testID="rule-row"
            />
          </Stack>
        </Inline>
      ))}
    </Screen>
  );
}
