import { createStore } from "zustand/vanilla";

/** A value kept in a document of its own. While that cannot be read, `problem` says why and nothing overwrites it. */
export function createSavedValue({ savedFiles, saveQueue }, name, initial, isWhole) {
  const store = createStore(() => ({ value: initial, problem: null, lost: false }));
  return {
    name,
    store,
    get: () => store.getState().value,
    set(value) {
      store.setState({ value });
      if (!store.getState().problem) saveQueue.put(name, value);
    },
    async load() {
      try {
        const { data, lost } = await savedFiles.load(name, isWhole, { startAfresh: true });
        store.setState({ value: data ?? initial, problem: null, lost });
      } catch (problem) {
        store.setState({ problem });
      }
    },
  };
}
