import { readFileSync, readdirSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { PLURAL_SUFFIX, flatTexts } from "@/test/texts";

const FOLDER = "src/i18n/locales";
const read = (file) => flatTexts(JSON.parse(readFileSync(`${FOLDER}/${file}`, "utf8")));
const placeholders = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
const english = read("en.json");
const sourceOf = (key) => english[key.replace(PLURAL_SUFFIX, "_other")];

describe.each(readdirSync(FOLDER).filter((file) => file !== "en.json"))("locale %s", (file) => {
  test("has every key and every plural form of its language, and no others", () => {
    const forms = new Intl.PluralRules(file.replace(".json", "")).resolvedOptions().pluralCategories;
    const wanted = Object.keys(english).flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));
    expect(Object.keys(read(file)).sort()).toEqual([...new Set(wanted)].sort());
  });

  test("keeps every placeholder", () => {
    for (const [key, text] of Object.entries(read(file))) {
      expect(text.trim(), key).not.toBe("");
      expect(placeholders(text), key).toEqual(placeholders(sourceOf(key)));
    }
  });

  test("leaves no sentence in English", () => {
    const isSentence = (text) => text.replace(/\{\{.*?\}\}/g, "").match(/[a-z]{2,}/gi)?.length > 3;
    expect(Object.entries(read(file)).filter(([key, text]) => text === sourceOf(key) && isSentence(text))).toEqual([]);
  });

  test("tells the four levels and the four looks apart", () => {
    const texts = Object.entries(read(file)).filter(([key]) => /^(level|look)\./.test(key));
    expect(new Set(texts.map(([, text]) => text)).size).toBe(8);
  });
});
