import { Refusal } from "@/src/lib/Refusal";
import { newId } from "@/src/lib/newId";

const FORMAT = 1;

// Newest first. Neither platform replaces a file atomically, so a save passes through all three names.
const COPIES = ["new", "json", "old"];

/** A write that stopped inside a character would leave a file that iOS refuses to read, and so hide the whole copy behind it. */
const toAsciiJson = (value) =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );

function parse(text, isWhole) {
  let stored;
  try {
    stored = JSON.parse(text);
    if (stored.format === FORMAT && isWhole(stored.data)) return stored.data;
  } catch {
    return null;
  }
  if (stored.format > FORMAT) throw new Refusal("newerFormat");
  return null;
}

/**
 * Versioned JSON documents on top of `files`, which has `list()`, `read(name, encoding)` (null if there is no such
 * file), `write(name, text, encoding)`, `move(from, to)` and `remove(name)`.
 */
export function createSavedFiles(files) {
  async function promoteNew(name) {
    if ((await files.list()).includes(`${name}.json`)) {
      await files.remove(`${name}.old`);
      await files.move(`${name}.json`, `${name}.old`);
    }
    await files.move(`${name}.new`, `${name}.json`);
  }

  const setAside = (file) => files.move(file, `${file}.damaged-${newId(6)}`);

  return {
    /**
     * The newest whole copy: `{ data, lost }`, where `lost` says that a newer copy was not whole, and is now set aside.
     * If no copy is whole it refuses and touches nothing, unless told to `startAfresh`.
     */
    async load(name, isWhole, { startAfresh = false } = {}) {
      const damaged = [];
      let data = null;
      let copy;
      for (copy of COPIES) {
        const text = await files.read(`${name}.${copy}`).catch((error) => {
          throw new Refusal("readFailed", { detail: error.message });
        });
        data = text === null ? null : parse(text, isWhole);
        if (data) break;
        if (text !== null) damaged.push(`${name}.${copy}`);
      }
      if (!data && damaged.length && !startAfresh) throw new Refusal("damagedFile");
      for (const file of damaged) await setAside(file);
      if (data && copy === "new") await promoteNew(name);
      return { data, lost: damaged.length > 0 };
    },

    async save(name, data) {
      await files.write(`${name}.new`, toAsciiJson({ format: FORMAT, data }));
      await promoteNew(name);
    },

    /** Oldest copy first, so that a stop midway cannot bring an older state back. */
    async remove(name) {
      const copies = (await files.list()).filter((file) => file.startsWith(`${name}.`));
      const age = (file) => COPIES.indexOf(file.slice(name.length + 1));
      for (const file of copies.sort((a, b) => age(b) - age(a))) await files.remove(file);
    },

    async names() {
      return [...new Set((await files.list()).map((file) => file.split(".")[0]))];
    },
  };
}
