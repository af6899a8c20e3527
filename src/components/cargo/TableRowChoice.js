import { useTranslation } from "react-i18next";
import { ListRow, Stack } from "@/src/components/ui";
import { joined, wordClass, wordUnNo } from "@/src/i18n/wordCargo";
import { distinctBy } from "@/src/lib/collections";
import { rowKey } from "@/src/regulations/unTable";

export function TableRowChoice({ rows, chosen, onChoose }) {
  const { t } = useTranslation();
  const facts = (row) =>
    joined(
      wordUnNo(row.unNo),
      wordClass(t, (row.class || "?") + (row.subRisks.length ? ` (${row.subRisks.join(", ")})` : "")),
      row.pg && `PG ${row.pg}`,
      row.stowCat && t("entry.categoryIs", { category: row.stowCat }),
      row.segCodes.length > 0 && `10B: ${row.segCodes.join(", ")}`,
    );
  return (
    <Stack gap="xs" role="radiogroup">
      {distinctBy(rows, (row) => row.unNo + rowKey(row)).map((row) => (
        <ListRow
          key={row.unNo + rowKey(row)}
          role="radio"
          aria-checked={rowKey(row) === chosen}
          title={row.name}
          subtitle={facts(row)}
          endIcon={rowKey(row) === chosen ? "radio-button-on" : "radio-button-off"}
          onPress={() => onChoose(row)}
          testID="table-row"
        />
      ))}
    </Stack>
  );
}
