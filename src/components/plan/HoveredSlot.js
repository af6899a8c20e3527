import { useTranslation } from "react-i18next";
import { Text } from "@/src/components/ui";
import { LookBadge } from "@/src/components/verdict/LookBadge";
import { useHoverLook } from "@/src/hooks/useSlotVerdict";
import { wordNumber } from "@/src/i18n/wordCargo";
import { formatSlot } from "@/src/vessel/slot";

export function HoveredSlot({ scene }) {
  const { t } = useTranslation();
  const { slot, look } = useHoverLook(scene);
  return (
    <>
      <Text kind={slot ? "figure" : "mono"}>{slot ? formatSlot(slot) : wordNumber(t, scene.selected)}</Text>
      {look && <LookBadge look={look} />}
    </>
  );
}
