import { createStore } from "zustand/vanilla";

/** What is not saved: the container in hand, the slot under the finger, today's date, and whatever lies over the screen. */
export function createSession(today) {
  const store = createStore(() => ({
    today,
    selectedKey: null,
    dragging: false,
    hover: null,
    toast: null,
    question: null,
    unlocking: null,
    marking: null,
  }));
  return {
    store,
    select: (selectedKey) => store.setState({ selectedKey }),
    /** `undo`, if given, is offered beside the text. */
    toast: (text, undo) => store.setState({ toast: { text, undo } }),
    /** Asks `{ title, text, action, danger }` and resolves to the answer. */
    confirm: (question) =>
      new Promise((resolve) => {
        const answer = (yes) => {
          store.setState({ question: null });
          resolve(yes);
        };
        store.setState({ question: { ...question, answer } });
      }),
  };
}
