import { useTranslation } from "react-i18next";
import { Card, Stack, Text } from "@/src/components/ui";
import { wordWays } from "@/src/i18n/wordDistance";

/** What a level comes to on a container ship, for closed and open units. */
export function DistanceCards({ distances }) {
  const { t } = useTranslation();
  const line = (label, text) => (
    <Stack gap="none">
      <Text kind="overline">{label}</Text>
      <Text>{text}</Text>
    </Stack>
  );
  return (
    <>
      {distances.map(({ openUnits, deck, hold, vertical }) => (
        <Card key={openUnits} gap="sm" title={t(`distance.pairing.${openUnits}`)} testID={`distances-${openUnits}`}>
          {line(t("plan.onDeck"), wordWays(t, deck))}
          {line(t("plan.underDeck"), wordWays(t, hold))}
          {line(t("distance.sameStack"), t(`distance.vertical.${vertical}`))}
        </Card>
      ))}
      <Text kind="small">{t("distance.explained")}</Text>
    </>
  );
}
