import type { Archive } from "@/lib/archive/types";
import type { KeyValueStore } from "@/services/types";

/** Keeps each entry far below what Android can read at once. */
const IDS_PER_ENTRY = 5000;

/** The ids that were imported since an archive's last complete sync. */
export interface Imported {
  has(id: string): boolean;
  add(ids: readonly string[]): Promise<void>;
  /** Returns a function that forgets the ids held now, and none added later. */
  checkpoint(): () => Promise<void>;
}

async function load(storage: KeyValueStore, name: string): Promise<Imported> {
  const prefix = `sync/${name}/imported/`;
  const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
  const texts = await storage.read(keys);
  const entries = new Map(
    keys.map((key, index) => [key, new Set(texts[index]?.split(" "))]),
  );
  let last = Math.max(0, ...keys.map((key) => +key.slice(prefix.length)));

  return {
    has: (id) => [...entries.values()].some((ids) => ids.has(id)),
    async add(ids) {
      for (let from = 0; from < ids.length; from += IDS_PER_ENTRY) {
        const part = ids.slice(from, from + IDS_PER_ENTRY);
        const key = prefix + ++last;
        await storage.write(key, part.join(" "));
        entries.set(key, new Set(part));
      }
    },
    checkpoint() {
      const covered = [...entries.keys()];
      return async () => {
        if (covered.length > 0) await storage.remove(covered);
        for (const key of covered) entries.delete(key);
      };
    },
  };
}

const opened = new WeakMap<Archive, Promise<Imported>>();

/** One per archive, so that a sync in flight sees an import at once. */
export function importedInto(
  storage: KeyValueStore,
  archive: Archive,
): Promise<Imported> {
  let imported = opened.get(archive);
  if (!imported) {
    imported = load(storage, archive.name);
    opened.set(archive, imported);
    imported.catch(() => opened.delete(archive));
  }
  return imported;
}

/**
 * Call before storing a file's items, with all of their ids. Until the next
 * complete sync, deletes that arrive for them are undone.
 */
export async function protectImported(
  storage: KeyValueStore,
  archive: Archive,
  ids: readonly string[],
): Promise<void> {
  await (await importedInto(storage, archive)).add(ids);
}
