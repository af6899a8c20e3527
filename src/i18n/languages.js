/** Each language by its own name. `load` runs only for the one in use. */
export const LANGUAGES = {
  en: { name: "English", load: () => require("./locales/en.json") },
};
