import { useTranslation } from "react-i18next";
import { entriesOf } from "@/src/cargo/entry";
import { IconButton, Inline, Stack, Text } from "@/src/components/ui";
import { LookCounts } from "@/src/components/verdict/LookCounts";
import { bestLook, roomIn } from "@/src/drawing/bayTotals";
import { useSelect } from "@/src/hooks/usePlan";
import { joined, wordContents } from "@/src/i18n/wordCargo";

/** The selected container, and the room that some blocks have for it. */
export function InHand({ scene, blocks }) {
  const { t } = useTranslation();
  const select = useSelect();
  const { selected, survey } = scene;
  const room = roomIn(scene, blocks);
  return (
    <Inline testID="in-hand">
      <Stack gap="xs" grow>
        <Text kind="strong" numberOfLines={1}>
          {joined(wordContents(t, selected, entriesOf(survey.plan, selected.key)), `${selected.sizeFt}'`, selected.id)}
        </Text>
        {bestLook(room) ? <LookCounts counts={room} testID="room" /> : <Text kind="small">{t("bay.noRoom")}</Text>}
      </Stack>
      <IconButton icon="close" label={t("bay.putBack")} onPress={() => select(null)} testID="put-back" />
    </Inline>
  );
}
