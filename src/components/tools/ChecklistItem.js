import { useTranslation } from "react-i18next";
import { ANSWERS } from "@/src/checklist/checklist";
import { Card, Choice, Field, IconButton, Inline, Text } from "@/src/components/ui";
import { wordItem } from "@/src/reports/checklistReport";
import { Photo } from "./Photo";

export function ChecklistItem({ item, actions: { setItem, addPhoto, removePhoto } }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm" testID="checklist-item">
      <Text kind="strong" tone={item.answer === "no" ? "red" : "ink"}>
        {wordItem(t, item)}
      </Text>
      <Choice
        grow
        options={ANSWERS}
        wordOf={(answer) => t(`checklist.answer.${answer}`)}
        value={item.answer}
        onChange={(answer) => setItem(item, { answer })}
      />
      <Inline gap="xs">
        <Field bare grow label={t("common.note")} value={item.note} onChange={(note) => setItem(item, { note })} />
        <IconButton kind="inset" icon="camera-outline" label={t("scan.take")} onPress={() => addPhoto(item, "take")} />
        <IconButton
          kind="inset"
          icon="image-outline"
          label={t("scan.choose")}
          onPress={() => addPhoto(item, "choose")}
          testID="choose-photo"
        />
      </Inline>
      {item.photoUris.length > 0 && (
        <Inline wrap>
          {item.photoUris.map((name) => (
            <Photo key={name} name={name} onRemove={() => removePhoto(item, name)} />
          ))}
        </Inline>
      )}
    </Card>
  );
}
