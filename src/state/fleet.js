import { createStore } from "zustand/vanilla";
import { Refusal } from "@/src/lib/Refusal";
import { upsert } from "@/src/lib/collections";
import { lapseMarks } from "@/src/verdict/marks";
import { createSavedValue } from "./savedValue";
import { isFleet, isPlan } from "./storedShapes";

const PREFIX = "vessel-";
const UNDO_STEPS = 50;

function summaryOf({ vessel, containers }) {
  const { id, name, bayCount } = vessel;
  return { id, name, bayCount, containers: containers.length, dangerous: containers.filter(({ isDg }) => isDg).length };
}

/** The vessels, and the active one's plan with its undo history. `index` spares start-up from reading the others. */
export function createFleet(storage) {
  const { savedFiles, saveQueue } = storage;
  const index = createSavedValue(storage, "fleet", { activeId: null, vessels: [] }, isFleet);
  const CLOSED = { plan: null, history: [], problem: null, lost: false, opening: false };
  const store = createStore(() => CLOSED);

  const updateIndex = (changes) => {
    const updated = { ...index.get(), ...changes };
    if (JSON.stringify(updated) !== JSON.stringify(index.get())) index.set(updated);
  };
  const list = (plan) =>
    updateIndex({ activeId: plan.vessel.id, vessels: upsert(index.get().vessels, summaryOf(plan)) });

  async function read(id) {
    const unsaved = saveQueue.waiting(PREFIX + id);
    const { data, lost } = unsaved ? { data: unsaved, lost: false } : await savedFiles.load(PREFIX + id, isPlan);
    if (!data) throw new Refusal("damagedFile");
    return { plan: data, lost };
  }

  async function open(id) {
    updateIndex({ activeId: id });
    store.setState({ ...CLOSED, opening: id !== null });
    if (id === null) return;
    const opened = await read(id).catch((problem) => ({ problem }));
    if (index.get().activeId !== id) return;
    store.setState({ ...CLOSED, ...opened });
    if (opened.plan) list(opened.plan);
  }

  function keep(plan, history) {
    store.setState({ plan, history, problem: null, opening: false });
    saveQueue.put(PREFIX + plan.vessel.id, plan);
    list(plan);
  }

  /** The files decide which vessels exist: one that the index has lost is read once for its name. */
  async function listStored() {
    const ids = (await savedFiles.names())
      .filter((name) => name.startsWith(PREFIX))
      .map((name) => name.slice(PREFIX.length));
    const vessels = index.get().vessels.filter(({ id }) => ids.includes(id));
    for (const id of ids.filter((stored) => !vessels.some((vessel) => vessel.id === stored))) {
      vessels.push(
        await read(id).then(
          ({ plan }) => summaryOf(plan),
          () => ({ id, unreadable: true }),
        ),
      );
    }
    return vessels;
  }

  const stillListed = (id) =>
    (index.get().vessels.find((vessel) => vessel.id === id) ?? index.get().vessels[0])?.id ?? null;

  return {
    name: "vessel",
    index,
    store,
    open,
    async load() {
      await index.load();
      try {
        updateIndex({ vessels: await listStored() });
        await open(stillListed(index.get().activeId));
      } catch (error) {
        store.setState({ ...CLOSED, problem: new Refusal("readFailed", { detail: error.message }) });
      }
    },
    add: (plan) => keep(plan, []),
    /** Applies `change(plan)` as one step that can be undone. */
    edit(change) {
      const { plan, history } = store.getState();
      keep(lapseMarks(plan, change(plan)), [...history, plan].slice(-UNDO_STEPS));
    },
    undo() {
      const { history } = store.getState();
      if (history.length) keep(history.at(-1), history.slice(0, -1));
    },
    async remove(id, nextId = null) {
      saveQueue.put(PREFIX + id, null);
      updateIndex({ vessels: index.get().vessels.filter((vessel) => vessel.id !== id) });
      if (index.get().activeId === id) await open(stillListed(nextId));
    },
  };
}
