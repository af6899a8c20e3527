import { recognizeText } from "expo-mlkit-ocr";

export async function recognize(imageUri) {
  const { text } = await recognizeText(imageUri);
  return { text };
}
