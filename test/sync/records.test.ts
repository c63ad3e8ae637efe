import { describe, expect, test } from "vitest";
import { directoryStore } from "../../server/media/store";
import { createNetworkError } from "../standIns/memoryBackend";
import { createReminder } from "../support/records";
import { backUpAccount } from "../support/syncState";
import {
  createSyncedPair,
  DAY_MS,
  getNotes,
  HOUR_MS,
  server,
  syncInOrder,
} from "./fixtures";

test("one edit reaches another device in 2 requests", async () => {
  const { first, second, itemId } = await createSyncedPair();
  const requestLog = [];
  first.network.requestLog = second.network.requestLog = requestLog;
  await first.editItem(itemId, { notes: "Signed" });
  await first.syncRecords();
  await second.syncRecords();
  expect(getNotes(second).live).toEqual(["Signed"]);
  expect(requestLog).toEqual(["POST /sync", "POST /sync"]);
});

test("a reminder reaches another device", async () => {
  const { first, second, itemId } = await createSyncedPair();
  await first.archive.saveRecords({ reminders: [createReminder({ itemId })] });
  await syncInOrder(first, second);
  expect(second.archive.listReminders()).toMatchObject([{ itemId }]);
});

describe.each([
  ["an hour ahead", HOUR_MS],
  ["an hour behind", -HOUR_MS],
  ["a year ahead", 365 * DAY_MS],
  ["a year behind", -365 * DAY_MS],
])("with one clock %s", (_skew, skewMs) => {
  test("an edit made after seeing another edit wins", async () => {
    const { first, second, itemId } = await createSyncedPair(skewMs);
    await second.editItem(itemId, { notes: "Second" });
    await syncInOrder(second, first);
    expect(getNotes(first)).toEqual({ live: ["Second"], deleted: [] });
    await first.editItem(itemId, { notes: "Third" });
    await syncInOrder(first, second);
    expect(getNotes(second)).toEqual({ live: ["Third"], deleted: [] });
  });

  test.each(["first", "second"])(
    "the %s device's offline edit wins if it was really later",
    async (laterName) => {
      const { first, second, itemId } = await createSyncedPair(skewMs);
      const [earlier, later] =
        laterName === "first" ? [second, first] : [first, second];
      await earlier.editItem(itemId, { notes: "Earlier" });
      server.advanceClock(1000);
      await later.editItem(itemId, { notes: "Later" });
      await syncInOrder(later, earlier);
      expect(getNotes(earlier).live).toEqual(["Later"]);
    },
  );
});

describe("when both devices edit one item offline", () => {
  async function createConflict() {
    const { first: earlier, second: later, itemId } = await createSyncedPair();
    await earlier.editItem(itemId, { notes: "Earlier" });
    server.advanceClock(1000);
    await later.editItem(itemId, { notes: "Later" });
    return { earlier, later };
  }

  test.each([
    ["earlier", "later"],
    ["later", "earlier"],
  ])("the later edit wins everywhere if the %s syncs first", async (a, b) => {
    const clients = await createConflict();
    await syncInOrder(clients[a], clients[b], clients[a]);
    const expectedNotes = { live: ["Later"], deleted: ["Earlier"] };
    expect(getNotes(clients.earlier)).toEqual(expectedNotes);
    expect(getNotes(clients.later)).toEqual(expectedNotes);
  });

  test("the other version can be restored 29 days later", async () => {
    const { earlier, later } = await createConflict();
    await syncInOrder(earlier, later, earlier);
    server.advanceClock(29 * DAY_MS);
    await server.runJob("purge");
    await later.syncAll();
    await later.archive.restoreItems(later.archive.listDeletedItems().getIds());
    await syncInOrder(later, earlier);
    expect(getNotes(earlier).live.sort()).toEqual(["Earlier", "Later"]);
  });
});

describe("a device that returns after 60 days offline", () => {
  async function deleteAndPurge(client, itemId) {
    server.advanceClock(1000);
    await client.deleteItem(itemId);
    await client.syncAll();
    server.advanceClock(60 * DAY_MS);
    await server.runJob("purge");
  }

  test("does not revive a purged item that it did not edit", async () => {
    const { first, second, itemId } = await createSyncedPair();
    await deleteAndPurge(first, itemId);
    await second.syncAll();
    expect(getNotes(second)).toEqual({ live: [], deleted: [] });
  });

  test("keeps an edit later than the delete in the collection", async () => {
    const { first, second, itemId } = await createSyncedPair();
    await deleteAndPurge(first, itemId);
    await second.editItem(itemId, { notes: "Offline" });
    await syncInOrder(second, first);
    expect(getNotes(first)).toEqual({ live: ["Offline"], deleted: [] });
  });

  test("keeps an edit earlier than the delete in Recently deleted", async () => {
    const { first, second, itemId } = await createSyncedPair();
    await second.editItem(itemId, { notes: "Offline" });
    await deleteAndPurge(first, itemId);
    await syncInOrder(second, first);
    expect(getNotes(first)).toEqual({ live: [], deleted: ["Offline"] });
  });

  test("uploads the purged photo of a surviving item again", async () => {
    const { first, second, itemId } = await createSyncedPair();
    const photoId = await second.addPhoto(itemId);
    await syncInOrder(second, first);
    await deleteAndPurge(first, itemId);
    await first.device.photos.remove(photoId);
    await first.restartApp();
    await second.editItem(itemId, { notes: "Offline" });
    await syncInOrder(second, first);
    expect(await first.device.photos.has(photoId)).toBe(true);
  });
});

describe("an interrupted sync", () => {
  test("duplicates nothing when its reply is lost", async () => {
    const { first, second, itemId } = await createSyncedPair();
    await first.editItem(itemId, { notes: "Edited" });
    first.network.interceptor = async (request, sendRequest) => {
      first.network.interceptor = null;
      await sendRequest();
      throw createNetworkError(request);
    };
    await expect(first.syncRecords()).rejects.toThrow("unreachable");
    await syncInOrder(first, second);
    expect(getNotes(second)).toEqual({ live: ["Edited"], deleted: [] });
  });

  test("keeps an edit made while its request is in flight", async () => {
    const { first, second, itemId } = await createSyncedPair();
    await first.editItem(itemId, { notes: "Before" });
    first.network.interceptor = async (_request, sendRequest) => {
      first.network.interceptor = null;
      await first.editItem(itemId, { notes: "During" });
      return sendRequest();
    };
    await first.syncRecords();
    await second.syncRecords();
    expect(getNotes(second)).toEqual({ live: ["During"], deleted: [] });
  });
});

describe("after the server is restored from a backup", () => {
  async function createBackedUpPair() {
    const pair = await createSyncedPair();
    const { pool } = server.database;
    const restoreServer = await backUpAccount(pool, pair.grant.account.id);
    return { ...pair, restoreServer };
  }

  test("a device resends the items that the server lacks", async () => {
    const { first, second, restoreServer } = await createBackedUpPair();
    await first.addItem({ notes: "Added" });
    await first.syncAll();
    await restoreServer();
    await syncInOrder(first, second);
    expect(getNotes(second).live.sort()).toEqual(["Added", "Original"]);
  });

  test("a device resends its deletions", async () => {
    const { first, second, itemId, restoreServer } = await createBackedUpPair();
    await first.deleteItem(itemId);
    await first.syncAll();
    await restoreServer();
    await syncInOrder(first, second);
    expect(getNotes(second)).toEqual({ live: [], deleted: ["Original"] });
  });

  test("a device misses no change that reuses its cursor position", async () => {
    const { first, second, restoreServer } = await createBackedUpPair();
    await first.addItem({ notes: "Before" });
    await first.syncAll();
    await restoreServer();
    await second.addItem({ notes: "After" });
    await syncInOrder(second, first);
    expect(getNotes(first).live.sort()).toEqual([
      "After",
      "Before",
      "Original",
    ]);
  });

  test("a device uploads the photos that the server lacks", async () => {
    const { grant, first, second, itemId, restoreServer } =
      await createBackedUpPair();
    const photoId = await first.addPhoto(itemId);
    await first.syncAll();
    await restoreServer();
    await directoryStore(server.settings.MEDIA_DIR).removeAll(grant.account.id);
    await syncInOrder(first, second);
    expect(await second.device.photos.has(photoId)).toBe(true);
  });
});

test("a photo missing from the media directory is uploaded again after a 404", async () => {
  const { grant, first, second, itemId } = await createSyncedPair();
  const photoId = await first.addPhoto(itemId);
  await first.syncAll();
  await directoryStore(server.settings.MEDIA_DIR).removeAll(grant.account.id);
  await syncInOrder(second, first, second);
  expect(await second.device.photos.has(photoId)).toBe(true);
});
