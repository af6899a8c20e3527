import { useState } from "react";
import { useTranslation } from "react-i18next";
import { cellOf } from "@/src/cargo/container";
import { CHANGE_KINDS } from "@/src/baplie/previewImport";
import { Badge, Button, Card, Inline, Text } from "@/src/components/ui";
import { wordNumber } from "@/src/i18n/wordCargo";
import { formatSlot } from "@/src/vessel/slot";

const SHOWN_AT_FIRST = 20;

/** What an import changes: counts by kind, and each container if `itemised`. */
export function CargoChanges({ title, changes, itemised, testID }) {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const counts = CHANGE_KINDS.map((kind) => [kind, changes.filter((change) => change.kind === kind).length]).filter(
    ([, count]) => count > 0,
  );
  const listed = itemised ? changes.slice(0, whole ? undefined : SHOWN_AT_FIRST) : [];
  return (
    <Card gap="sm" title={title} testID={testID}>
      <Inline wrap gap="xs">
        {counts.map(([kind, count]) => (
          <Badge key={kind} tone="accent" label={`${t(`import.change.${kind}`)}: ${count}`} />
        ))}
        {counts.length === 0 && <Text kind="small">{t("import.noChange")}</Text>}
      </Inline>
      {listed.map(({ kind, container, from }) => (
        <Inline key={kind + container.key} wrap>
          <Text kind="label">{t(`import.change.${kind}`)}</Text>
          <Text kind="monoSmall" tone="secondary">
            {wordNumber(t, container)} {[from, cellOf(container)].filter(Boolean).map(formatSlot).join(" → ")}
          </Text>
        </Inline>
      ))}
      {itemised && listed.length < changes.length && (
        <Button kind="quiet" label={t("common.showAll", { n: changes.length })} onPress={() => setWhole(true)} />
      )}
    </Card>
  );
}
