import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { IBMPlexSans_700Bold } from "@expo-google-fonts/ibm-plex-sans/700Bold";
import { JetBrainsMono_600SemiBold } from "@expo-google-fonts/jetbrains-mono/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { Platform } from "react-native";

export const FONT_FILES = {
  IBMPlexSans_400Regular,
  IBMPlexSans_600SemiBold,
  IBMPlexSans_700Bold,
  JetBrainsMono_600SemiBold,
  ...Ionicons.font,
};

// A phone falls back to its own font for other scripts. A browser has to be told to.
const family = (name) => Platform.select({ web: `${name}, sans-serif`, default: name });

export const FONTS = {
  regular: family("IBMPlexSans_400Regular"),
  semibold: family("IBMPlexSans_600SemiBold"),
  bold: family("IBMPlexSans_700Bold"),
  mono: family("JetBrainsMono_600SemiBold"),
};
