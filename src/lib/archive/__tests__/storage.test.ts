import { describe, expect, onTestFinished, test, vi } from "vitest";
import {
  createArchive,
  createId,
  createItem,
  createItems,
  failWrites,
  listTitles,
  openTestArchive,
  OWNED,
  recordWrittenKeys,
} from "./support";

const FIRST_CHUNK = "archive/local/item/0";
const SECOND_CHUNK = "archive/local/item/1";
const TITLE_ORDER = "archive/local/order/title-en";

describe("entries", () => {
  test("one edit writes one entry", async () => {
    const { archive, storage, ids } = await createArchive(createItems(1000));
    const writtenKeys = recordWrittenKeys(storage);
    await archive.updateItems([ids[200]], () => ({ title: "Renamed" }));
    expect(writtenKeys).toEqual([SECOND_CHUNK]);
  });

  test("a burst of writes is followed by one order snapshot", async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const { archive, storage } = await createArchive();
    const writtenKeys = recordWrittenKeys(storage);
    await archive.saveRecords({ items: createItems(50) });
    await archive.saveRecords({ items: createItems(50, {}, 50) });
    await vi.runAllTimersAsync();
    expect(writtenKeys).toEqual([FIRST_CHUNK, FIRST_CHUNK, TITLE_ORDER]);
  });

  test("opening and reading write nothing", async () => {
    const { storage } = await createArchive(createItems(200));
    const writtenKeys = recordWrittenKeys(storage);
    expect(listTitles(await openTestArchive(storage))).toHaveLength(200);
    expect(writtenKeys).toEqual([]);
  });

  test("photos, new items and replaced items are written in that order", async () => {
    const { archive, storage } = await createArchive(createItems(128));
    const writtenKeys = recordWrittenKeys(storage);
    const photo = { id: createId(900), itemId: createId(0), remoteKey: null };
    await archive.saveRecords({
      items: [createItem(0), createItem(500)],
      photos: [{ ...photo, width: 1, height: 1 }],
    });
    expect(writtenKeys).toEqual([
      "archive/local/photo/0",
      SECOND_CHUNK,
      FIRST_CHUNK,
    ]);
  });

  test.each([
    ["Japanese text", "巨".repeat(10_000)],
    ["control characters", "\u0001".repeat(10_000)],
    ["emoji", `${"🔥".repeat(4999)}!`],
  ])("the longest notes of %s fit entries under 1 MB", async (_, notes) => {
    const { storage } = await createArchive(createItems(128, { notes }));
    for (const [key, text] of storage.entries) {
      const bytes = Buffer.from(text);
      expect(bytes.length).toBeLessThan(1_000_000);
      storage.entries.set(key, bytes.toString());
    }
    const reopened = await openTestArchive(storage);
    const items = reopened.findItems(OWNED).slice(0, 128);
    expect(items.filter((item) => item.notes === notes)).toHaveLength(128);
  });

  test("overflow entries are removed when a chunk shrinks", async () => {
    const { storage, ids } = await createArchive(
      createItems(30, { notes: "x".repeat(10_000) }),
    );
    expect(storage.entries.has(`${FIRST_CHUNK}/part/1`)).toBe(true);
    const archive = await openTestArchive(storage);
    await archive.updateItems(ids, () => ({ notes: null }));
    expect(await storage.keys()).toEqual([FIRST_CHUNK]);
  });

  test("erasing empties one archive and spares the others", async () => {
    const { archive, storage } = await createArchive(createItems(200));
    const other = await openTestArchive(storage, { name: "local/2" });
    await other.saveRecords({ items: [createItem(1)] });
    await archive.eraseAllRecords();
    expect(listTitles(archive)).toEqual([]);
    expect(await storage.keys()).toEqual(["archive/local%2F2/item/0"]);
  });

  test("data of a newer version is refused and untouched", async () => {
    const { storage } = await createArchive([{}]);
    storage.entries.set(SECOND_CHUNK, '{"version":2}\nanything');
    const writtenKeys = recordWrittenKeys(storage);
    await expect(openTestArchive(storage)).rejects.toMatchObject({
      reason: "newerVersion",
    });
    expect(writtenKeys).toEqual([]);
  });
});

describe("failed writes", () => {
  test("full storage rejects the save and keeps older data", async () => {
    const { archive, storage } = await createArchive([{}]);
    failWrites(storage);
    await expect(
      archive.saveRecords({ items: [createItem(1)] }),
    ).rejects.toMatchObject({ reason: "storageFailed" });
    expect(listTitles(archive)).toEqual(["Item 0"]);
    expect(listTitles(await openTestArchive(storage))).toEqual(["Item 0"]);
  });

  test("a write that fails at a later entry is rolled back", async () => {
    const { archive, storage } = await createArchive(createItems(200));
    const expectedEntries = new Map(storage.entries);
    failWrites(storage, 2, 1);
    const items = createItems(300, { title: "Changed" });
    await expect(archive.saveRecords({ items })).rejects.toThrow();
    expect(storage.entries).toEqual(expectedEntries);
  });

  test("a failed order snapshot loses nothing and does not reject", async () => {
    const { archive, storage } = await createArchive();
    await archive.saveRecords({ items: createItems(100) });
    failWrites(storage);
    await archive.writeOrderSnapshots();
    expect(listTitles(await openTestArchive(storage))).toHaveLength(100);
  });
});

describe("unreadable entries", () => {
  /** Rejects every read that includes `failingKey`, as AsyncStorage does. */
  function failReads(storage, failingKey) {
    const readEntries = (keys) =>
      keys.includes(failingKey)
        ? Promise.reject(new Error("Read failed."))
        : storage.read(keys);
    return { ...storage, read: readEntries };
  }

  describe.each([
    ["truncated", (text) => text.slice(0, -100)],
    ["empty", () => ""],
    ["not JSON", () => "{broken"],
    ["of another shape", (text) => text.replace('"cents"', '"price"')],
    ["damaged within", (text) => text.replace('"cents":[', '"cents":!')],
  ])("a chunk that is %s", (_, corruptText) => {
    async function openCorruptArchive() {
      const { storage } = await createArchive(createItems(200));
      const text = corruptText(storage.entries.get(SECOND_CHUNK));
      storage.entries.set(SECOND_CHUNK, text);
      return { archive: await openTestArchive(storage), storage, text };
    }

    test("is counted, and the rest opens", async () => {
      const { archive } = await openCorruptArchive();
      expect(archive.unreadableEntries).toBe(1);
      expect(listTitles(archive)).toHaveLength(128);
    });

    test("is not overwritten by later saves", async () => {
      const { archive, storage, text } = await openCorruptArchive();
      await archive.saveRecords({ items: createItems(200, {}, 1000) });
      expect(storage.entries.get(SECOND_CHUNK)).toBe(text);
      expect(listTitles(await openTestArchive(storage))).toHaveLength(328);
    });
  });

  test("a chunk that lacks an overflow entry is counted", async () => {
    const notes = "x".repeat(10_000);
    const { storage } = await createArchive(createItems(30, { notes }));
    storage.entries.delete(`${FIRST_CHUNK}/part/1`);
    expect((await openTestArchive(storage)).unreadableEntries).toBe(1);
  });

  test("a chunk whose read rejects is counted, and the rest opens", async () => {
    const { storage } = await createArchive(createItems(200));
    const archive = await openTestArchive(failReads(storage, FIRST_CHUNK));
    expect(archive.unreadableEntries).toBe(1);
    expect(listTitles(archive)).toHaveLength(72);
  });

  test("an item saved again while its chunk was unreadable does not double", async () => {
    const { storage } = await createArchive([{}, {}], { now: () => 1000 });
    const archive = await openTestArchive(failReads(storage, FIRST_CHUNK));
    await archive.saveRecords({ items: [createItem(0, { title: "Again" })] });
    const reopened = await openTestArchive(storage);
    expect(listTitles(reopened)).toEqual(["Again", "Item 1"]);
    expect(reopened.records.countDirtyRecords()).toBe(2);
  });

  test("a corrupt record in a readable chunk is skipped, counted and kept", async () => {
    const { storage, ids } = await createArchive([{ title: "Torn" }, {}]);
    const text = storage.entries
      .get(FIRST_CHUNK)
      .replace('Torn",null', "Torn!,null");
    storage.entries.set(FIRST_CHUNK, text);
    const archive = await openTestArchive(storage);
    await archive.updateItems(ids, () => ({ favorite: true }));
    expect(listTitles(archive)).toEqual(["Item 1"]);
    expect(archive.unreadableEntries).toBe(1);
    expect(storage.entries.get(FIRST_CHUNK)).toContain("Torn!");
  });

  test("an unreadable order snapshot is rebuilt and not counted", async () => {
    const { archive, storage } = await createArchive(createItems(200));
    storage.entries.set(TITLE_ORDER, "{broken");
    const reopened = await openTestArchive(storage);
    expect(listTitles(reopened)).toEqual(listTitles(archive));
    expect(reopened.unreadableEntries).toBe(0);
  });
});
