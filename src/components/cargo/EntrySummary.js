import { useTranslation } from "react-i18next";
import { nameOf } from "@/src/cargo/tableRows";
import { Badge, Inline, Text } from "@/src/components/ui";
import { joined, wordHazards, wordQuantity, wordSgg, wordUnNo } from "@/src/i18n/wordCargo";

export function EntrySummary({ entry }) {
  const { t } = useTranslation();
  const quantity = wordQuantity(entry);
  const name = joined(nameOf(entry), entry.technicalName);
  return (
    <>
      <Inline wrap gap="xs">
        <Text kind="mono">{wordUnNo(entry.unNo)}</Text>
        <Badge kind="monoSmall" label={joined(wordHazards(entry), entry.packingGroup)} />
        {quantity !== "" && <Badge tone="accent" label={quantity} />}
        {(entry.sgg || !quantity) && <Badge tone={entry.sgg ? "secondary" : "amber"} label={wordSgg(t, entry.sgg)} />}
      </Inline>
      {name !== "" && (
        <Text kind="small" numberOfLines={1}>
          {name}
        </Text>
      )}
    </>
  );
}
