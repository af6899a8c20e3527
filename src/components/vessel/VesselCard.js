import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Badge, Button, Card, IconButton, Inline, Text } from "@/src/components/ui";
import { joined, wordVesselName } from "@/src/i18n/wordCargo";

/** `editable` is the active vessel once its plan has opened. */
export function VesselCard({ vessel, active, editable, onActivate, onDelete }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card
      gap="sm"
      title={wordVesselName(t, vessel)}
      badge={active && <Badge tone="accent" label={t("vessel.active")} />}
      testID="vessel-card"
    >
      <Text kind="small">
        {vessel.unreadable
          ? t("vessel.unreadable")
          : joined(`${t("vessel.bayCount")}: ${vessel.bayCount}`, t("plan.load", vessel))}
      </Text>
      <Inline wrap>
        {editable ? (
          <>
            <Button grow label={t("vessel.layout")} onPress={() => navigate("Vessel")} testID="edit-vessel" />
            <Button grow label="DoC" onPress={() => navigate("Doc")} />
          </>
        ) : (
          <Button grow label={t("vessel.activate")} onPress={onActivate} />
        )}
        <IconButton kind="inset" icon="trash-outline" label={t("common.delete")} onPress={onDelete} />
      </Inline>
    </Card>
  );
}
