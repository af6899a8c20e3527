/** How each layer of a bay drawing is painted, bottom layer first, for cells of this size. */
export function planLayers(palette, cell) {
  const line = (stroke, strokeWidth = Math.max(0.7, cell / 14)) => ({
    fill: "none",
    stroke,
    strokeWidth,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  });
  const border = Math.min(3, cell / 6);
  const looks = Object.keys(palette.slots);
  return {
    empty: { fill: palette.card, stroke: palette.outline, strokeWidth: 0.5 },
    general: { fill: palette.cargo },
    generalMark: line(palette.cargoMark, Math.max(0.5, cell / 28)),
    ...Object.fromEntries(looks.map((look) => [look, { fill: palette.slots[look] }])),
    ...Object.fromEntries(looks.map((look) => [`${look}Mark`, line(palette.slotMarks[look])])),
    redBorder: { ...line(palette.violationBorder, border), strokeLinejoin: "miter" },
    dangerous: { fill: palette.dark ? palette.outline : palette.ink },
    dangerousMark: line(palette.cargoMark),
    reserved: { fill: palette.fills.accent, stroke: palette.accent, strokeWidth: 1, strokeDasharray: "2 2" },
    plainDiamond: { fill: palette.dark ? palette.ink : palette.card },
    ...Object.fromEntries(looks.map((look) => [`${look}Diamond`, { fill: palette.slots[look] }])),
    violating: { ...line(palette.slots.red, border), strokeLinejoin: "miter" },
    selected: line(palette.accent, Math.max(1.5, border)),
  };
}

export const diamondInk = (palette, look) => palette.slotMarks[look] ?? (palette.dark ? palette.onInk : palette.ink);

export const COVER_DASHES = { tight: undefined, partly: "7 2", none: "2 4" };
