import { createContext, use } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);

/** The running app's stores and parts. Screens use the narrower hooks instead. */
export const useApp = () => use(AppContext);

export const useSession = (select) => useStore(useApp().session.store, select);

/** The value of a saved document: "settings", "entitlement", "companyRules" or "checklists". */
export const useSaved = (name) => useStore(useApp()[name].store, (state) => state.value);
