import { useTranslation } from "react-i18next";
import { Badge, Card, Inline, Stack, Text } from "@/src/components/ui";
import { usePlan } from "@/src/hooks/usePlan";
import { containerOf } from "@/src/cargo/plan";
import { wordGoods, wordNumber } from "@/src/i18n/wordCargo";
import { distinct } from "@/src/lib/collections";

/** A substance and the containers that an answer will touch, above the question about it. */
export function SubstanceCard({ question: { substance, name, technicalNames, entries }, children }) {
  const { t } = useTranslation();
  const plan = usePlan();
  const numbers = distinct(entries.map((entry) => containerOf(plan, entry.containerKey)).filter(Boolean)).map(
    (container) => wordNumber(t, container),
  );
  return (
    <Card gap="sm" testID={`substance-${substance.unNo}`}>
      <Stack gap="xs">
        <Inline>
          <Text kind="heading" grow>
            {wordGoods(t, substance)}
          </Text>
          <Badge kind="monoSmall" label={`× ${entries.length}`} />
        </Inline>
        {Boolean(name) && <Text numberOfLines={2}>{name}</Text>}
        {technicalNames.length > 0 && (
          <Text kind="small" numberOfLines={2}>
            {technicalNames.join("; ")}
          </Text>
        )}
        <Text kind="monoSmall" tone="muted" numberOfLines={1}>
          {numbers.join(" ")}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
