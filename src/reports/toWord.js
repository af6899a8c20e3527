import {
  Document,
  HeadingLevel,
  Packer,
  Paragraph,
  Table,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
} from "docx";

export const WORD_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document";

// Twentieths of a point, on A4.
const MARGIN = 750;
const PAGE_WIDTH = 11906 - 2 * MARGIN;
const CELL_WIDTH = 460;

const HEAVY = { style: "single", size: 12, color: "000000" };
const BOXED = { borders: { top: HEAVY, bottom: HEAVY, left: HEAVY, right: HEAVY } };
const CELL_LOOKS = {
  general: { cell: { shading: { fill: "DDDDDD" } } },
  dangerous: { cell: BOXED, run: { bold: true } },
  violation: { cell: { ...BOXED, shading: { fill: "000000" } }, run: { bold: true, color: "FFFFFF" } },
};

const STYLES = {
  default: {
    document: { run: { font: "Arial", size: 17 } },
    title: { run: { size: 40, bold: true }, paragraph: { spacing: { after: 120 } } },
    heading1: {
      run: { size: 24, bold: true, color: "000000" },
      paragraph: { spacing: { before: 280, after: 100 }, keepNext: true },
    },
  },
  paragraphStyles: [
    {
      id: "Slot",
      name: "Slot",
      run: { size: 13 },
      paragraph: { alignment: "center", keepNext: true, spacing: { before: 40, after: 40 } },
    },
  ],
};

// XML has no way to write most control characters, and Word refuses a file that holds one.
const printable = (text) => text.replace(/[\p{Cc}\ufffe\uffff]/gu, " ");

const fixedTable = (columnWidths, options) =>
  new Table({
    layout: TableLayoutType.FIXED,
    columnWidths,
    width: { size: columnWidths.reduce((a, b) => a + b), type: WidthType.DXA },
    ...options,
  });

function createWriters(rightToLeft) {
  const write = (text, options, run) =>
    new Paragraph({
      ...options,
      bidirectional: rightToLeft,
      children: text
        .split("\n")
        .map((line, at) => new TextRun({ ...run, text: printable(line), break: at ? 1 : undefined })),
    });

  const slotCell = ({ kind, text }) =>
    new TableCell({
      ...CELL_LOOKS[kind]?.cell,
      children: [
        new Paragraph({ style: "Slot", children: text ? [new TextRun({ text, ...CELL_LOOKS[kind]?.run })] : [] }),
      ],
    });
  const slotRow = (label, cells) =>
    new TableRow({ cantSplit: true, children: [{ text: label }, ...cells].map(slotCell) });

  return {
    title: ({ text }) => write(text, { heading: HeadingLevel.TITLE }),
    heading: ({ text }) => write(text, { heading: HeadingLevel.HEADING_1 }),
    paragraph: ({ text }) => write(text, { spacing: { after: 80 } }),
    table({ columns, rows }) {
      const titleCell = ([title]) =>
        new TableCell({ shading: { fill: "EEEEEE" }, children: [write(title, { keepNext: true }, { bold: true })] });
      const head = new TableRow({ tableHeader: true, children: columns.map(titleCell) });
      const body = rows.map(
        (cells) =>
          new TableRow({ cantSplit: true, children: cells.map((text) => new TableCell({ children: [write(text)] })) }),
      );
      const widths = columns.map(([, share]) => Math.floor((PAGE_WIDTH * share) / 100));
      const margins = { top: 40, bottom: 40, left: 70, right: 70 };
      return [fixedTable(widths, { rows: [head, ...body], margins, visuallyRightToLeft: rightToLeft }), write("")];
    },
    bay({ title, rows, tiers }) {
      const widths = Array(rows.length + 1).fill(Math.min(CELL_WIDTH, Math.floor(PAGE_WIDTH / (rows.length + 1))));
      const grid = [
        slotRow(
          "",
          rows.map((text) => ({ text })),
        ),
        ...tiers.map(({ label, cells }) => slotRow(label, cells)),
      ];
      return [write(title, { keepNext: true }, { bold: true }), fixedTable(widths, { rows: grid }), write("")];
    },
  };
}

/** Resolves to the file as base64, which is one of the two forms that docx can make on Hermes. */
export function toWord({ title, subtitle, parts }, { direction }) {
  const writers = createWriters(direction === "rtl");
  const opening = [
    { type: "paragraph", text: subtitle },
    { type: "title", text: title },
  ];
  const children = [...opening, ...parts].flatMap((part) => writers[part.type](part));
  const page = { margin: { top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN } };
  return Packer.toBase64String(
    new Document({ creator: "Stowlight", styles: STYLES, sections: [{ properties: { page }, children }] }),
  );
}
