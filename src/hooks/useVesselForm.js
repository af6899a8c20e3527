import { useTranslation } from "react-i18next";
import { changeVessel, strandedBy } from "@/src/cargo/edits";
import { newPlan } from "@/src/cargo/plan";
import { newId } from "@/src/lib/newId";
import { newVessel } from "@/src/vessel/vessel";
import { useApp } from "./useApp";
import { useForm } from "./useForm";
import { useEdit, usePlan } from "./usePlan";

/** What a file cannot tell about a ship, and the officer must answer before a guessed layout counts. */
function questionsAbout(vessel) {
  if (vessel.confirmed) return [];
  return ["holds", "covers", "accommodation", "centreRow", ...(vessel.unseenBays.length ? ["unseenBays"] : [])];
}

const read = ({ name }) => ({ errors: { name: !name.trim() && { code: "name" } } });

export function useVesselForm(isNew) {
  const { t } = useTranslation();
  const { fleet, session, now } = useApp();
  const plan = usePlan();
  const edit = useEdit();
  const form = useForm(() => {
    const vessel = isNew ? newVessel({ id: newId(), createdAt: now() }) : plan.vessel;
    return { name: vessel.name, vessel, open: questionsAbout(vessel) };
  }, read);
  const { name, vessel, open } = form.draft;

  async function save() {
    const saved = { ...vessel, name: name.trim(), confirmed: open.length === 0 };
    const n = isNew ? 0 : strandedBy(plan, saved).length;
    const question = {
      title: t("vessel.strandTitle"),
      text: t("vessel.strandText", { n }),
      action: t("common.save"),
      danger: true,
    };
    if (n > 0 && !(await session.confirm(question))) return;
    form.submit(() =>
      isNew ? fleet.add(newPlan(saved)) : edit((current) => changeVessel(current, saved), t("common.saved")),
    );
  }

  return {
    nameField: form.field("name"),
    vessel,
    open,
    save,
    /** Takes a changed vessel, and the question that the change answers, if any. */
    change: (changed, answered) =>
      form.set({ vessel: changed, open: open.filter((question) => question !== answered) }),
  };
}
