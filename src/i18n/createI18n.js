// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { LANGUAGES } from "./languages";

export const directionOf = (language) => (language === "ar" ? "rtl" : "ltr");

/**
 * Inside right-to-left text a slot such as 14-01-86 would read backwards, so each value is isolated.
 * A text that opens with a Latin word is marked, or the whole of it would run left to right.
 */
const markDirections = (text) => text.replace(/^[\w{]/, "\u200f$&").replace(/\{\{\w+\}\}/g, "\u2068$&\u2069");

const isolateValues = (texts) =>
  JSON.parse(JSON.stringify(texts), (key, value) => (typeof value === "string" ? markDirections(value) : value));

const bundledLanguages = {
  type: "backend",
  init() {},
  read(language, namespace, done) {
    const texts = LANGUAGES[language].load();
    done(null, directionOf(language) === "rtl" ? isolateValues(texts) : texts);
  },
};

export function createI18n(language = "en") {
  const i18n = createInstance().use(bundledLanguages);
  i18n.init({
    lng: language,
    fallbackLng: false,
    load: "currentOnly",
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
