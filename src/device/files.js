import { Directory, File, Paths } from "expo-file-system";

const fileNamed = (name) => new File(Paths.document, name);

export const files = {
  list: async () => new Directory(Paths.document).list().map((entry) => entry.name),
  async read(name, encoding) {
    const file = fileNamed(name);
    if (!file.exists) return null;
    return encoding === "base64" ? file.base64() : file.text();
  },
  write: async (name, text, encoding = "utf8") => fileNamed(name).write(text, { encoding }),
  move: (from, to) => fileNamed(from).move(fileNamed(to)),
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};

/** A file that the document picker returned. */
export function openPicked({ uri }) {
  const file = new File(uri);
  return { size: file.size, bytes: () => file.bytes() };
}
