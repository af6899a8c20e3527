import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SegregationGrid } from "@/src/components/tools/SegregationGrid";
import { Screen, Sheet, Text } from "@/src/components/ui";
import { DistanceCards } from "@/src/components/verdict/DistanceCards";
import { wordNeed } from "@/src/i18n/wordDistance";
import { headingCell } from "@/src/regulations/segregationTable";
import { distancesFor } from "@/src/verdict/quickCompare";

export function TableScreen() {
  const { t } = useTranslation();
  const [pair, setPair] = useState(null);
  const cell = pair && headingCell(pair.a, pair.b);
  const level = Number(cell);
  return (
    <Screen fixed wide overline="49 CFR 176.83" title={t("rule.table")}>
      <SegregationGrid onChoose={setPair} />
      {pair && (
        <Sheet title={t("table.pair", pair)} onClose={() => setPair(null)} testID="cell-sheet">
          {level > 0 ? (
            <Text kind="heading">{wordNeed(t, level)}</Text>
          ) : (
            <Text>{t(cell === "X" ? "table.crossed" : "table.explosives")}</Text>
          )}
          {level > 0 && <DistanceCards distances={distancesFor(level)} />}
        </Sheet>
      )}
    </Screen>
  );
}
