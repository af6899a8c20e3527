import { getDocumentAsync } from "expo-document-picker";

/** Resolves to `{ name, size, bytes() }`, or null. Any file can be picked: content decides the format, not the name. */
export const createPlanPicker = (openPicked) => async () => {
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
  return assets?.length ? { name: assets[0].name, ...openPicked(assets[0]) } : null;
};
