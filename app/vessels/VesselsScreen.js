import { useTranslation } from "react-i18next";
import { NoPlan } from "@/src/components/plan/NoPlan";
import { Button, IconButton, Screen } from "@/src/components/ui";
import { VesselCard } from "@/src/components/vessel/VesselCard";
import { usePlan } from "@/src/hooks/usePlan";
import { useVessels } from "@/src/hooks/useVessels";

export function VesselsScreen({ navigation }) {
  const { t } = useTranslation();
  const plan = usePlan();
  const { vessels, activeId, open, remove } = useVessels();
  const add = (
    <IconButton
      kind="primary"
      icon="add"
      label={t("vessel.add")}
      onPress={() => navigation.navigate("NewVessel")}
      testID="add-vessel"
    />
  );
  const activate = ({ id }) => {
    open(id);
    navigation.navigate("Plan");
  };
  return (
    <Screen tab overline="Stowlight" title={t("tab.Vessels")} actions={vessels.length > 0 && add}>
      {vessels.map((vessel) => (
        <VesselCard
          key={vessel.id}
          vessel={vessel}
          active={vessel.id === activeId}
          editable={vessel.id === plan?.vessel.id}
          onActivate={() => activate(vessel)}
          onDelete={() => remove(vessel)}
        />
      ))}
      {vessels.length > 0 ? (
        <Button icon="download-outline" label={t("import.title")} onPress={() => navigation.navigate("Import")} />
      ) : (
        <NoPlan />
      )}
    </Screen>
  );
}
