import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RECONCILIATION_FILTERS } from "@/src/cargo/dgList";
import { reconcile } from "@/src/cargo/reconcile";
import { CountTile, Inline } from "@/src/components/ui";
import { groupFindings } from "@/src/verdict/groupFindings";

export function PlanSummary({ survey, wrap }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counts } = groupFindings(survey);
  const reconciliation = reconcile(survey.plan);
  const filter = RECONCILIATION_FILTERS.find((name) => reconciliation[name].length > 0) ?? "all";
  const tile = (look) => (
    <CountTile
      label={t(`findings.look.${look}`)}
      count={counts[look]}
      tone={look}
      onPress={() => navigation.navigate("Findings", { look })}
      testID={`count-${look}`}
    />
  );
  return (
    <Inline wrap={wrap} align="stretch">
      {tile("red")}
      {tile("amber")}
      <CountTile
        label={t("home.reconciliation")}
        count={reconciliation.total}
        tone="accent"
        icon="git-compare"
        onPress={() => navigation.navigate("DgList", { filter })}
        testID="count-reconciliation"
      />
      {counts.company > 0 && tile("company")}
    </Inline>
  );
}
