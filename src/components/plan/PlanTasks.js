import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { reconcile } from "@/src/cargo/reconcile";
import { Inline, ListRow } from "@/src/components/ui";
import { sggQuestions } from "@/src/verdict/questions";

/** What stands between this plan and a green slot, in the order to do it. */
export function PlanTasks({ survey }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const unchecked = reconcile(survey.plan).unchecked.length;
  const blank = sggQuestions(survey).filter((question) => !question.sgg).length;
  const tasks = [
    unchecked > 0 && [
      "unchecked",
      "alert-circle",
      t("home.unchecked", { n: unchecked }),
      "DgList",
      { filter: "unplaced" },
    ],
    !survey.plan.vessel.confirmed && ["layout", "boat-outline", t("home.confirmLayout"), "Vessel"],
    blank > 0 && ["sgg", "flask-outline", t("home.answerSgg", { n: blank }), "Sgg"],
  ].filter(Boolean);
  if (tasks.length === 0) return null;
  return (
    <Inline wrap>
      {tasks.map(([name, icon, title, screen, params]) => (
        <View key={name} style={styles.task}>
          <ListRow icon={icon} title={title} onPress={() => navigate(screen, params)} testID={`task-${name}`} />
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ task: { flexGrow: 1, flexShrink: 1, flexBasis: 280 } });
