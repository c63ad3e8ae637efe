import { afterAll, onTestFinished } from "vitest";
import { startTestServer } from "../support/server";
import {
  createGrant,
  createSyncClient,
  type SyncClient,
} from "../support/syncClient";

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** The real server, with a clock that advances only on request. One per test file. */
export const server = await startTestServer({
  now: () => Date.UTC(2027, 0, 1),
});
afterAll(() => server.close());

/** Two devices of one new account. The second one's clock is off by `skewMs`. */
export async function createDevicePair(skewMs = 0) {
  const grant = await server.signUp();
  const first = await createSyncClient(server, grant, { now: server.now });
  const secondGrant = await createGrant(server, grant);
  const second = await createSyncClient(server, secondGrant, {
    now: () => server.now() + skewMs,
  });
  onTestFinished(async () => {
    await first.engine.stopEngine();
    await second.engine.stopEngine();
  });
  return { grant, first, second };
}

/** A device pair that shares one synced item. */
export async function createSyncedPair(skewMs = 0) {
  const pair = await createDevicePair(skewMs);
  const itemId = await pair.first.addItem({ notes: "Original" });
  await syncInOrder(pair.first, pair.second);
  server.advanceClock(1000);
  return { ...pair, itemId };
}

export async function syncInOrder(...clients: SyncClient[]) {
  for (const client of clients) await client.syncAll();
}

export function getNotes(client: SyncClient) {
  return {
    live: client.listLiveItems().map(({ notes }) => notes),
    deleted: client.listDeletedItems().map(({ notes }) => notes),
  };
}
