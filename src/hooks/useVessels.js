import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { wordVesselName } from "@/src/i18n/wordCargo";
import { useApp } from "./useApp";

export function useVessels() {
  const { t } = useTranslation();
  const { fleet, session, deleteVessel } = useApp();
  return {
    ...useStore(fleet.index.store, (state) => state.value),
    open: fleet.open,
    reload: fleet.load,
    async remove(vessel) {
      const question = {
        title: wordVesselName(t, vessel),
        text: t("vessel.deleteText"),
        action: t("common.delete"),
        danger: true,
      };
      if (await session.confirm(question)) await deleteVessel(vessel.id);
    },
  };
}
