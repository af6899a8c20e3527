import { Refusal } from "@/src/lib/Refusal";
import { newId } from "@/src/lib/newId";

/** Checklist photos, by file name: the system clears the picker's cache, and iOS moves the app's folder on updates. */
export function createPhotos({ files, camera }) {
  return {
    async keep(picked) {
      const name = `photo-${newId()}.jpg`;
      await files.write(name, await camera.shrink(picked), "base64");
      return name;
    },
    /** A data address, since iOS prints only inlined images. */
    async read(name) {
      const base64 = await files.read(name, "base64");
      if (!base64) throw new Refusal("photoMissing");
      return `data:image/jpeg;base64,${base64}`;
    },
    remove: (name) => files.remove(name),
  };
}
