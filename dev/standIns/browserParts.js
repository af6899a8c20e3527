import { camera } from "@/src/device/camera";
import { createPlanPicker } from "@/src/device/planPicker";
import { Refusal } from "@/src/lib/Refusal";
import { createBilling } from "./billing";
import { createBrowserFiles } from "./browserFiles";
import { createBrowserPrinter } from "./browserPrinter";
import { createRecognizer } from "./recognizer";

// Switches come from the page's address, and are read at each use. docs/development.md lists them.
const switched = (name) => new URLSearchParams(window.location.search).get(name);

export function createBrowserParts() {
  return {
    files: createBrowserFiles(() => switched("disk") === "full"),
    billing: createBilling(() => switched("store")),
    recognize: createRecognizer(() => switched("scan")),
    printer: createBrowserPrinter(() => switched("print") === "fail"),
    pickPlan: createPlanPicker(({ file }) => ({
      size: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
    })),
    camera: {
      ...camera,
      take: () => (switched("camera") === "denied" ? Promise.reject(new Refusal("cameraDenied")) : camera.take()),
    },
  };
}
