import { useTranslation } from "react-i18next";
import { Inline, ListRow, Stack, Text } from "@/src/components/ui";
import { LookCounts } from "@/src/components/verdict/LookCounts";
import { sectionCounts } from "@/src/drawing/bayTotals";
import { joined, wordHoldOf } from "@/src/i18n/wordCargo";
import { twoDigits } from "@/src/vessel/slot";

export function SectionRow({ scene, section, onOpen }) {
  const { t } = useTranslation();
  const { bay, bays, containers, dangerous } = section;
  return (
    <ListRow onPress={() => onOpen(bay)} testID={`section-${bay}`}>
      <Inline gap="md">
        <Text kind="figure">{twoDigits(bay)}</Text>
        <Stack gap="xs" grow>
          <Text kind="small">
            {joined(bays.length > 1 && bays.map(twoDigits).join("/"), wordHoldOf(t, scene.survey.plan.vessel, bay))}
          </Text>
          <Inline wrap>
            {!scene.selected && <Text kind="label">{t("plan.load", { containers, dangerous })}</Text>}
            <LookCounts counts={sectionCounts(scene, section)} />
          </Inline>
        </Stack>
      </Inline>
    </ListRow>
  );
}
