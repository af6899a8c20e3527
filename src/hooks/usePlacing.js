import { useTranslation } from "react-i18next";
import { slotOf } from "@/src/cargo/container";
import { moveContainer } from "@/src/cargo/edits";
import { obstacleAt, occupancyOf } from "@/src/cargo/occupancy";
import { joined } from "@/src/i18n/wordCargo";
import { wordReason } from "@/src/i18n/wordReason";
import { leadingReason } from "@/src/verdict/groupFindings";
import { judgeSlot } from "@/src/verdict/judgeSlot";
import { isNotAllowed, lookOfVerdict } from "@/src/verdict/shading";
import { formatSlot, sameSlot } from "@/src/vessel/slot";
import { useApp } from "./useApp";
import { useEdit, useSurvey } from "./usePlan";

/** `place(container, slot)` refuses a taken cell, and asks before a slot that is not allowed unless the officer was `warned`. */
export function usePlacing() {
  const { t } = useTranslation();
  const { session, warnByTouch } = useApp();
  const survey = useSurvey();
  const edit = useEdit();

  return async function place(container, slot, { warned = false } = {}) {
    if (sameSlot(slot, slotOf(container))) return;
    const obstacle = obstacleAt(occupancyOf(survey.plan), container, slot);
    if (obstacle) return session.toast(joined(formatSlot(slot), t(`invalid.${obstacle}`)));

    const verdict = judgeSlot(survey, container, slot);
    const look = lookOfVerdict(verdict);
    if (isNotAllowed(look)) {
      warnByTouch();
      const { text } = wordReason(t, leadingReason(verdict));
      const question = {
        title: joined(t(`look.${look}`), verdict.slotKey),
        text,
        action: t("bay.placeAnyway"),
        danger: true,
      };
      if (!warned && !(await session.confirm(question))) return;
    }
    session.select(null);
    edit(
      (plan) => moveContainer(plan, container.key, slot),
      joined(t("bay.placed", { slot: verdict.slotKey }), t(`look.${look}`)),
    );
  };
}
