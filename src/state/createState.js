import dayjs from "dayjs";
import { photosOf } from "@/src/checklist/checklist";
import { createPhotos } from "@/src/services/photos";
import { NO_ENTITLEMENT, createPurchases } from "@/src/services/purchases";
import { createSavedFiles } from "@/src/services/savedFiles";
import { createFleet } from "./fleet";
import { createSaveQueue } from "./saveQueue";
import { createSavedValue } from "./savedValue";
import { createSession } from "./session";
import { areChecklists, areCompanyRules, isEntitlement, isSettings } from "./storedShapes";
import { createVerdictCache } from "./verdictCache";

const today = () => dayjs().format("YYYY-MM-DD");
const now = () => dayjs().toISOString();

/** Every store and service of one running app, built on the parts that its entry hands in. */
export function createState({ files, billing, camera }) {
  const savedFiles = createSavedFiles(files);
  const saveQueue = createSaveQueue(savedFiles);
  const storage = { savedFiles, saveQueue };
  const settings = createSavedValue(storage, "settings", { language: null, theme: "system" }, isSettings);
  const entitlement = createSavedValue(storage, "entitlement", NO_ENTITLEMENT, isEntitlement);
  const companyRules = createSavedValue(storage, "rules", [], areCompanyRules);
  const checklists = createSavedValue(storage, "checklists", [], areChecklists);
  const fleet = createFleet(storage);
  const session = createSession(today());
  const photos = createPhotos({ files, camera });
  const documents = [settings, entitlement, companyRules, checklists, fleet];

  // A toast's Undo is for the edit that it names, so it goes with the next one.
  fleet.store.subscribe(({ plan }, before) => {
    if (plan !== before.plan) session.store.setState({ toast: null });
  });

  // "Saved" must not stand beside the news that it was not.
  saveQueue.store.subscribe(({ error }) => {
    if (error) session.store.setState({ toast: null });
  });

  async function deleteChecklists(chosen) {
    const gone = checklists.get().filter(chosen);
    if (gone.length) checklists.set(checklists.get().filter((checklist) => !chosen(checklist)));
    await Promise.allSettled(gone.flatMap(photosOf).map(photos.remove));
  }

  return {
    saveQueue,
    documents,
    settings,
    entitlement,
    companyRules,
    checklists,
    fleet,
    session,
    photos,
    now,
    deleteChecklists,
    purchases: createPurchases({ billing, cache: entitlement, now }),
    verdicts: createVerdictCache(),
    load: () => Promise.all(documents.map((document) => document.load())),
    refreshDate: () => session.store.setState({ today: today() }),
    deleteVessel: (id) => Promise.all([deleteChecklists((checklist) => checklist.vesselId === id), fleet.remove(id)]),
  };
}
