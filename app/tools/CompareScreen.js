import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PackingGroupChoice } from "@/src/components/cargo/PackingGroupChoice";
import { SggAnswer } from "@/src/components/cargo/SggAnswer";
import { CompareResult } from "@/src/components/tools/CompareResult";
import { CompareSide } from "@/src/components/tools/CompareSide";
import { Button, Card, EmptyState, Inline, Screen } from "@/src/components/ui";
import { useCompare } from "@/src/hooks/useCompare";
import { wordUnNo } from "@/src/i18n/wordCargo";

export function CompareScreen({ route }) {
  const { t } = useTranslation();
  const { sides, result } = useCompare(route.params?.unNos);
  const [detailed, setDetailed] = useState(false);
  const details = ({ entry, set }, at) => (
    <Card key={at} gap="sm" title={wordUnNo(entry.unNo)} testID={`compare-details-${at}`}>
      <SggAnswer value={entry.sgg} onChange={(sgg) => set({ sgg })} />
      <PackingGroupChoice value={entry.packingGroup} onChange={(packingGroup) => set({ packingGroup })} />
    </Card>
  );
  return (
    <Screen overline={t("tab.Tools")} title={t("compare.title")}>
      <Inline align="flex-start">
        <CompareSide label={t("compare.first")} side={sides[0]} testID="compare-first" />
        <CompareSide label={t("compare.second")} side={sides[1]} testID="compare-second" />
      </Inline>
      {result && (
        <Button
          icon={detailed ? "chevron-up" : "chevron-down"}
          label={t("compare.details")}
          aria-expanded={detailed}
          onPress={() => setDetailed(!detailed)}
        />
      )}
      {result && detailed && sides.map(details)}
      {result ? <CompareResult result={result} /> : <EmptyState icon="swap-horizontal" text={t("compare.intro")} />}
    </Screen>
  );
}
