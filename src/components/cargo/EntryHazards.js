import { useTranslation } from "react-i18next";
import { changePackingGroup } from "@/src/cargo/entryForm";
import { Card, Field, Inline, Text } from "@/src/components/ui";
import { wordCode } from "@/src/i18n/wordProvision";
import { distinct } from "@/src/lib/collections";
import { PROVISIONS } from "@/src/regulations/provisions";
import { CategoryChoice } from "./CategoryChoice";
import { PackingGroupChoice } from "./PackingGroupChoice";

/** The part of the entry form that the table fills in. */
export function EntryHazards({ form: { draft, result, field, set } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Field label={t("entry.name")} {...field("properShippingName")} />
      <Field label={t("entry.technicalName")} {...field("technicalName")} />
      <Inline align="flex-end">
        <Field code grow label={t("entry.class")} {...field("class")} />
        <Field code grow label={t("entry.subRisks")} {...field("subRisks")} />
      </Inline>
      {result.entry.class.startsWith("1") && (
        <Field code maxLength={1} label={t("entry.compatGroup")} {...field("compatGroup")} />
      )}
      <PackingGroupChoice value={draft.packingGroup} onChange={(group) => set(changePackingGroup(draft, group))} />
      <CategoryChoice {...field("stowCat")} />
      <Field code label={t("entry.codes")} hint={t("entry.onlyTighten")} {...field("provisions10B")} />
      {distinct(result.entry.provisions10B)
        .filter((code) => PROVISIONS.has(code))
        .map((code) => (
          <Text key={code} kind="small">
            {wordCode(t, code)}
          </Text>
        ))}
    </Card>
  );
}
