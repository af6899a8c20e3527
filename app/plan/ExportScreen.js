import { useTranslation } from "react-i18next";
import { Button, Card, Notice, Screen, Text, Toggle } from "@/src/components/ui";
import { useStowageReport } from "@/src/hooks/useReport";

export function ExportScreen() {
  const { t } = useTranslation();
  const { share, busy, error, english } = useStowageReport();
  const footer = (
    <>
      <Button
        kind="primary"
        icon="document-outline"
        label={t("report.makePdf")}
        busy={busy === "pdf"}
        disabled={busy}
        onPress={() => share("pdf")}
        testID="make-pdf"
      />
      <Button
        icon="document-text-outline"
        label={t("report.makeWord")}
        busy={busy === "word"}
        disabled={busy}
        onPress={() => share("word")}
        testID="make-word"
      />
    </>
  );
  return (
    <Screen overline={t("tab.Plan")} title={t("report.export")} footer={footer}>
      {error && <Notice tone="red" text={error} />}
      <Card title={t("report.title")}>
        <Text>{t("report.contents")}</Text>
        {english && <Toggle label={t("report.inEnglish")} {...english} />}
      </Card>
      <Notice tone="secondary" text={t("report.notManifest")} />
    </Screen>
  );
}
