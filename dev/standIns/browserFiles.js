import { del, get, keys, set } from "idb-keyval";

/** The document folder, in IndexedDB. */
export function createBrowserFiles(isFull) {
  return {
    list: () => keys(),
    read: async (name) => (await get(name)) ?? null,
    async write(name, text) {
      if (isFull()) throw new Error("No space left on device");
      await set(name, text);
    },
    async move(from, to) {
      await set(to, await get(from));
      await del(from);
    },
    remove: (name) => del(name),
  };
}
