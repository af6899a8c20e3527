import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { changeItem, isUntouched, newChecklist } from "@/src/checklist/checklist";
import { wordError } from "@/src/i18n/wordError";
import { Refusal } from "@/src/lib/Refusal";
import { newId } from "@/src/lib/newId";
import { checklistReport } from "@/src/reports/checklistReport";
import { useApp, useSaved } from "./useApp";
import { useReport } from "./useReport";
import { useVessels } from "./useVessels";

export function useChecklists() {
  const { checklists, now } = useApp();
  const { activeId, vessels } = useVessels();
  return {
    checklists: useSaved("checklists"),
    vesselNameOf: (checklist) => vessels.find(({ id }) => id === checklist.vesselId)?.name,
    create() {
      const id = newId();
      checklists.set([newChecklist({ id, vesselId: activeId, createdAt: now() }), ...checklists.get()]);
      return id;
    },
  };
}

/** One checklist. Every change is saved at once, and one left blank is dropped. */
export function useChecklist(id) {
  const { t } = useTranslation();
  const { checklists, photos, camera, session, now, deleteChecklists } = useApp();
  const navigation = useNavigation();
  const all = useChecklists();
  const checklist = all.checklists.find((other) => other.id === id);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => deleteChecklists((other) => other.id === id && isUntouched(other))),
    [navigation, deleteChecklists, id],
  );

  const update = (change) => checklists.set(checklists.get().map((other) => (other.id === id ? change(other) : other)));
  const updateItem = (item, change) => update((current) => changeItem(current, item, change, now()));

  const report = useReport(async (words) => {
    const sources = new Map();
    for (const { stage, idx, photoUris } of checklist.items) {
      const missing = () => Promise.reject(new Refusal("itemPhotoMissing", { item: `${stage}.${idx}` }));
      for (const name of photoUris) sources.set(name, await photos.read(name).catch(missing));
    }
    return checklistReport(words, checklist, { vesselName: all.vesselNameOf(checklist), photos: sources });
  });

  return {
    checklist,
    report,
    set: (fields) => update((current) => ({ ...current, ...fields })),
    setItem: (item, fields) => updateItem(item, () => fields),
    async addPhoto(item, source) {
      try {
        const picked = await camera[source]();
        const name = picked && (await photos.keep(picked));
        if (name) updateItem(item, ({ photoUris }) => ({ photoUris: [...photoUris, name] }));
      } catch (error) {
        session.toast(wordError(t, error));
      }
    },
    async removePhoto(item, name) {
      if (!(await session.confirm({ title: t("checklist.removePhoto"), action: t("common.delete"), danger: true })))
        return;
      updateItem(item, ({ photoUris }) => ({ photoUris: photoUris.filter((other) => other !== name) }));
      await photos.remove(name);
    },
    async remove() {
      if (!(await session.confirm({ title: t("checklist.deleteTitle"), action: t("common.delete"), danger: true })))
        return;
      navigation.goBack();
      await deleteChecklists((other) => other.id === id);
    },
  };
}
