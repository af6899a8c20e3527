import { useTranslation } from "react-i18next";
import { Button, Sheet, Text } from "@/src/components/ui";
import { useSession } from "@/src/hooks/useApp";

export function ConfirmSheet() {
  const { t } = useTranslation();
  const question = useSession((state) => state.question);
  if (!question) return null;
  const { title, text, action, danger, answer } = question;
  const buttons = (
    <>
      <Button grow label={t("common.cancel")} onPress={() => answer(false)} />
      <Button grow kind={danger ? "danger" : "primary"} label={action} onPress={() => answer(true)} testID="confirm" />
    </>
  );
  return (
    <Sheet title={title} footer={buttons} onClose={() => answer(false)} testID="confirm-sheet">
      {text && <Text>{text}</Text>}
    </Sheet>
  );
}
