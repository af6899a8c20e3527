import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Inline } from "@/src/components/ui";
import { usePro } from "@/src/hooks/usePro";

export function PlanLinks() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { pro, gate } = usePro();
  return (
    <Inline wrap>
      <Button grow label="SGG" onPress={() => navigate("Sgg")} />
      <Button grow label="DoC" onPress={() => navigate("Doc")} />
      <Button
        grow
        icon={pro ? "share-outline" : "lock-closed"}
        label={t("report.export")}
        onPress={() => gate(() => navigate("Export"))}
        testID="export"
      />
    </Inline>
  );
}
