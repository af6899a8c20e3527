import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useApp, useSession } from "./useApp";

const SHOWN_MS = 6000;
// A form that closes hands its message to the screen below. One that has been in view is left behind.
const SEEN_MS = 400;

/** The message to show, if any. It is read out to a screen reader, and goes by itself. */
export function useToast() {
  const { store } = useApp().session;
  const toast = useSession((state) => state.toast);
  useEffect(() => {
    if (!toast) return undefined;
    const clear = () => store.getState().toast === toast && store.setState({ toast: null });
    let seen = false;
    const timers = [setTimeout(clear, SHOWN_MS), setTimeout(() => (seen = true), SEEN_MS)];
    AccessibilityInfo.announceForAccessibility(toast.text);
    return () => {
      timers.forEach(clearTimeout);
      if (seen) clear();
    };
  }, [store, toast]);
  return { toast, dismiss: () => store.setState({ toast: null }) };
}
