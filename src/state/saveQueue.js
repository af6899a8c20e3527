import { createStore } from "zustand/vanilla";

// Long enough for the screen to show an edit before its file is written.
const DELAY_MS = 50;

/** Writes documents one at a time, the latest version of each. What fails stays queued, and `error` says why. */
export function createSaveQueue(savedFiles) {
  const store = createStore(() => ({ error: null }));
  const pending = new Map();
  let running = Promise.resolve();
  let timer = null;
  let held = false;

  async function writePending() {
    let error = null;
    for (const name of [...pending.keys()]) {
      const data = pending.get(name);
      try {
        await (data === null ? savedFiles.remove(name) : savedFiles.save(name, data));
        if (pending.get(name) === data) pending.delete(name);
      } catch (failure) {
        error = failure;
      }
    }
    store.setState({ error });
  }

  function flush() {
    clearTimeout(timer);
    timer = null;
    return (running = running.then(writePending));
  }

  function schedule() {
    if (!held && pending.size > 0) timer ??= setTimeout(flush, DELAY_MS);
  }

  return {
    store,
    flush,
    waiting: (name) => pending.get(name),
    /** Null removes the document. */
    put(name, data) {
      pending.set(name, data);
      schedule();
    },
    /** Keeps writing out of the way of a drag. */
    hold(hold) {
      held = hold;
      clearTimeout(timer);
      timer = null;
      schedule();
    },
  };
}
