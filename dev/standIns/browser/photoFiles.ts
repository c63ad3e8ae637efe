import { createStore, del, get, keys, set } from "idb-keyval";
import type { PhotoFiles } from "@/services/types";

const files = createStore("rafta-photos", "entries");
const objectUrls = new Map<string, string>();

async function readFile(name: string) {
  return (await get<Uint8Array<ArrayBuffer>>(name, files)) ?? null;
}

export const photoFiles: PhotoFiles = {
  names: () => keys<string>(files),
  async address(name) {
    const bytes = objectUrls.has(name) ? null : await readFile(name);
    if (bytes) {
      objectUrls.set(
        name,
        URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" })),
      );
    }
    return objectUrls.get(name) ?? null;
  },
  read: readFile,
  async write(name, bytes) {
    await set(name, bytes, files);
    objectUrls.delete(name);
  },
  async remove(name) {
    await del(name, files);
    objectUrls.delete(name);
  },
};
