import { useTranslation } from "react-i18next";
import { ImportPreview } from "@/src/components/import/ImportPreview";
import { Button, EmptyState, Notice, ProgressBar, Screen, Text } from "@/src/components/ui";
import { usePlanFile } from "@/src/hooks/usePlanFile";

export function ImportScreen() {
  const { t } = useTranslation();
  const { name, file, progress, error, pick } = usePlanFile();
  if (file) return <ImportPreview file={file} name={name} onPickAnother={pick} />;
  const reading = progress !== undefined;
  return (
    <Screen
      overline={name}
      title={t("import.title")}
      footer={
        <Button kind="primary" icon="folder-open-outline" label={t("import.choose")} busy={reading} onPress={pick} />
      }
    >
      {error ? (
        <>
          <Notice tone="red" text={error} testID="import-error" />
          <Text kind="small">{t("import.untouched")}</Text>
        </>
      ) : (
        <EmptyState icon="document-outline" text={t(reading ? "import.reading" : "import.intro")}>
          {reading && <ProgressBar share={progress} label={t("import.reading")} />}
        </EmptyState>
      )}
    </Screen>
  );
}
