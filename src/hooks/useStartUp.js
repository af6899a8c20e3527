import { useFonts } from "expo-font";
import { getLocales } from "expo-localization";
import { useEffect, useState } from "react";
import { AppState, useColorScheme } from "react-native";
import { useStore } from "zustand";
import { chooseLanguage } from "@/src/i18n/chooseLanguage";
import { createI18n } from "@/src/i18n/createI18n";
import { FONT_FILES } from "@/src/theme/fonts";
import { PALETTES } from "@/src/theme/tokens";

const DATE_CHECK_MS = 60_000;

export const languageFor = ({ language }) =>
  chooseLanguage([language, ...getLocales().map((locale) => locale.languageTag)]);

/** Loads fonts, saved data and the language, then keeps the date fresh and saves before the app goes to the background. */
export function useStartUp(app) {
  const [i18n, setI18n] = useState(null);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const theme = useStore(app.settings.store, (state) => state.value.theme);
  const scheme = useColorScheme();

  useEffect(() => {
    app.load().then(() => setI18n(createI18n(languageFor(app.settings.get()))));
    const timer = setInterval(app.refreshDate, DATE_CHECK_MS);
    const subscription = AppState.addEventListener("change", () => {
      app.saveQueue.flush();
      app.refreshDate();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [app]);

  return {
    ready: Boolean(i18n && (fontsLoaded || fontError)),
    i18n,
    palette: PALETTES[theme] ?? PALETTES[scheme === "dark" ? "night" : "day"],
  };
}
