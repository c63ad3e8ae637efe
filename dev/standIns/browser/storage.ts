import { createStore, delMany, getMany, keys, set } from "idb-keyval";
import type { KeyValueStore } from "@/services/types";

const entries = createStore("rafta", "entries");

export const storage: KeyValueStore = {
  keys: () => keys<string>(entries),
  read: async (wanted) =>
    (await getMany<string>([...wanted], entries)).map((value) => value ?? null),
  write: (key, value) => set(key, value, entries),
  remove: (doomed) => delMany([...doomed], entries),
};
