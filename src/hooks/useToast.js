import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useApp, useSession } from "./useApp";

const SHOWN_MS = 6000;

/** The message to show, if any. It is read out to a screen reader, and goes by itself. */
export function useToast() {
  const { store } = useApp().session;
  const toast = useSession((state) => state.toast);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => store.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [store, toast]);
  return { toast, dismiss: () => store.setState({ toast: null }) };
}
