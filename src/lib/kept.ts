import type { ZodType } from "zod";
import { createStore } from "zustand/vanilla";
import type { KeyValueStore } from "@/services/types";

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
  /** Forgets every value but those of the given slots. */
  erase(spared: readonly { key: string }[]): Promise<void>;
}

const PREFIX = "kept/";
const UNREADABLE = `${PREFIX}unreadable/`;

function parse<T>(schema: ZodType<T>, text: string): { value: T } | null {
  try {
    return { value: schema.parse(JSON.parse(text)) };
  } catch {
    return null;
  }
}

export async function openKept(storage: KeyValueStore): Promise<Kept> {
  const ownKeys = async () =>
    (await storage.keys()).filter((key) => key.startsWith(PREFIX));
  const keys = await ownKeys();
  const texts = await storage.read(keys);
  const stored = new Map(
    keys.map((key, index) => [key.slice(PREFIX.length), texts[index]]),
  );
  const values = new Map<string, unknown>();
  const unreadable = new Map<string, string>();
  const changes = createStore(() => 0);
  let lastWrite: Promise<void> = Promise.resolve();

  function get<T>({ key, schema, initial }: Slot<T>): T {
    if (!values.has(key)) {
      const text = stored.get(key);
      const parsed = text ? parse(schema, text) : null;
      if (text && !parsed) unreadable.set(key, text);
      values.set(key, parsed ? parsed.value : initial);
    }
    return values.get(key) as T;
  }

  function change(write: () => Promise<void>) {
    lastWrite = lastWrite.then(write, write);
    const written = lastWrite;
    changes.setState((count) => count + 1);
    return written;
  }

  return {
    get,
    subscribe: changes.subscribe,
    mentions: (id) => [...stored.values()].some((text) => text?.includes(id)),
    set(slot, value) {
      const { key } = slot;
      get(slot);
      const text = JSON.stringify(value);
      values.set(key, value);
      stored.set(key, text);
      return change(async () => {
        // What could not be read is moved aside, not overwritten.
        const rescued = unreadable.get(key);
        if (rescued) await storage.write(UNREADABLE + key, rescued);
        unreadable.delete(key);
        await storage.write(PREFIX + key, text);
      });
    },
    erase(spared) {
      const isDoomed = (key: string) =>
        !spared.some((slot) => slot.key === key);
      for (const map of [stored, values, unreadable]) {
        for (const key of [...map.keys()].filter(isDoomed)) map.delete(key);
      }
      return change(async () =>
        storage.remove(
          (await ownKeys()).filter((key) => isDoomed(key.slice(PREFIX.length))),
        ),
      );
    },
  };
}
