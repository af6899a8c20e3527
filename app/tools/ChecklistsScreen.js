import { useTranslation } from "react-i18next";
import { answeredCount } from "@/src/checklist/checklist";
import { Badge, Button, EmptyState, ListRow, LongList, Screen } from "@/src/components/ui";
import { useChecklists } from "@/src/hooks/useChecklists";
import { joined, wordTime } from "@/src/i18n/wordCargo";

const toneOf = ({ items, completedAt }) =>
  items.some((item) => item.answer === "no") ? "red" : completedAt ? "green" : "secondary";

export function ChecklistsScreen({ navigation }) {
  const { t } = useTranslation();
  const { checklists, vesselNameOf, create } = useChecklists();
  const open = (id) => navigation.navigate("Checklist", { id });
  const render = (checklist) => (
    <ListRow
      title={checklist.containerId.trim() || t("container.noNumber")}
      subtitle={joined(wordTime(checklist.createdAt), vesselNameOf(checklist))}
      badge={
        <Badge
          kind="monoSmall"
          tone={toneOf(checklist)}
          label={`${answeredCount(checklist.items)}/${checklist.items.length}`}
        />
      }
      onPress={() => open(checklist.id)}
      testID="checklist-row"
    />
  );
  return (
    <Screen
      fixed
      overline={t("tab.Tools")}
      title={t("checklist.title")}
      footer={
        <Button
          kind="primary"
          icon="add"
          label={t("checklist.add")}
          onPress={() => open(create())}
          testID="add-checklist"
        />
      }
    >
      <LongList
        items={checklists}
        render={render}
        empty={<EmptyState icon="clipboard-outline" text={t("checklist.intro")} />}
      />
    </Screen>
  );
}
