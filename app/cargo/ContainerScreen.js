import { useTranslation } from "react-i18next";
import { cellOf } from "@/src/cargo/container";
import { ContainerEntries } from "@/src/components/cargo/ContainerEntries";
import { ContainerKind } from "@/src/components/cargo/ContainerKind";
import { Button, Card, Field, IconButton, Inline, Notice, Screen, Text, Toggle } from "@/src/components/ui";
import { LookBadge } from "@/src/components/verdict/LookBadge";
import { VerdictDetail } from "@/src/components/verdict/VerdictDetail";
import { useContainerForm } from "@/src/hooks/useContainerForm";
import { useSelect } from "@/src/hooks/usePlan";
import { joined, wordNumber, wordPlace, wordUnplaced } from "@/src/i18n/wordCargo";
import { isNotAllowed, lookOfVerdict } from "@/src/verdict/shading";

export function ContainerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const select = useSelect();
  const isNew = !route.params.containerKey;
  const form = useContainerForm(route.params.containerKey);
  const { stored, verdict, field } = form;
  const look = verdict && lookOfVerdict(verdict);

  const openPlan = (selectedKey) => {
    select(selectedKey);
    navigation.navigate("Bay", { bay: cellOf(stored)?.bay ?? 1, focus: [stored.key] }, { pop: true });
  };

  const footer =
    isNew || form.changed ? (
      <Button
        kind={isNotAllowed(look) ? "danger" : "primary"}
        label={joined(t("common.save"), look && t(`look.${look}`))}
        onPress={form.save}
        testID="save"
      />
    ) : (
      <Inline wrap>
        <Button grow kind="primary" label={t("bay.pickUp")} onPress={() => openPlan(stored.key)} testID="pick-up" />
        {cellOf(stored) && (
          <Button grow label={t("container.show")} onPress={() => openPlan(null)} testID="show-on-plan" />
        )}
      </Inline>
    );

  return (
    <Screen
      overline={isNew ? t("tab.DgList") : wordPlace(t, stored)}
      title={isNew ? t("container.add") : wordNumber(t, stored)}
      actions={!isNew && <IconButton icon="trash-outline" label={t("common.delete")} onPress={form.remove} />}
      footer={footer}
    >
      {stored.unplacedBecause && <Notice text={wordUnplaced(t, stored)} />}
      {!isNew && (
        <ContainerEntries
          container={stored}
          entries={form.entries}
          onLimited={form.setLimited}
          onGeneral={form.declareGeneral}
        />
      )}
      <Card>
        <Field code label={t("container.number")} {...field("id")} />
        <Field code inputMode="decimal" label={t("container.slot")} hint={t("container.slotHint")} {...field("slot")} />
        <ContainerKind field={field} />
        <Toggle label={t("container.reefer")} {...field("reefer")} />
      </Card>
      {verdict && (
        <Inline>
          <Text kind="figure">{verdict.slotKey}</Text>
          <LookBadge look={look} testID="slot-look" />
        </Inline>
      )}
      {verdict && <VerdictDetail verdict={verdict} container={stored} />}
    </Screen>
  );
}
