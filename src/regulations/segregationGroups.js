export const SEGREGATION_GROUPS = Array.from({ length: 18 }, (_, index) => `SGG${index + 1}`);
export const ACIDS = "SGG1";

/** Shipping papers write SGG1a for strong acids, which segregate as any acid does. */
export const tidyGroup = (text) =>
  text
    .toUpperCase()
    .replace(/\s/g, "")
    .replace(/^SGG1A$/, ACIDS);
