import { blankItem } from "@rafta/core/item";
import { memoryStorage } from "../../../../test/standIns/memoryStorage";
import { openArchive } from "..";

export const OWNED = { status: "owned" } as const;

export function createId(number: number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
}

export function createItem(number: number, fields = {}) {
  return {
    ...blankItem("comic", "USD"),
    id: createId(number),
    title: `Item ${number}`,
    ...fields,
  };
}

export function createItems(count: number, fields = {}, firstNumber = 0) {
  return Array.from({ length: count }, (_, index) =>
    createItem(firstNumber + index, fields),
  );
}

export function openTestArchive(storage, options = {}) {
  return openArchive({
    storage,
    name: "local",
    deviceId: "phone",
    language: "en",
    ...options,
  });
}

/** Saves one item per element of `itemFields`, with ids numbered from 0. */
export async function createArchive(itemFields = [], options = {}) {
  const storage = memoryStorage();
  const archive = await openTestArchive(storage, options);
  const items = itemFields.map((fields, index) => createItem(index, fields));
  await archive.saveRecords({ items });
  await archive.writeOrderSnapshots();
  return { archive, storage, ids: items.map(({ id }) => id) };
}

export function listTitles(archive, query = {}) {
  const listing = archive.findItems({ ...OWNED, ...query });
  return listing.slice(0, listing.length).map(({ title }) => title);
}

/** Lets `successCount` storage writes succeed, then fails the next `failureCount`. */
export function failWrites(storage, successCount = 0, failureCount = Infinity) {
  let writeCount = 0;
  storage.beforeWrite = () => {
    const position = writeCount++ - successCount;
    if (position >= 0 && position < failureCount) {
      throw new Error("Storage is full.");
    }
  };
}

/** Returns a live list of the keys written from now on. */
export function recordWrittenKeys(storage) {
  const keys: string[] = [];
  storage.beforeWrite = (key) => keys.push(key);
  return keys;
}
