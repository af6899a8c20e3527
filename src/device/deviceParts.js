import { camera } from "./camera";
import { files, openPicked } from "./files";
import { warnByTouch } from "./haptics";
import { createPlanPicker } from "./planPicker";
import { printer } from "./printer";

/** Every part but the recogniser, whose native module throws on import where it is not built in. */
export const deviceParts = { files, camera, printer, warnByTouch, pickPlan: createPlanPicker(openPicked) };
