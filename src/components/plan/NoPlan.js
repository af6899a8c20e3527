import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Button, Notice, Stack, Text } from "@/src/components/ui";
import { useFleetState } from "@/src/hooks/usePlan";
import { useVessels } from "@/src/hooks/useVessels";
import { wordError } from "@/src/i18n/wordError";
import { newVessel } from "@/src/vessel/vessel";
import { ShipStrip } from "./ShipStrip";

const DRAWN_SHIP = newVessel({});
const DRAWN_LOOKS = { 6: "green", 10: "green", 14: "amber", 18: "red", 22: "amber", 26: "green" };

/** Stands in for a plan that is opening, will not open, or does not exist yet. */
export function NoPlan() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { reload } = useVessels();
  const problem = useFleetState((state) => state.problem);
  const opening = useFleetState((state) => state.opening);
  if (opening) return <ActivityIndicator size="large" />;
  if (problem)
    return (
      <Notice
        tone="red"
        text={wordError(t, problem)}
        action={{ label: t("common.retry"), onPress: reload }}
        testID="vessel-problem"
      />
    );
  return (
    <Stack>
      <ShipStrip vessel={DRAWN_SHIP} lookOf={({ bay }, level) => level === "deck" && DRAWN_LOOKS[bay]} />
      <Text kind="heading">{t("home.emptyTitle")}</Text>
      <Text tone="secondary">{t("home.emptyText")}</Text>
      <Button
        kind="primary"
        icon="download-outline"
        label={t("import.title")}
        onPress={() => navigate("Import")}
        testID="import"
      />
      <Button icon="add" label={t("vessel.add")} onPress={() => navigate("NewVessel")} testID="add-vessel" />
      <Notice tone="secondary" text={t("about.disclaimer")} />
    </Stack>
  );
}
