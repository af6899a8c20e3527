import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Chip, Inline, ListRow, Notice, Stack, Text, Toggle } from "@/src/components/ui";
import { joined, wordUnNo } from "@/src/i18n/wordCargo";
import { EntrySummary } from "./EntrySummary";

/** A container's entries together, where limited quantities are marked from its declaration. */
export function ContainerEntries({ container, entries, onLimited, onGeneral }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Stack gap="sm">
      <Text kind="overline">{t("container.entries")}</Text>
      {container.isDg && entries.length === 0 && (
        <Notice tone="amber" text={t("own.ghost")} action={{ label: t("container.isGeneral"), onPress: onGeneral }} />
      )}
      {entries.length > 1 && (
        <Toggle
          label={t("container.allLq")}
          value={entries.every((entry) => entry.lq)}
          onChange={(lq) => onLimited(entries, lq)}
        />
      )}
      {entries.map((entry) => (
        <Inline key={entry.id} gap="xs">
          <Stack grow>
            <ListRow onPress={() => navigate("Entry", { entryId: entry.id })} testID="entry-row">
              <EntrySummary entry={entry} />
            </ListRow>
          </Stack>
          <Chip
            label="LQ"
            aria-label={joined(wordUnNo(entry.unNo), t("entry.lq"))}
            selected={entry.lq}
            onPress={() => onLimited([entry], !entry.lq)}
          />
        </Inline>
      ))}
      <Button icon="add" label={t("entry.add")} onPress={() => navigate("Entry", { containerKey: container.key })} />
    </Stack>
  );
}
