import { useTranslation } from "react-i18next";
import { Inline, ListRow, Text } from "@/src/components/ui";
import { joined, wordGoods, wordNumber } from "@/src/i18n/wordCargo";
import { wordReason } from "@/src/i18n/wordReason";
import { distinct } from "@/src/lib/collections";
import { formatSlot } from "@/src/vessel/slot";

const MOST_LINES = 3;

export function FindingRow({ finding: { units, reasons }, onPress }) {
  const { t } = useTranslation();
  const [lead] = reasons;
  const { text, detail, mark } = wordReason(t, lead);
  // A container's own finding can be about several of its entries.
  const lines = units.length > 1 ? [text] : distinct(reasons.map((reason) => wordReason(t, reason).text));
  return (
    <ListRow onPress={onPress} testID="finding">
      <Inline wrap>
        <Text kind="mono">{formatSlot(units[0].slot)}</Text>
        <Text kind="small">
          {joined(wordNumber(t, units[0].container), units.length > 1 && lead.own && wordGoods(t, lead.own))}
        </Text>
      </Inline>
      <Text>{lines.slice(0, MOST_LINES).join("\n") + (lines.length > MOST_LINES ? " …" : "")}</Text>
      {Boolean(detail) && <Text kind="small">{detail}</Text>}
      {mark && (
        <Text kind="small" tone="green">
          {mark}
        </Text>
      )}
    </ListRow>
  );
}
