import { useTranslation } from "react-i18next";
import { GeneralPlan } from "@/src/components/plan/GeneralPlan";
import { NoPlan } from "@/src/components/plan/NoPlan";
import { PlanStatus } from "@/src/components/plan/PlanStatus";
import { UndoButton } from "@/src/components/plan/UndoButton";
import { IconButton, Screen } from "@/src/components/ui";
import { useLandscape } from "@/src/hooks/useLayout";
import { usePlan } from "@/src/hooks/usePlan";
import { joined, wordVesselName } from "@/src/i18n/wordCargo";

export function PlanScreen({ navigation }) {
  const { t } = useTranslation();
  const plan = usePlan();
  const landscape = useLandscape();
  if (!plan) {
    return (
      <Screen tab overline="Stowlight" title={t("tab.Plan")}>
        <NoPlan />
      </Screen>
    );
  }
  const actions = (
    <>
      {landscape && <PlanStatus inHeader />}
      <UndoButton />
      <IconButton
        kind="primary"
        icon="download-outline"
        label={t("import.title")}
        onPress={() => navigation.navigate("Import")}
        testID="import"
      />
    </>
  );
  return (
    <Screen
      tab
      fixed
      wide
      overline={joined(t("plan.general"), plan.lastImport?.port)}
      title={wordVesselName(t, plan.vessel)}
      actions={actions}
    >
      <GeneralPlan key={plan.vessel.id} onOpen={(bay) => navigation.navigate("Bay", { bay })} />
    </Screen>
  );
}
