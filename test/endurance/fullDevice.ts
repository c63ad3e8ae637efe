import assert from "node:assert/strict";
import { createItem } from "../support/records";
import { startTestServer } from "../support/server";
import {
  createGrant,
  createSyncClient,
  type SyncClient,
} from "../support/syncClient";
import { getArchiveRecords } from "../support/syncState";

/** In characters. The largest is Android's default AsyncStorage size. */
const CAPACITIES = [50_000, 700_000, 6_000_000];
const REMOTE_ITEM_COUNT = 1500;
const notes = "x".repeat(1000);

function limitStorage({ storage }: SyncClient, capacity: number) {
  storage.beforeWrite = (key, value) => {
    let length = value?.length ?? 0;
    for (const [storedKey, storedValue] of storage.entries) {
      if (storedKey !== key) length += storedValue.length;
    }
    if (length > capacity) throw new Error(`Storage exceeds ${capacity}.`);
  };
}

/** Saves items until a save fails. Returns the ids of the confirmed saves. */
async function fillStorage(client: SyncClient): Promise<string[]> {
  const savedIds: string[] = [];
  await assert.rejects(
    async () => {
      for (;;) savedIds.push(await client.addItem({ notes }));
    },
    { reason: "storageFailed" },
  );
  return savedIds;
}

const server = await startTestServer();

async function verifyCapacity(capacity: number) {
  const user = await server.signUp();
  const client = await createSyncClient(server, user);
  const otherClient = await createSyncClient(
    server,
    await createGrant(server, user),
  );
  try {
    const items = Array.from({ length: REMOTE_ITEM_COUNT }, () =>
      createItem({ notes }),
    );
    await otherClient.archive.saveRecords({ items });
    const photoId = await otherClient.addPhoto(items[0]!.id);
    await otherClient.syncAll();

    limitStorage(client, capacity);
    client.photoFiles.isFull = true;
    const savedIds = await fillStorage(client);
    await assert.rejects(client.syncRecords(), /storageFailed/);
    await assert.rejects(client.device.photos.add("camera.jpg"), {
      reason: "storageFailed",
    });
    await client.restartApp();
    const storedIds = client.listLiveItems().map(({ id }) => id);
    assert.deepEqual(storedIds.sort(), savedIds.sort());

    limitStorage(client, Infinity);
    client.photoFiles.isFull = false;
    await client.syncAll();
    await otherClient.syncAll();
    const expectedCount = savedIds.length + REMOTE_ITEM_COUNT;
    assert.equal(client.archive.countItems("owned"), expectedCount);
    assert.deepEqual(
      getArchiveRecords(client.archive),
      getArchiveRecords(otherClient.archive),
    );
    assert.ok(await client.device.photos.has(photoId));
    console.log(
      `  Capacity ${capacity}: storageFailed after ${savedIds.length} saves, none lost`,
    );
  } finally {
    await client.engine.stopEngine();
    await otherClient.engine.stopEngine();
  }
}

try {
  for (const capacity of CAPACITIES) await verifyCapacity(capacity);
} finally {
  await server.close();
}
