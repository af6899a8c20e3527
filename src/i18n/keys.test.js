import { readFileSync, readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { PROVISIONS } from "@/src/regulations/provisions";
import { SEGREGATION_GROUPS } from "@/src/regulations/segregationGroups";
import { newChecklist } from "@/src/checklist/checklist";
import { NEEDS } from "@/src/verdict/distance/needs";
import { DOUBTS } from "@/src/verdict/doubts";
import { LOAD_RULES, SLOT_RULES } from "@/src/verdict/ownReasons";
import { PAIR_RULES } from "@/src/verdict/requirements";
import { PLURAL_SUFFIX, flatTexts } from "@/test/texts";
import { chooseLanguage } from "./chooseLanguage";
import { createI18n } from "./createI18n";
import { LANGUAGES } from "./languages";
import english from "./locales/en.json";

const isSource = (path) => path.endsWith(".js") && !path.endsWith(".test.js");
const paths = ["app", "src"].flatMap((folder) =>
  readdirSync(folder, { recursive: true }).map((path) => `${folder}/${path}`),
);
const code = paths
  .filter(isSource)
  .map((path) => readFileSync(path, "utf8"))
  .join("\n");
const found = (pattern) => [...code.matchAll(pattern)].map((match) => match[1]);

// app.config.js reads the permission texts.
const keys = Object.keys(flatTexts(english))
  .map((key) => key.replace(PLURAL_SUFFIX, ""))
  .filter((key) => !key.startsWith("permission."));
const spelledOut = found(new RegExp(`"((?:${Object.keys(english).join("|")})\\.[\\w.]+)"`, "g"));

const provisionKeys = ({ note, condition, ordinaryCargo }) => [
  note && `note.${note}`,
  condition && `if.${condition}`,
  ordinaryCargo && `cargo.${ordinaryCargo.name}`,
];
const fromData = [
  ...[...PROVISIONS.values()]
    .flatMap(provisionKeys)
    .filter(Boolean)
    .map((key) => `provision.${key}`),
  ...DOUBTS.flatMap((doubt) => [`doubt.${doubt}.title`, `doubt.${doubt}.fix`]),
  ...[...PAIR_RULES, ...SLOT_RULES, ...LOAD_RULES].map((rule) => `rule.${rule.id}`),
  ...NEEDS.map((need) => `${typeof need === "number" ? "level" : "need"}.${need}`),
  ...SEGREGATION_GROUPS.map((group) => `group.${group}`),
  ...newChecklist({}).items.flatMap(({ stage, idx }) => [`checklist.item.${stage}${idx}`, `checklist.stage.${stage}`]),
  ...found(/(?:Refusal|refuse)\("(\w+)"/g).map((name) => `refusal.${name}`),
];

test("no key that the code asks for is missing", () => {
  expect([...spelledOut, ...fromData].filter((key) => !keys.includes(key))).toEqual([]);
});

test("no key is unused", () => {
  const prefixes = found(/`([\w.]+\.)\$\{/g);
  const isBuilt = (key) =>
    prefixes.some((prefix) => key.startsWith(prefix) && new RegExp(`\\b${key.slice(prefix.length)}\\b`).test(code));
  expect(keys.filter((key) => !spelledOut.includes(key) && !fromData.includes(key) && !isBuilt(key))).toEqual([]);
});

test("there are thirty languages, and only the one in use is loaded", () => {
  expect(
    Object.keys(LANGUAGES)
      .map((tag) => `${tag}.json`)
      .sort(),
  ).toEqual(readdirSync("src/i18n/locales").sort());
  expect(Object.keys(LANGUAGES)).toHaveLength(30);
  for (const [tag, { load }] of Object.entries(LANGUAGES)) {
    const i18n = createI18n(tag);
    expect([Object.keys(i18n.store.data), i18n.t("look.red")]).toEqual([[tag], load().look.red]);
    for (const count of [0, 0.5, 1, 2, 5]) expect(i18n.t("distance.rows", { count })).toContain(count);
  }
});

test.each([
  [["de-AT"], "de"],
  [["zh-TW"], "zh-Hant"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["no-NO"], "nb"],
  [["tl-PH"], "fil"],
  [[null, "sw", "fr-CA"], "fr"],
  [["sw"], "en"],
])("a device set to %j gets %s", (tags, language) => expect(chooseLanguage(tags)).toBe(language));
