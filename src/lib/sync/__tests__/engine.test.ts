import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createMemoryBackend } from "../../../../test/standIns/memoryBackend";
import { createItem } from "../../../../test/support/records";
import { createSyncClient } from "../../../../test/support/syncClient";

const MINUTE_MS = 60_000;

let backend, grant, client, otherClient;
beforeEach(async () => {
  vi.useFakeTimers({ shouldAdvanceTime: true });
  backend = createMemoryBackend();
  grant = await backend.signUp();
  client = await createSyncClient(backend, grant);
  otherClient = await createSyncClient(backend, grant);
});
afterEach(() => vi.useRealTimers());

const countDirtyRecords = () => client.archive.records.countDirtyRecords();

describe("automatic sync", () => {
  beforeEach(async () => {
    client.engine.startAutoSync();
    await vi.advanceTimersByTimeAsync(5000);
  });

  test("runs once at launch", () => {
    expect(client.network.requestLog).toEqual(["POST /sync"]);
  });

  test("runs every 15 minutes", async () => {
    await vi.advanceTimersByTimeAsync(30 * MINUTE_MS);
    expect(client.network.requestLog).toHaveLength(3);
  });

  test("sends consecutive edits in one request", async () => {
    await client.addItem();
    await client.addItem();
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    expect(client.network.requestLog).toHaveLength(2);
    expect(countDirtyRecords()).toBe(0);
  });

  test("retries an offline edit until it is sent", async () => {
    backend.switches.isOffline = true;
    await client.addItem();
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    expect(client.getState().syncError).toBe("unreachable");
    backend.switches.isOffline = false;
    await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(countDirtyRecords()).toBe(0);
  });

  test("makes no request after the engine stops", async () => {
    await client.addItem();
    await client.engine.stopEngine();
    await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);
    expect(client.network.requestLog).toHaveLength(1);
  });

  test("makes no sync request after sign-out", async () => {
    await client.session.signOut();
    client.network.requestLog.length = 0;
    await client.addItem();
    await vi.advanceTimersByTimeAsync(60 * MINUTE_MS);
    expect(client.network.requestLog).toEqual([]);
  });
});

describe("with a slow backend", () => {
  test("syncs requested during a request share one further request", async () => {
    backend.switches.latencyMs = 10_000;
    for (let count = 0; count < 5; count += 1) {
      void client.engine.requestSync();
      await vi.advanceTimersByTimeAsync(1000);
    }
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    expect(client.network.requestLog).toHaveLength(2);
  });

  test("a timeout leaves the edit dirty", async () => {
    backend.switches.latencyMs = 10 * MINUTE_MS;
    await client.addItem();
    void client.engine.requestSync();
    await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(client.getState().syncError).toBe("unreachable");
    expect(countDirtyRecords()).toBe(1);
  });
});

test("a 401 that a refresh cannot fix ends the session and keeps the edit", async () => {
  backend.switches.isUnauthorized = true;
  await client.addItem();
  await client.engine.requestSync();
  expect(client.session.getState().status).toBe("revoked");
  expect(countDirtyRecords()).toBe(1);
});

test("a large collection syncs in pages", async () => {
  const items = Array.from({ length: 2500 }, () => createItem());
  await client.archive.saveRecords({ items });
  await client.syncRecords();
  await otherClient.syncRecords();
  expect(otherClient.archive.countItems("owned")).toBe(2500);
  expect(client.network.requestLog).toHaveLength(3);
  expect(otherClient.network.requestLog).toHaveLength(3);
});

describe("a record that the server rejects", () => {
  let rejectedId;
  beforeEach(async () => {
    client.network.interceptor = (request, sendRequest) => {
      request.data = request.data.replace('"title":"Invalid"', '"title":""');
      return sendRequest();
    };
    rejectedId = await client.addItem({ title: "Invalid" });
    await client.addItem({ title: "Valid" });
    await client.syncRecords();
  });

  test("is reported and stays dirty", () => {
    const { rejectedVersions } = client.getState();
    expect(rejectedVersions).toMatchObject([{ record: { id: rejectedId } }]);
    expect(countDirtyRecords()).toBe(1);
  });

  test("does not block the other records", async () => {
    await otherClient.syncRecords();
    expect(otherClient.listLiveItems()).toMatchObject([{ title: "Valid" }]);
  });

  test("is sent again after an edit", async () => {
    await client.editItem(rejectedId, { title: "Corrected" });
    await client.syncRecords();
    expect(client.getState().rejectedVersions).toEqual([]);
    expect(countDirtyRecords()).toBe(0);
  });
});

describe("a reply that cannot be stored is fetched again", () => {
  beforeEach(async () => {
    await client.syncRecords();
    await otherClient.addItem({ title: "Remote" });
    await otherClient.syncRecords();
  });

  test("after the device's storage was full", async () => {
    client.storage.beforeWrite = () => {
      throw new Error("Storage is full.");
    };
    await expect(client.syncRecords()).rejects.toThrow("storageFailed");
    client.storage.beforeWrite = undefined;
    await client.syncRecords();
    expect(client.listLiveItems()).toMatchObject([{ title: "Remote" }]);
  });

  test("after it held a record of a newer app version", async () => {
    client.network.interceptor = async (_request, sendRequest) => {
      const response = await sendRequest();
      return { ...response, data: response.data.replace("comic", "stamp") };
    };
    await expect(client.syncRecords()).rejects.toThrow("appOutdated");
    client.network.interceptor = null;
    await client.syncRecords();
    expect(client.listLiveItems()).toMatchObject([{ title: "Remote" }]);
  });
});

test("the records of an unreadable storage entry are pulled again", async () => {
  await client.addItem({ title: "Corrupted" });
  await client.syncRecords();
  for (const [key, value] of client.storage.entries) {
    if (value.includes("Corrupted")) client.storage.entries.set(key, "{");
  }
  await client.restartApp();
  await client.syncRecords();
  expect(client.listLiveItems()).toMatchObject([{ title: "Corrupted" }]);
});
