import { useTranslation } from "react-i18next";
import { isPlaced } from "@/src/cargo/container";
import { awaitsPlacing } from "@/src/cargo/edits";
import { Badge, Button, Inline, ListRow, Stack, Text } from "@/src/components/ui";
import { wordContents, wordNumber, wordPlace, wordUnplaced } from "@/src/i18n/wordCargo";
import { formatSlot } from "@/src/vessel/slot";
import { EntrySummary } from "./EntrySummary";

export function DgRow({ row: { container, entry, entries, last }, look, onOpen, onPlace }) {
  const { t } = useTranslation();
  const placed = isPlaced(container);
  return (
    <Stack gap="xs">
      <ListRow onPress={onOpen} testID="dg-row">
        {entry ? <EntrySummary entry={entry} /> : <Text kind="strong">{wordContents(t, container, entries)}</Text>}
        <Inline>
          <Text kind="monoSmall" tone="secondary" grow>
            {wordNumber(t, container)}
          </Text>
          <Badge
            kind={placed ? "monoSmall" : "label"}
            tone={placed ? (look ?? (container.isDg ? "green" : "secondary")) : "accent"}
            label={wordPlace(t, container)}
          />
        </Inline>
        {container.unplacedBecause && !awaitsPlacing(container) && (
          <Text kind="small">{wordUnplaced(t, container)}</Text>
        )}
      </ListRow>
      {last && awaitsPlacing(container) && (
        <Button
          icon="locate-outline"
          label={t("list.placeAt", { slot: formatSlot(container.reserved) })}
          onPress={onPlace}
          testID="place-reserved"
        />
      )}
    </Stack>
  );
}
