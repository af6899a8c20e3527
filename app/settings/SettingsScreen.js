import { useTranslation } from "react-i18next";
import { version } from "@/package.json";
import { ProOffer } from "@/src/components/overlays/ProOffer";
import { Badge, Card, Choice, ListRow, Notice, Screen, Text } from "@/src/components/ui";
import { usePro } from "@/src/hooks/usePro";
import { useSettings } from "@/src/hooks/useSettings";
import { LANGUAGES } from "@/src/i18n/languages";

export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { theme, setTheme } = useSettings();
  const { pro } = usePro();
  return (
    <Screen tab overline={`Stowlight ${version}`} title={t("tab.Settings")}>
      <Notice tone="secondary" text={t("about.disclaimer")} />
      <ListRow
        icon="book-outline"
        title={t("about.title")}
        onPress={() => navigation.navigate("About")}
        testID="about"
      />
      <ListRow
        icon="language-outline"
        title={t("settings.language")}
        subtitle={LANGUAGES[i18n.language].name}
        onPress={() => navigation.navigate("Language")}
        testID="language"
      />
      <Choice
        grow
        label={t("settings.appearance")}
        options={["system", "day", "night"]}
        wordOf={(option) => t(`settings.theme.${option}`)}
        value={theme}
        onChange={setTheme}
      />
      <Card
        title={t("pro.title")}
        badge={pro && <Badge tone="green" label={t("pro.unlocked")} testID="pro-unlocked" />}
      >
        {!pro && <ProOffer />}
      </Card>
      <Text kind="small">{t("settings.privacy")}</Text>
    </Screen>
  );
}
