import type { PhotoFiles } from "@/services/types";

/** Set `isFull` to make every write throw. */
export function createMemoryPhotoFiles() {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  const photoFiles: PhotoFiles & { isFull: boolean } = {
    isFull: false,
    names: async () => [...files.keys()],
    address: async (name) => (files.has(name) ? `memory:${name}` : null),
    read: async (name) => files.get(name) ?? null,
    async write(name, bytes) {
      if (photoFiles.isFull) throw new Error(`No space left for ${name}.`);
      files.set(name, bytes);
    },
    remove: async (name) => void files.delete(name),
  };
  return photoFiles;
}
