import escape from "escape-html";

const STYLE = `
@page { size: A4; margin: 14mm 13mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9pt/1.4 -apple-system, Roboto, Arial, sans-serif; color: #000; background: #fff; max-width: 184mm; margin: 0 auto; }
h1 { font-size: 20pt; margin: 0 0 8pt; overflow-wrap: anywhere; }
h2 { font-size: 12pt; margin: 14pt 0 5pt; border-bottom: 1.5pt solid #000; break-after: avoid; }
p { margin: 4pt 0; }
table { border-collapse: collapse; table-layout: fixed; }
tr, figure { break-inside: avoid; }
.list { width: 100%; margin: 6pt 0; }
.list th, .list td { border: 0.5pt solid #999; padding: 2pt 4pt; text-align: start; vertical-align: top; white-space: pre-line; overflow-wrap: anywhere; }
.list td { unicode-bidi: plaintext; }
.list th { background: #eee; font-size: 8pt; }
figure { display: inline-block; vertical-align: top; margin: 4pt 5pt 4pt 0; }
figcaption { font-weight: bold; font-size: 8pt; }
.photo { width: 58mm; } .photo img { max-width: 100%; max-height: 70mm; }
.bay td, .bay th { width: 6.8mm; height: 4.8mm; padding: 0; font-size: 6.5pt; line-height: 1; text-align: center; }
.bay th { font-weight: normal; }
.bay td { border: 0.5pt solid #999; }
.bay .general { background: #ddd; color: #444; }
.bay .dangerous, .bay .violation { border: 1.5pt solid #000; font-weight: bold; }
.bay .violation { background: #000; color: #fff; }`;

const all = (items, write) => items.map(write).join("");

const WRITERS = {
  heading: ({ text }) => `<h2>${escape(text)}</h2>`,
  paragraph: ({ text }) => `<p>${escape(text)}</p>`,
  table({ columns, rows }) {
    const head = all(columns, ([title, share]) => `<th style="width:${share}%">${escape(title)}</th>`);
    const body = all(rows, (cells) => `<tr>${all(cells, (text) => `<td>${escape(text)}</td>`)}</tr>`);
    return `<table class="list"><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
  },
  bay({ title, rows, tiers }) {
    const cell = ({ kind, text }) => `<td class="${kind}">${escape(text)}</td>`;
    const grid = all(tiers, ({ label, cells }) => `<tr><th>${label}</th>${all(cells, cell)}</tr>`);
    const scale = `<tr><th></th>${all(rows, (row) => `<th>${row}</th>`)}</tr>`;
    return `<figure><figcaption>${escape(title)}</figcaption><table class="bay" dir="ltr">${scale}${grid}</table></figure>`;
  },
  photos: ({ pictures }) =>
    all(
      pictures,
      ({ source, caption }) =>
        `<figure class="photo"><img alt="" src="${escape(source)}"><figcaption>${escape(caption)}</figcaption></figure>`,
    ),
};

export function toHtml({ title, subtitle, parts }, { language, direction }) {
  const head = `<meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}</style>`;
  const body = `<p>${escape(subtitle)}</p><h1>${escape(title)}</h1>${all(parts, (part) => WRITERS[part.type](part))}`;
  return `<!DOCTYPE html><html lang="${language}" dir="${direction}"><head>${head}</head><body>${body}</body></html>`;
}
