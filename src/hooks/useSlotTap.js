import { useState } from "react";
import { useTranslation } from "react-i18next";
import { slotOf } from "@/src/cargo/container";
import { freeBlockedCell } from "@/src/cargo/edits";
import { obstacleAt, occupancyOf, occupantsAt } from "@/src/cargo/occupancy";
import { joined } from "@/src/i18n/wordCargo";
import { formatSlot, sameSlot } from "@/src/vessel/slot";
import { useApp } from "./useApp";
import { useEdit } from "./usePlan";

/** What a tap on the detail plan opens: `{ tapped }` to try the container in hand, or `{ containers }` that stand there. */
export function useSlotTap({ survey, selected }) {
  const { t } = useTranslation();
  const { session } = useApp();
  const edit = useEdit();
  const [sheet, setSheet] = useState(null);

  async function offerToFree({ blocked }) {
    const question = { title: formatSlot(blocked), text: t("invalid.blocked"), action: t("bay.free") };
    if (await session.confirm(question)) edit((plan) => freeBlockedCell(plan, blocked), t("common.saved"));
  }

  function tap(slot) {
    const occupancy = occupancyOf(survey.plan);
    const occupants = occupantsAt(occupancy, slot);
    const containers = occupants.filter(({ key }) => key);
    const obstacle = selected && obstacleAt(occupancy, selected, slot);
    const say = (text) => session.toast(joined(formatSlot(slot), text));
    if (selected && !sameSlot(slot, slotOf(selected)))
      return obstacle ? say(t(`invalid.${obstacle}`)) : setSheet({ tapped: slot });
    if (containers.length) return setSheet({ containers });
    return occupants.length ? offerToFree(occupants[0]) : say(t("bay.pickFirst"));
  }

  return {
    sheet,
    tap,
    type: () => (selected ? setSheet({ tapped: null }) : session.toast(t("bay.pickFirst"))),
    close: () => setSheet(null),
  };
}
