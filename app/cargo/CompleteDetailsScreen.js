import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { completeDetails, missingDetails } from "@/src/cargo/completeDetails";
import { containerOf } from "@/src/cargo/plan";
import { Button, Card, EmptyState, LongList, Screen, Text } from "@/src/components/ui";
import { useEdit, usePlan } from "@/src/hooks/usePlan";
import { joined, wordNumber, wordUnNo } from "@/src/i18n/wordCargo";

const LABELS = {
  properShippingName: "entry.name",
  class: "entry.class",
  compatGroup: "entry.compatGroup",
  subRisks: "entry.subRisks",
  packingGroup: "entry.packingGroup",
  stowCat: "rule.category",
  provisions10B: "entry.codes",
};

export function CompleteDetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const plan = usePlan();
  const edit = useEdit();
  const fills = useMemo(() => missingDetails(plan), [plan]);
  const apply = () => {
    navigation.goBack();
    edit(completeDetails, t("common.saved"));
  };
  const render = ({ entry, fields }) => (
    <Card gap="xs">
      <Text kind="mono">{joined(wordUnNo(entry.unNo), wordNumber(t, containerOf(plan, entry.containerKey)))}</Text>
      {Object.entries(fields).map(([name, value]) => (
        <Text key={name} kind="small">
          {t(LABELS[name])}: <Text kind="label">{[value].flat().join(", ")}</Text>
        </Text>
      ))}
    </Card>
  );
  return (
    <Screen
      fixed
      overline={t("tab.DgList")}
      title={t("details.title")}
      footer={
        fills.length > 0 && (
          <Button kind="primary" label={t("details.apply", { n: fills.length })} onPress={apply} testID="save" />
        )
      }
    >
      <LongList
        items={fills}
        keyOf={({ entry }) => entry.id}
        header={<Text kind="small">{t("details.intro")}</Text>}
        render={render}
        empty={<EmptyState icon="checkmark-done" text={t("details.empty")} />}
      />
    </Screen>
  );
}
