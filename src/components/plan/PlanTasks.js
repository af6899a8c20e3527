import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { reconcile } from "@/src/cargo/reconcile";
import { Button, Inline, ListRow } from "@/src/components/ui";
import { usePro } from "@/src/hooks/usePro";
import { sggQuestions } from "@/src/verdict/questions";

/** What stands between this plan and a green slot, in the order to do it, and the plan's other pages. */
export function PlanTasks({ survey }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { pro, gate } = usePro();
  const unchecked = reconcile(survey.plan).unchecked.length;
  const blank = sggQuestions(survey).filter((question) => !question.sgg).length;
  return (
    <>
      {unchecked > 0 && (
        <ListRow
          icon="alert-circle"
          title={t("home.unchecked", { n: unchecked })}
          onPress={() => navigate("DgList", { filter: "unplaced" })}
          testID="task-unchecked"
        />
      )}
      {!survey.plan.vessel.confirmed && (
        <ListRow
          icon="boat-outline"
          title={t("home.confirmLayout")}
          onPress={() => navigate("Vessel")}
          testID="task-layout"
        />
      )}
      {blank > 0 && (
        <ListRow
          icon="flask-outline"
          title={t("home.answerSgg", { n: blank })}
          onPress={() => navigate("Sgg")}
          testID="task-sgg"
        />
      )}
      <Inline wrap>
        {blank === 0 && <Button grow label="SGG" onPress={() => navigate("Sgg")} />}
        <Button grow icon="document-text-outline" label="DoC" onPress={() => navigate("Doc")} />
        <Button
          grow
          icon={pro ? "share-outline" : "lock-closed"}
          label={t("report.export")}
          onPress={() => gate(() => navigate("Export"))}
          testID="export"
        />
      </Inline>
    </>
  );
}
