import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Field, Sheet } from "@/src/components/ui";
import { LookBadge } from "@/src/components/verdict/LookBadge";
import { VerdictDetail } from "@/src/components/verdict/VerdictDetail";
import { useSlotVerdict } from "@/src/hooks/useSlotVerdict";
import { formatSlot, parseSlot } from "@/src/vessel/slot";
import { PlaceButton } from "./PlaceButton";

const SHORTEST_SLOT = 5;

/** The verdict on the container in hand, for the slot that was `tapped` or else for one typed here. */
export function TrySlotSheet({ scene: { survey, selected }, tapped, onClose, onPlace }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const slot = useMemo(() => tapped ?? parseSlot(text), [tapped, text]);
  const { verdict, look, obstacle } = useSlotVerdict(survey, selected, slot);
  const problem = obstacle ?? (!slot && text.length > SHORTEST_SLOT && "slot");
  return (
    <Sheet
      title={slot ? formatSlot(slot) : t("bay.typeSlot")}
      titleKind={slot ? "figure" : "title"}
      badge={look && <LookBadge look={look} testID="slot-look" />}
      footer={<PlaceButton container={selected} slot={slot} look={look} onPlace={onPlace} />}
      onClose={onClose}
      testID="slot-sheet"
    >
      {!tapped && (
        <Field
          code
          autoFocus
          inputMode="decimal"
          label={t("container.slot")}
          hint={t("container.slotHint")}
          value={text}
          onChange={setText}
          error={problem && t(`invalid.${problem}`)}
        />
      )}
      {verdict && <VerdictDetail verdict={verdict} container={selected} onLeave={onClose} />}
    </Sheet>
  );
}
