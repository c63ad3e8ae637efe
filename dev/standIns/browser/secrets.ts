import { createStore, del, get, set } from "idb-keyval";
import type { SecretStore } from "@/services/types";

const entries = createStore("rafta-secrets", "entries");

export const secrets: SecretStore = {
  read: async (key) => (await get<string>(key, entries)) ?? null,
  write: (key, value) => set(key, value, entries),
  remove: (key) => del(key, entries),
};
