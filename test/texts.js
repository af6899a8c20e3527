export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** A locale as `{ "dotted.key": text }`. */
export const flatTexts = (texts, prefix = "") =>
  Object.fromEntries(
    Object.entries(texts).flatMap(([key, value]) =>
      typeof value === "string" ? [[prefix + key, value]] : Object.entries(flatTexts(value, `${prefix}${key}.`)),
    ),
  );
