import { useTranslation } from "react-i18next";
import { DgList } from "@/src/components/cargo/DgList";
import { NoPlan } from "@/src/components/plan/NoPlan";
import { IconButton, Screen } from "@/src/components/ui";
import { usePlan } from "@/src/hooks/usePlan";
import { wordVesselName } from "@/src/i18n/wordCargo";

export function DgListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const plan = usePlan();
  const add = (
    <IconButton
      kind="primary"
      icon="add"
      label={t("entry.add")}
      onPress={() => navigation.navigate("Entry", {})}
      testID="add-entry"
    />
  );
  return (
    <Screen
      tab
      fixed={Boolean(plan)}
      overline={plan ? wordVesselName(t, plan.vessel) : "Stowlight"}
      title={t("tab.DgList")}
      actions={plan && add}
    >
      {plan ? (
        <DgList
          key={plan.vessel.id}
          filter={route.params?.filter ?? "all"}
          onFilter={(filter) => navigation.setParams({ filter })}
        />
      ) : (
        <NoPlan />
      )}
    </Screen>
  );
}
