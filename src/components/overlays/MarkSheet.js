import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Field, Sheet, Text } from "@/src/components/ui";
import { useMarking } from "@/src/hooks/useSettle";
import { wordClass } from "@/src/i18n/wordCargo";
import { distinct, groupBy } from "@/src/lib/collections";

/** What the mark will cover: classes in holds for the paper DoC, and otherwise a number of containers. */
function wordCovered(t, reasons) {
  if (reasons[0].doubt !== "noDoc")
    return t("mark.covers", { n: distinct(reasons.flatMap((reason) => reason.covered)).length });
  return [...groupBy(reasons, (reason) => reason.holdNo)]
    .sort(([a], [b]) => a - b)
    .map(
      ([hold, ofHold]) =>
        `${t("plan.hold", { hold })}: ${wordClass(
          t,
          distinct(ofHold.map((reason) => reason.class))
            .sort()
            .join(", "),
        )}`,
    )
    .join("\n");
}

export function MarkSheet() {
  const { t } = useTranslation();
  const { reasons, close, mark } = useMarking();
  const [note, setNote] = useState("");
  if (!reasons) return null;
  const submit = () => {
    mark(note);
    setNote("");
  };
  return (
    <Sheet
      title={t(`doubt.${reasons[0].doubt}.title`)}
      onClose={close}
      footer={<Button grow kind="primary" label={t("mark.title")} onPress={submit} testID="confirm" />}
    >
      <Text>{t(`doubt.${reasons[0].doubt}.fix`)}</Text>
      <Text kind="strong">{wordCovered(t, reasons)}</Text>
      <Field label={t("common.note")} value={note} onChange={setNote} />
    </Sheet>
  );
}
