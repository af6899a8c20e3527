import { useState } from "react";
import { useTranslation } from "react-i18next";
import { readEntryForm, toEntryForm } from "@/src/cargo/entryForm";
import { Button, Field, Inline } from "@/src/components/ui";
import { splitClass } from "@/src/regulations/classes";

export function ClassAnswer({ entry, onAnswer }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => toEntryForm(entry));
  const { entry: typed, errors } = readEntryForm(draft);
  const field = (name) => ({
    value: draft[name],
    onChange: (text) => setDraft({ ...draft, [name]: text }),
    error: errors[name] && t("invalid.class", errors[name].values),
  });
  return (
    <>
      <Inline align="flex-start">
        <Field code grow label={t("entry.class")} {...field("class")} />
        <Field code grow label={t("entry.subRisks")} {...field("subRisks")} />
      </Inline>
      <Button
        label={t("common.save")}
        disabled={!splitClass(typed.class) || errors.subRisks}
        onPress={() => onAnswer({ class: typed.class, subRisks: typed.subRisks })}
      />
    </>
  );
}
