import { useTranslation } from "react-i18next";
import { IconButton } from "@/src/components/ui";
import { useUndo } from "@/src/hooks/usePlan";

export function UndoButton() {
  const { t } = useTranslation();
  const { undo, canUndo } = useUndo();
  return (
    <IconButton icon="arrow-undo-outline" label={t("common.undo")} onPress={canUndo ? undo : null} testID="undo" />
  );
}
