import { useTranslation } from "react-i18next";
import { Sheet } from "@/src/components/ui";
import { useUnlocking } from "@/src/hooks/usePro";
import { ProOffer } from "./ProOffer";

export function UnlockSheet() {
  const { t } = useTranslation();
  const { open, close } = useUnlocking();
  if (!open) return null;
  return (
    <Sheet title={t("pro.title")} onClose={close} testID="unlock-sheet">
      <ProOffer />
    </Sheet>
  );
}
