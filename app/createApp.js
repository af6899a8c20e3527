import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmSheet } from "@/src/components/overlays/ConfirmSheet";
import { MarkSheet } from "@/src/components/overlays/MarkSheet";
import { UnlockSheet } from "@/src/components/overlays/UnlockSheet";
import { Direction } from "@/src/components/ui";
import { AppContext } from "@/src/hooks/useApp";
import { useStartUp } from "@/src/hooks/useStartUp";
import { createState } from "@/src/state/createState";
import { PaletteContext } from "@/src/theme/usePalette";
import { Navigation } from "./Navigation";

/** The app, built on the parts that its entry hands in. docs/architecture.md lists them. */
export function createApp({ files, billing, ...parts }) {
  const app = { ...parts, ...createState({ files, billing, camera: parts.camera }) };
  preventAutoHideAsync();

  return function Stowlight() {
    const { ready, i18n, palette } = useStartUp(app);
    if (!ready) return null;
    return (
      <AppContext value={app}>
        <PaletteContext value={palette}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView onLayout={() => hideSplashScreen()}>
              <SafeAreaProvider>
                <StatusBar style={palette.dark ? "light" : "dark"} />
                <Direction style={{ flex: 1, backgroundColor: palette.page }}>
                  <Navigation />
                </Direction>
                <UnlockSheet />
                <MarkSheet />
                <ConfirmSheet />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </PaletteContext>
      </AppContext>
    );
  };
}
