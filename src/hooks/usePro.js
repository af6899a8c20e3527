import { useState } from "react";
import { useTranslation } from "react-i18next";
import { awaitsPlacing, placeReserved } from "@/src/cargo/edits";
import { useApp, useSaved, useSession } from "./useApp";
import { useEdit } from "./usePlan";

/** `gate(action)` runs the action with Pro. Without it, the unlock sheet opens and the action waits for the purchase. */
export function usePro() {
  const { session } = useApp();
  const { pro } = useSaved("entitlement");
  return { pro, gate: (action) => (pro ? action?.() : session.store.setState({ unlocking: { action } })) };
}

export function usePurchase() {
  const { t } = useTranslation();
  const { purchases, session, fleet } = useApp();
  const edit = useEdit();
  const [attempt, setAttempt] = useState(null);

  async function offerPlacing() {
    const n = fleet.store.getState().plan?.containers.filter(awaitsPlacing).length;
    if (
      n &&
      (await session.confirm({
        title: t("pro.unlocked"),
        text: t("home.unchecked", { n }),
        action: t("home.placeAll"),
      }))
    ) {
      edit(placeReserved, t("home.placedAll"));
    }
  }

  async function ask(method) {
    setAttempt({ method, busy: true });
    const { ok, reason } = await purchases[method]();
    setAttempt({ method, reason });
    if (!ok) return;
    const { unlocking } = session.store.getState();
    session.store.setState({ unlocking: null });
    session.toast(t("pro.unlocked"));
    await (unlocking?.action ?? offerPlacing)();
  }

  return { ...attempt, buy: () => ask("purchasePro"), restore: () => ask("restore"), retry: () => ask(attempt.method) };
}

export function useUnlocking() {
  const { store } = useApp().session;
  return { open: useSession((state) => state.unlocking !== null), close: () => store.setState({ unlocking: null }) };
}
