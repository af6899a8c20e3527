import { useTranslation } from "react-i18next";
import { newContainer } from "@/src/cargo/container";
import { containerNumbered, readContainerForm } from "@/src/cargo/containerForm";
import { deleteEntry, saveContainer, saveEntry } from "@/src/cargo/edits";
import { newEntry } from "@/src/cargo/entry";
import { lookUp, readEntryForm, toEntryForm } from "@/src/cargo/entryForm";
import { containerOf } from "@/src/cargo/plan";
import { useForm } from "./useForm";
import { useEdit, usePlan } from "./usePlan";

/** Edits the entry `entryId`, or starts one, in `containerKey` and from a scanned `unNo` and `hazardClass` if given. */
export function useEntryForm({ entryId, containerKey = null, unNo, hazardClass }) {
  const { t } = useTranslation();
  const plan = usePlan();
  const edit = useEdit();

  function createDraft() {
    const entry = plan.entries.find(({ id }) => id === entryId) ?? newEntry({ containerKey });
    const typed = unNo ? lookUp(toEntryForm(entry), unNo) : toEntryForm(entry);
    return { ...typed, ...(hazardClass && { class: hazardClass }), number: "", sizeFt: 20, type: "closed" };
  }

  function read({ number, sizeFt, type, ...draft }) {
    const known = containerOf(plan, draft.containerKey) ?? containerNumbered(plan, number);
    const fresh =
      !known && readContainerForm(plan, newContainer(`${draft.id}c`), { id: number, sizeFt, type, slot: "" });
    return {
      ...readEntryForm(draft),
      known,
      container: known ?? fresh.container,
      warnings: { number: fresh.warnings?.id },
    };
  }

  const form = useForm(createDraft, read);
  const store = ({ entry, container }) =>
    edit(
      (current) => saveEntry(saveContainer(current, container), { ...entry, containerKey: container.key }),
      t("common.saved"),
    );

  return {
    ...form,
    // Saving an entry makes its marks lapse, so an unchanged one is left alone.
    save: () => (entryId && !form.changed ? form.leave() : form.submit(store)),
    remove() {
      form.leave();
      edit((current) => deleteEntry(current, entryId), t("common.deleted"));
    },
  };
}
