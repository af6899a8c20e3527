import { useTranslation } from "react-i18next";
import { useApp, useSaved } from "./useApp";
import { languageFor } from "./useStartUp";

export function useSettings() {
  const { settings } = useApp();
  const { i18n } = useTranslation();
  return {
    ...useSaved("settings"),
    setTheme: (theme) => settings.set({ ...settings.get(), theme }),
    /** Null follows the device. */
    setLanguage(language) {
      settings.set({ ...settings.get(), language });
      i18n.changeLanguage(languageFor({ language }));
    },
  };
}
