import { createContext, use } from "react";
import { oncePer } from "@/src/lib/collections";
import { PALETTES } from "./tokens";

export const PaletteContext = createContext(PALETTES.day);

export const usePalette = () => use(PaletteContext);

/** A hook for a style sheet that depends on the palette. Each is built once for day and once for night. */
export function themed(createStyles) {
  const stylesFor = oncePer(createStyles);
  return function useStyles() {
    return stylesFor(usePalette());
  };
}
