import { createStore, del, get, keys, set } from "idb-keyval";
import type { PhotoFiles } from "@/services/types";

const files = createStore("rafta-photos", "entries");
const addresses = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  names: () => keys<string>(files),
  async address(name) {
    const file = addresses.has(name) ? undefined : await get<Blob>(name, files);
    if (file) addresses.set(name, URL.createObjectURL(file));
    return addresses.get(name) ?? null;
  },
  async read(name) {
    const file = await get<Blob>(name, files);
    return file ? new Uint8Array(await file.arrayBuffer()) : null;
  },
  async write(name, bytes) {
    await set(name, new Blob([bytes], { type: "image/jpeg" }), files);
    addresses.delete(name);
  },
  async remove(name) {
    await del(name, files);
    addresses.delete(name);
  },
};
