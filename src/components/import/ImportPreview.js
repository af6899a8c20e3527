import { useTranslation } from "react-i18next";
import { ShipStrip } from "@/src/components/plan/ShipStrip";
import { Button, Card, Choice, CountTile, IconButton, Inline, Notice, Screen, Text, Toggle } from "@/src/components/ui";
import { useImport } from "@/src/hooks/useImport";
import { usePro } from "@/src/hooks/usePro";
import { joined, wordVesselName } from "@/src/i18n/wordCargo";
import { CargoChanges } from "./CargoChanges";

export function ImportPreview({ file, name, onPickAnother }) {
  const { t } = useTranslation();
  const { pro, gate } = usePro();
  const { totals, warnings, result, changes, outside, error, modes, mode, setMode, extend, setExtend, confirm } =
    useImport(file);
  return (
    <Screen
      overline={t("import.title")}
      title={wordVesselName(t, { name: file.vessel })}
      actions={<IconButton icon="folder-open-outline" label={t("import.choose")} onPress={onPickAnother} />}
      footer={
        <Button
          kind="primary"
          label={t(`import.confirm.${mode}`)}
          disabled={!result}
          onPress={confirm}
          testID="confirm-import"
        />
      }
    >
      <Text kind="small">{joined(name, `BAPLIE ${file.version}`, file.port, file.madeAt?.replace("T", " "))}</Text>
      <Inline align="stretch">
        <CountTile label={t("import.bays")} count={totals.bays} testID="file-bays" />
        <CountTile label={t("container.general")} count={totals.general} testID="file-general" />
        <CountTile label={t("import.dangerous")} count={totals.dangerous} testID="file-dangerous" />
      </Inline>
      {error && <Notice tone="red" text={error} />}
      {modes.length > 1 && (
        <Choice grow options={modes} wordOf={(option) => t(`import.mode.${option}`)} value={mode} onChange={setMode} />
      )}
      {result && <Text kind="small">{t(`import.explain.${mode}`)}</Text>}
      {warnings.map(({ code, ...values }) => (
        <Notice key={code} tone="amber" text={t(`import.warning.${code}`, values)} />
      ))}
      {result && totals.unplaced > 0 && <Notice text={t("import.unplaced", { n: totals.unplaced })} />}
      {outside > 0 && (
        <Card gap="none">
          <Text>{t("import.outside", { n: outside })}</Text>
          <Toggle label={t("import.extend")} value={extend} onChange={setExtend} />
        </Card>
      )}
      {result && !changes && <ShipStrip vessel={result.vessel} />}
      {changes && (
        <CargoChanges
          itemised
          title={t("import.dangerous")}
          changes={changes.filter(({ container }) => container.isDg)}
          testID="dg-changes"
        />
      )}
      {changes && (
        <CargoChanges title={t("container.general")} changes={changes.filter(({ container }) => !container.isDg)} />
      )}
      {result && !pro && totals.dangerous > 0 && totals.bays > 0 && (
        <Notice text={t("import.withoutPro")} action={{ label: t("pro.buy"), onPress: () => gate(() => {}) }} />
      )}
    </Screen>
  );
}
