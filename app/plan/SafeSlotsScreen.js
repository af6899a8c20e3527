import { useTranslation } from "react-i18next";
import { Badge, EmptyState, Inline, ListRow, LongList, Notice, Screen, Stack, Text } from "@/src/components/ui";
import { ReasonCard } from "@/src/components/verdict/ReasonCard";
import { useSafeSlots } from "@/src/hooks/useSafeSlots";
import { useSettle } from "@/src/hooks/useSettle";
import { joined, wordHoldOf, wordNumber, wordPlace } from "@/src/i18n/wordCargo";
import { formatSlot, isOnDeck } from "@/src/vessel/slot";

export function SafeSlotsScreen({ route }) {
  const { t } = useTranslation();
  const settle = useSettle();
  const { vessel, container, slots, obstacles, onTop, moveTo } = useSafeSlots(route.params.containerKey);

  if (!container) {
    return (
      <Screen title={t("safe.title")}>
        <EmptyState icon="checkmark-done" text={t("findings.empty")} />
      </Screen>
    );
  }

  const header = (
    <>
      <Notice tone={onTop ? "amber" : "secondary"} text={t("safe.onTop", { n: onTop })} />
      {slots.length > 0 && <Text kind="small">{t("safe.intro")}</Text>}
    </>
  );
  const render = ({ slot, metres }) => (
    <ListRow
      onPress={() => moveTo(slot)}
      badge={<Badge tone="green" kind="monoSmall" label={`${Math.round(metres)} m`} />}
      testID="safe-slot"
    >
      <Inline wrap>
        <Text kind="mono">{formatSlot(slot)}</Text>
        <Text kind="small">{isOnDeck(slot.tier) ? t("plan.onDeck") : wordHoldOf(t, vessel, slot.bay)}</Text>
      </Inline>
    </ListRow>
  );
  const empty = (
    <Stack gap="sm">
      <EmptyState icon="ban-outline" text={t(obstacles.length ? "safe.none" : "safe.full")} />
      {obstacles.map((reason, at) => (
        <ReasonCard key={at} reason={reason} action={settle([reason], container)} />
      ))}
    </Stack>
  );

  return (
    <Screen fixed overline={joined(wordNumber(t, container), wordPlace(t, container))} title={t("safe.title")}>
      <LongList items={slots} keyOf={({ slot }) => formatSlot(slot)} header={header} render={render} empty={empty} />
    </Screen>
  );
}
