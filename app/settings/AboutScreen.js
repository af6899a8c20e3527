import { useTranslation } from "react-i18next";
import { Card, Inline, Screen, Stack, Text } from "@/src/components/ui";
import { LookBadge } from "@/src/components/verdict/LookBadge";
import { SLOT_LOOKS } from "@/src/drawing/bayTotals";
import { EDITION } from "@/src/regulations/edition";

const NOT_CHECKED = [
  "international",
  "radioactive",
  "lifesaving",
  "ordinaryCargo",
  "limitedExplosives",
  "coverGaps",
  "other",
];

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen overline={t("tab.Settings")} title={t("about.title")}>
      <Card>
        {SLOT_LOOKS.map((look) => (
          <Stack key={look} gap="xs">
            <Inline>
              <LookBadge look={look} />
            </Inline>
            <Text>{t(`about.means.${look}`)}</Text>
          </Stack>
        ))}
      </Card>
      <Card gap="sm">
        <Text kind="strong">{t("about.edition", EDITION)}</Text>
        <Text>{t("about.basis")}</Text>
        <Text>{t("about.readings")}</Text>
        <Text>{t("about.noAllowance")}</Text>
      </Card>
      <Card gap="sm" title={t("about.notChecked")}>
        {NOT_CHECKED.map((item) => (
          <Text key={item}>{t(`about.unchecked.${item}`)}</Text>
        ))}
      </Card>
    </Screen>
  );
}
