import { describe, expect, test } from "vitest";
import {
  planExport,
  planImport,
  proposeMapping,
  readTable,
  runImport,
  serializePart,
} from "@/lib/transfer";
import {
  createDevicePair,
  DAY_MS,
  getNotes,
  server,
  syncInOrder,
} from "./fixtures";

async function importBackup({ archive, storage }, { name, text }) {
  const context = {
    archive,
    storage,
    photoFileNames: new Set(),
    language: "en",
  };
  const readBytes = async () => new TextEncoder().encode(text);
  const table = await readTable({ name, readBytes });
  const plan = await planImport(context, table, proposeMapping(table, "USD"));
  await runImport(context, plan);
}

describe.each(["json", "csv"])("a %s backup", (format) => {
  /** Only the first device has synced. */
  async function createPairWithBackup() {
    const { first, second } = await createDevicePair();
    const itemId = await first.addItem({ notes: "Exported" });
    await first.syncAll();
    const [part] = await planExport(first.archive, { format, scope: "all" });
    const backup = await serializePart(first.archive, part, null);
    server.advanceClock(1000);
    return { first, second, itemId, backup };
  }

  test("imported after deleting everything survives the next sync", async () => {
    const { first, second, itemId, backup } = await createPairWithBackup();
    await first.deleteItem(itemId);
    await first.syncAll();
    await importBackup(first, backup);
    await syncInOrder(first, second);
    expect(getNotes(second)).toEqual({ live: ["Exported"], deleted: [] });
  });

  test.each([
    ["delete", 0],
    ["purge", 31],
  ])("survives a %s that the device has not seen", async (_event, dayCount) => {
    const { first, second, itemId, backup } = await createPairWithBackup();
    await first.deleteItem(itemId);
    await first.syncAll();
    server.advanceClock(dayCount * DAY_MS);
    await server.runJob("purge");
    await importBackup(second, backup);
    await second.restartApp();
    await syncInOrder(second, first);
    expect(getNotes(first)).toEqual({ live: ["Exported"], deleted: [] });
  });

  test("does not undo a delete made after the next sync", async () => {
    const { first, second, itemId, backup } = await createPairWithBackup();
    await importBackup(second, backup);
    await second.syncAll();
    await first.deleteItem(itemId);
    await syncInOrder(first, second);
    expect(getNotes(second)).toEqual({ live: [], deleted: ["Exported"] });
  });

  test("imported on a second device makes no duplicates", async () => {
    const { first, second, backup } = await createPairWithBackup();
    await importBackup(second, backup);
    await syncInOrder(second, first);
    expect(getNotes(first)).toEqual({ live: ["Exported"], deleted: [] });
  });

  test("does not overwrite an edit made since the export", async () => {
    const { first, second, itemId, backup } = await createPairWithBackup();
    await first.editItem(itemId, { notes: "Edited" });
    server.advanceClock(1000);
    await importBackup(second, backup);
    await syncInOrder(first, second);
    expect(getNotes(second)).toEqual({ live: ["Edited"], deleted: [] });
  });
});
