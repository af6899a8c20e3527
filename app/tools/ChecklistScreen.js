import { useTranslation } from "react-i18next";
import { STAGES, answeredCount } from "@/src/checklist/checklist";
import { ChecklistItem } from "@/src/components/tools/ChecklistItem";
import {
  Badge,
  Button,
  Field,
  IconButton,
  Inline,
  Notice,
  ProgressBar,
  Screen,
  Stack,
  Text,
  Toggle,
} from "@/src/components/ui";
import { useChecklist } from "@/src/hooks/useChecklists";

export function ChecklistScreen({ route }) {
  const { t } = useTranslation();
  const { checklist, report, set, remove, ...actions } = useChecklist(route.params.id);
  if (!checklist) return null;
  const answered = answeredCount(checklist.items);
  const progress = t("checklist.progress", { n: answered, total: checklist.items.length });

  const stage = (number) => {
    const items = checklist.items.filter((item) => item.stage === number);
    return (
      <Stack key={number} gap="sm">
        <Inline>
          <Text kind="heading" role="heading" grow>
            {t(`checklist.stage.${number}`)}
          </Text>
          <Badge kind="monoSmall" label={`${answeredCount(items)}/${items.length}`} />
        </Inline>
        {items.map((item) => (
          <ChecklistItem key={item.idx} item={item} actions={actions} />
        ))}
      </Stack>
    );
  };
  const footer = (
    <>
      {report.error && <Notice tone="red" text={report.error} />}
      <ProgressBar share={answered / checklist.items.length} label={progress} />
      <Button
        kind="primary"
        label={t("report.makePdf")}
        disabled={!checklist.completedAt}
        busy={report.busy}
        onPress={() => report.share("pdf")}
        testID="make-pdf"
      />
    </>
  );

  return (
    <Screen
      overline={progress}
      title={t("checklist.title")}
      actions={<IconButton icon="trash-outline" label={t("common.delete")} onPress={remove} />}
      footer={footer}
    >
      <Field
        code
        label={t("container.number")}
        value={checklist.containerId}
        onChange={(containerId) => set({ containerId })}
      />
      <Field
        label={t("checklist.inspector")}
        autoCapitalize="words"
        value={checklist.inspector}
        onChange={(inspector) => set({ inspector })}
      />
      {STAGES.map(stage)}
      {report.english && <Toggle label={t("report.inEnglish")} {...report.english} />}
    </Screen>
  );
}
