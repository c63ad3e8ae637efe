import type { KeyValueStore } from "@/services/types";

/** `beforeWrite` may throw, to play a full disk or an app that dies. */
export function memoryStorage(entries = new Map<string, string>()) {
  const storage: KeyValueStore & {
    entries: Map<string, string>;
    beforeWrite?: (key: string, value: string | null) => void;
  } = {
    entries,
    keys: async () => [...entries.keys()],
    read: async (keys) => keys.map((key) => entries.get(key) ?? null),
    async write(key, value) {
      storage.beforeWrite?.(key, value);
      entries.set(key, value);
    },
    async remove(keys) {
      for (const key of keys) {
        storage.beforeWrite?.(key, null);
        entries.delete(key);
      }
    },
  };
  return storage;
}
