import { readFileSync } from "node:fs";
import { planFromFile } from "@/src/baplie/importPlan";
import { decodeFile, readBaplie } from "@/src/baplie/readBaplie";

export const NOW = "2027-01-07T06:00:00.000Z";

export const textOf = (path) => decodeFile(readFileSync(path));

export const SAMPLE = textOf("dev/samples/baltic-tern.edi");

/** A BAPLIE 2.2 around these segments. */
export function message(...segments) {
  const body = ["UNH+1+BAPLIE:D:95B:UN:SMDG22", "TDT+20+1++++++X:103::TEST TRADER", ...segments];
  return `${["UNB+UNOA:2+A+B+270107:0600+1", ...body, `UNT+${body.length + 1}+1`, "UNZ+1+1"].join("'\n")}'\n`;
}

export const importText = (text, options) =>
  planFromFile(readBaplie(text), { id: "v1", now: NOW, placeDg: true, ...options });

export function refusalOf(action) {
  try {
    action();
  } catch (error) {
    if (error.name !== "Refusal") throw error;
    return { code: error.code, ...error.values };
  }
  return null;
}
