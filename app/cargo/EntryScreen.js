import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { lookUp, pickRow } from "@/src/cargo/entryForm";
import { ContainerKind } from "@/src/components/cargo/ContainerKind";
import { EntryHazards } from "@/src/components/cargo/EntryHazards";
import { SggAnswer } from "@/src/components/cargo/SggAnswer";
import { TableRowChoice } from "@/src/components/cargo/TableRowChoice";
import { Button, Card, Field, IconButton, Screen, Text, Toggle } from "@/src/components/ui";
import { useEntryForm } from "@/src/hooks/useEntryForm";
import { joined, wordNumber, wordPlace } from "@/src/i18n/wordCargo";
import { rowKey, searchRows } from "@/src/regulations/unTable";

export function EntryScreen({ route }) {
  const { t } = useTranslation();
  const form = useEntryForm(route.params);
  const { draft, result, field, set } = form;
  const rows = useMemo(() => searchRows(draft.search), [draft.search]);
  const editing = Boolean(route.params.entryId);
  const known = result.known && joined(wordNumber(t, result.known), wordPlace(t, result.known));
  const notFound =
    rows.length === 0 && draft.search.trim().length >= 4 && t(draft.unNo ? "entry.notInTable" : "list.noMatch");

  return (
    <Screen
      overline={known ?? t("tab.DgList")}
      title={t(editing ? "entry.title" : "entry.add")}
      actions={editing && <IconButton icon="trash-outline" label={t("common.delete")} onPress={form.remove} />}
      footer={<Button kind="primary" label={t("common.save")} onPress={form.save} testID="save" />}
    >
      <Field
        label={t("entry.lookUp")}
        autoCorrect={false}
        {...field("search")}
        warning={notFound}
        onChange={(text) => set(lookUp(draft, text))}
        testID="look-up"
      />
      {rows.length > 1 && Boolean(draft.unNo) && <Text kind="small">{t("doubt.row.fix")}</Text>}
      {rows.length > 0 && (
        <TableRowChoice
          rows={rows}
          chosen={rows.length === 1 && draft.unNo ? rowKey(rows[0]) : draft.tableRow}
          onChoose={(row) => set(pickRow(draft, row))}
        />
      )}
      <Card gap="sm" title={t("sgg.title")}>
        <Text kind="small">{t(draft.statedSgg.length ? "sgg.ground.file" : "doubt.sgg.fix")}</Text>
        <SggAnswer offered={draft.statedSgg} {...field("sgg")} />
      </Card>
      {!draft.containerKey && (
        <Card title={t("container.title")}>
          <Field
            code
            label={t("container.number")}
            hint={known && t("entry.joins", { container: known })}
            {...field("number")}
          />
          {!known && <ContainerKind field={field} />}
        </Card>
      )}
      <Card gap="none">
        <Toggle label={t("entry.lq")} {...field("lq")} />
        <Toggle label={t("entry.eq")} {...field("eq")} />
      </Card>
      <EntryHazards form={form} />
    </Screen>
  );
}
