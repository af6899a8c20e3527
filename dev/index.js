import { registerRootComponent, requireOptionalNativeModule } from "expo";
import { Platform } from "react-native";
import { createApp } from "@/app/createApp";
import { deviceParts } from "@/src/device/deviceParts";
import { createBilling } from "./standIns/billing";
import { createBrowserParts } from "./standIns/browserParts";
import { createRecognizer } from "./standIns/recognizer";

function phoneParts() {
  // Expo Go has no recogniser; a development build has the real one.
  const recognize = requireOptionalNativeModule("ExpoMlkitOcr")
    ? require("@/src/device/recognize").recognize
    : createRecognizer();
  return { billing: createBilling(), recognize };
}

registerRootComponent(createApp({ ...deviceParts, ...(Platform.OS === "web" ? createBrowserParts() : phoneParts()) }));
