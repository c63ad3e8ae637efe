import type { ZodType } from "zod";
import { createStore } from "zustand/vanilla";
import type { KeyValueStore } from "@/services/types";
import { parseJson } from "./parseJson";
import { createTaskQueue } from "./taskQueue";

/** A small value that outlives the app: a setting, a draft, the scan tray. */
export interface Slot<T> {
  key: string;
  schema: ZodType<T>;
  initial: T;
}

export function slot<T>(
  key: string,
  schema: ZodType<T>,
  initial: NoInfer<T>,
): Slot<T> {
  return { key, schema, initial };
}

export interface Kept {
  get<T>(slot: Slot<T>): T;
  /** Takes effect at once, and resolves when stored. */
  set<T>(slot: Slot<T>, value: NoInfer<T>): Promise<void>;
  subscribe(listener: () => void): () => void;
  /** Whether any value, read or not, holds this id. */
  mentions(id: string): boolean;
  /** Removes every value except those of `retainedSlots`. */
  erase(retainedSlots: readonly { key: string }[]): Promise<void>;
}

const PREFIX = "kept/";
const BACKUP_PREFIX = `${PREFIX}unreadable/`;

async function listSlotKeys(storage: KeyValueStore): Promise<string[]> {
  return (await storage.keys())
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => key.slice(PREFIX.length));
}

export async function openKept(storage: KeyValueStore): Promise<Kept> {
  const keys = await listSlotKeys(storage);
  const entries = await storage.read(keys.map((key) => PREFIX + key));
  const jsonByKey = new Map(keys.map((key, index) => [key, entries[index]]));
  const valueByKey = new Map<string, unknown>();
  const invalidJsonByKey = new Map<string, string>();
  const revisionStore = createStore(() => 0);
  const enqueueWrite = createTaskQueue();

  function getValue<T>({ key, schema, initial }: Slot<T>): T {
    if (!valueByKey.has(key)) {
      const json = jsonByKey.get(key);
      const result = json ? schema.safeParse(parseJson(json)) : null;
      if (json && result?.error) invalidJsonByKey.set(key, json);
      valueByKey.set(key, result?.success ? result.data : initial);
    }
    return valueByKey.get(key) as T;
  }

  /** Enqueues `write` before notifying, so that a listener's own write follows it. */
  function commitChange(write: () => Promise<void>) {
    const pendingWrite = enqueueWrite(write);
    revisionStore.setState((revision) => revision + 1);
    return pendingWrite;
  }

  return {
    get: getValue,
    subscribe: revisionStore.subscribe,
    mentions: (id) =>
      [...jsonByKey.values()].some((json) => json?.includes(id)),
    set(slot, value) {
      const { key } = slot;
      // Detects an invalid stored value, which is backed up before it is overwritten.
      getValue(slot);
      const json = JSON.stringify(value);
      valueByKey.set(key, value);
      jsonByKey.set(key, json);
      return commitChange(async () => {
        const invalidJson = invalidJsonByKey.get(key);
        if (invalidJson) await storage.write(BACKUP_PREFIX + key, invalidJson);
        invalidJsonByKey.delete(key);
        await storage.write(PREFIX + key, json);
      });
    },
    erase(retainedSlots) {
      const shouldRemove = (key: string) =>
        !retainedSlots.some((slot) => slot.key === key);
      for (const map of [jsonByKey, valueByKey, invalidJsonByKey]) {
        for (const key of [...map.keys()].filter(shouldRemove)) map.delete(key);
      }
      return commitChange(async () => {
        const removedKeys = (await listSlotKeys(storage)).filter(shouldRemove);
        await storage.remove(removedKeys.map((key) => PREFIX + key));
      });
    },
  };
}
