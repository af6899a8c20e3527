import { useTranslation } from "react-i18next";
import { Button, Choice, Text } from "@/src/components/ui";
import { distinct } from "@/src/lib/collections";
import { setLevel } from "@/src/vessel/editLayout";
import { LEVELS } from "@/src/vessel/proposeLayout";
import { QuestionCard } from "./QuestionCard";

export function CentreRowCard({ vessel, open, change }) {
  const { t } = useTranslation();
  const choice = (name) => {
    const states = distinct(
      vessel.bays.filter((bay) => bay[name]).map((bay) => (bay[name].centreRow ? "all" : "none")),
    );
    return (
      <Choice
        key={name}
        grow
        label={t(name === "deck" ? "plan.onDeck" : "plan.underDeck")}
        options={states.length > 1 ? ["all", "some", "none"] : ["all", "none"]}
        wordOf={(state) => t(`vessel.inBays.${state}`)}
        value={states.length > 1 ? "some" : states[0]}
        onChange={(state) => state !== "some" && change(setLevel(vessel, name, { centreRow: state === "all" }))}
      />
    );
  };
  return (
    <QuestionCard title={t("vessel.centreRow")} open={open.includes("centreRow")}>
      <Text kind="small">{t("vessel.centreRowHint")}</Text>
      {LEVELS.map(choice)}
      {open.includes("centreRow") && (
        <Button
          icon="checkmark"
          label={t("vessel.centreRowRight")}
          onPress={() => change(vessel, "centreRow")}
          testID="centre-row-right"
        />
      )}
    </QuestionCard>
  );
}
