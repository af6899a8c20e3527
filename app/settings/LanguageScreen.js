import { useTranslation } from "react-i18next";
import { ListRow, Screen, Stack, Text } from "@/src/components/ui";
import { useSettings } from "@/src/hooks/useSettings";
import { LANGUAGES } from "@/src/i18n/languages";

export function LanguageScreen() {
  const { t } = useTranslation();
  const { language, setLanguage } = useSettings();
  return (
    <Screen overline={t("tab.Settings")} title={t("settings.language")}>
      <Text kind="small">{t("settings.translations")}</Text>
      <Stack gap="xs" role="radiogroup">
        {[null, ...Object.keys(LANGUAGES)].map((tag) => (
          <ListRow
            key={tag}
            role="radio"
            aria-checked={tag === language}
            title={LANGUAGES[tag]?.name ?? t("settings.theme.system")}
            endIcon={tag === language ? "radio-button-on" : "radio-button-off"}
            onPress={() => setLanguage(tag)}
          />
        ))}
      </Stack>
    </Screen>
  );
}
