// A report is `{ title, subtitle, parts }`. toHtml and toWord know how to lay out each type of part.

export const heading = (text) => ({ type: "heading", text });
export const paragraph = (text) => ({ type: "paragraph", text });

/** `columns` is `[[title, share of the width], …]`. A cell's text may have several lines. */
export const table = (columns, rows) => ({ type: "table", columns, rows });

/** A file name from users' text: letters and digits of any script, and nothing that a file system or address would read. */
export function fileNameOf({ title, subtitle }, extension) {
  const words = `${title} ${subtitle}`.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ").trim();
  return `${[...words].slice(0, 60).join("").trim().replaceAll(" ", "-")}.${extension}`;
}

export const lines = (...texts) => texts.filter(Boolean).join("\n");
