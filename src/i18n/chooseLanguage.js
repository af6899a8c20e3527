import { LANGUAGES } from "./languages";

const OTHER_CODES = { no: "nb", nn: "nb", tl: "fil", in: "id" };

function languageOf(tag) {
  const [code] = tag.split("-");
  if (code !== "zh") return OTHER_CODES[code] ?? code;
  return /-(Hant|TW|HK|MO)/.test(tag) && !tag.includes("-Hans") ? "zh-Hant" : "zh-Hans";
}

/** The first of these tags, best first, that the app speaks. */
export const chooseLanguage = (tags) =>
  tags
    .filter(Boolean)
    .map(languageOf)
    .find((language) => language in LANGUAGES) ?? "en";
