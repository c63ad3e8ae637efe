import { Directory, File, Paths } from "expo-file-system";
import type { PhotoFiles } from "../types";

/** Looked up each time, since an iOS update moves the app's folder. */
const folder = () => new Directory(Paths.document, "photos");

function existing(name: string): File | null {
  const file = new File(folder(), name);
  return file.exists ? file : null;
}

export const photoFiles: PhotoFiles = {
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map((file) => file.name)
      : [],
  address: async (name) => existing(name)?.uri ?? null,
  read: async (name) => (await existing(name)?.bytes()) ?? null,
  async write(name, bytes) {
    // Written aside and then moved, so that a kill never leaves half a photo.
    const partial = new File(Paths.cache, name);
    partial.write(bytes);
    folder().create({ idempotent: true });
    await partial.move(new File(folder(), name), { overwrite: true });
  },
  remove: async (name) => existing(name)?.delete(),
};
