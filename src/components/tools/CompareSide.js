import { useTranslation } from "react-i18next";
import { nameOf } from "@/src/cargo/tableRows";
import { Field, Stack, Text } from "@/src/components/ui";
import { wordClass, wordHazards } from "@/src/i18n/wordCargo";

export function CompareSide({ label, side: { text, entry, known, set }, testID }) {
  const { t } = useTranslation();
  const problem = text.trim().length >= 4 && !known && t(entry ? "entry.notInTable" : "compare.notANumber");
  return (
    <Stack gap="xs" grow>
      <Field
        code
        inputMode="numeric"
        label={label}
        value={text}
        onChange={(typed) => set({ text: typed, packingGroup: null, sgg: null })}
        warning={problem}
        testID={testID}
      />
      {known && <Text kind="strong">{wordClass(t, wordHazards(entry))}</Text>}
      {known && (
        <Text kind="small" numberOfLines={2}>
          {nameOf(entry)}
        </Text>
      )}
    </Stack>
  );
}
