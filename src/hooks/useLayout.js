import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { directionOf } from "@/src/i18n/createI18n";

export function useLandscape() {
  const { width, height } = useWindowDimensions();
  return width > height;
}

export const useDirection = () => directionOf(useTranslation().i18n.language);

/** `[size, onLayout]`. A screen that is covered reports no size, and keeps the one it had. */
export function useMeasured() {
  const [size, setSize] = useState(null);
  const onLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && (layout.width !== size?.width || layout.height !== size?.height)) setSize(layout);
  };
  return [size, onLayout];
}
