import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Refusal } from "@/src/lib/Refusal";

// Enough to read a seal number, and small enough that 30 photos make a PDF that a ship can mail.
const LONG_SIDE = 1200;
const QUALITY = 0.6;

const firstPhoto = ({ assets }) => assets?.[0] ?? null;

/** `take` and `choose` resolve to `{ uri, width, height }`, or null if the officer backs out. */
export const camera = {
  async take() {
    if (!(await requestCameraPermissionsAsync()).granted) throw new Refusal("cameraDenied");
    return firstPhoto(await launchCameraAsync({ mediaTypes: ["images"] }));
  },
  choose: async () => firstPhoto(await launchImageLibraryAsync({ mediaTypes: ["images"] })),
  /** A scaled-down JPEG, as base64. */
  async shrink({ uri, width, height }) {
    const size =
      width >= height ? { width: Math.min(width || LONG_SIDE, LONG_SIDE) } : { height: Math.min(height, LONG_SIDE) };
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY, base64: true })).base64;
  },
};
