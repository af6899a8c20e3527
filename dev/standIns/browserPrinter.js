/** A PDF's page opens in a new tab, ready for the browser's own printing. Other files download. */
export function createBrowserPrinter(fails) {
  function follow(attributes) {
    if (fails()) throw new Error("The stand-in printer was set to fail.");
    Object.assign(document.createElement("a"), attributes).click();
  }
  return {
    sharePdf: async (html) =>
      follow({ href: URL.createObjectURL(new Blob([html], { type: "text/html" })), target: "_blank" }),
    shareFile: async (base64, name, mimeType) => follow({ href: `data:${mimeType};base64,${base64}`, download: name }),
  };
}
