import { useTranslation } from "react-i18next";
import { ScanResult } from "@/src/components/tools/ScanResult";
import { Button, EmptyState, Inline, Notice, Screen, Text } from "@/src/components/ui";
import { usePlan } from "@/src/hooks/usePlan";
import { useScan } from "@/src/hooks/useScan";

export function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  const plan = usePlan();
  const { scan, busy, error, errorCode, result, chosen, choose } = useScan();
  const { unNos, hazardClass } = chosen;
  const found = result?.unNos.length > 0;
  const denied = errorCode === "cameraDenied";

  const footer = found && (
    <>
      {!plan && <Text kind="small">{t("scan.needsVessel")}</Text>}
      <Inline wrap>
        <Button
          grow
          kind="primary"
          label={t("scan.create")}
          disabled={!plan || unNos.length !== 1}
          onPress={() => navigation.navigate("Entry", { unNo: unNos[0], hazardClass })}
        />
        <Button
          grow
          label={t("scan.compare")}
          disabled={unNos.length === 0}
          onPress={() => navigation.navigate("Compare", { unNos })}
        />
      </Inline>
    </>
  );

  return (
    <Screen overline={t("tab.Tools")} title={t("scan.title")} footer={footer}>
      {error && <Notice tone="red" text={error} />}
      {!result && !error && <EmptyState icon="scan-outline" text={t("scan.intro")} />}
      <Inline wrap>
        <Button
          grow
          kind={found || denied ? "outline" : "primary"}
          icon="camera-outline"
          label={t("scan.take")}
          busy={busy === "take"}
          onPress={() => scan("take")}
          testID="take-photo"
        />
        <Button
          grow
          kind={denied ? "primary" : "outline"}
          icon="image-outline"
          label={t("scan.choose")}
          busy={busy === "choose"}
          onPress={() => scan("choose")}
          testID="choose-photo"
        />
      </Inline>
      {result && <ScanResult result={result} chosen={chosen} onChoose={choose} />}
      {!found && Boolean(result || error) && (
        <Button
          icon="keypad-outline"
          label={t("scan.byHand")}
          onPress={() => navigation.navigate(plan ? "Entry" : "Compare", {})}
        />
      )}
    </Screen>
  );
}
