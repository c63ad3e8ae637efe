import assert from "node:assert/strict";
import { setTimeout as delay } from "node:timers/promises";
import type { AxiosAdapter } from "axios";
import { startTestServer } from "../support/server";
import { startServerProcess } from "../support/serverProcess";
import {
  createGrant,
  createSyncClient,
  directHttpAdapter,
  type SyncClient,
} from "../support/syncClient";
import { getArchiveRecords, getServerRecords } from "../support/syncState";
import { startDatabaseProxy } from "./support/databaseProxy";

const ACCOUNT_COUNT = 50;
const DEVICES_PER_ACCOUNT = 4;
const ROUND_COUNT = 12;
const OUTAGE_MS = 1000;
const RETRY_DELAY_MS = 1000;

const signUpServer = await startTestServer();
const proxy = await startDatabaseProxy(signUpServer.database.url);
const settings = { ...signUpServer.settings, DATABASE_URL: proxy.url };
const servers = await Promise.all(
  [settings, settings].map((each) => startServerProcess(each)),
);
const countsByStatus: Record<string, number> = {};
let requestCount = 0;
let completedRoundCount = 0;

/** Sends requests to `servers` in turn, as a load balancer does. */
const balanceRequest: AxiosAdapter = async (config) => {
  requestCount += 1;
  const baseURL = servers[requestCount % servers.length]!.url;
  const response = directHttpAdapter({ ...config, baseURL });
  const { status = "no response" } = await response.catch((error) => error);
  countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return response;
};

async function createAccount() {
  const user = await signUpServer.signUp();
  const backend = { url: signUpServer.url, adapter: balanceRequest };
  const clients = await Promise.all(
    Array.from({ length: DEVICES_PER_ACCOUNT }, async () =>
      createSyncClient(backend, await createGrant(signUpServer, user)),
    ),
  );
  const sharedItemId = await clients[0]!.addItem();
  for (const client of clients) await client.syncRecords();
  /** The notes of each live item except the shared one. */
  const expectedNotesById = new Map<string, string | null>();
  return { id: user.account.id, clients, sharedItemId, expectedNotesById };
}

type Account = Awaited<ReturnType<typeof createAccount>>;

async function runDevice(account: Account, client: SyncClient) {
  const { expectedNotesById, sharedItemId } = account;
  const ownIds: string[] = [];
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    const notes = `${client.device.id} round ${round}`;
    ownIds.push(await client.addItem(), await client.addItem());
    for (const id of [...ownIds, sharedItemId])
      await client.editItem(id, { notes });
    for (const id of ownIds) expectedNotesById.set(id, notes);
    if (round % 4 === 0) await client.addPhoto(ownIds.at(-1)!);
    const deletedId = ownIds.shift()!;
    await client.deleteItem(deletedId);
    expectedNotesById.delete(deletedId);
    if (!(await client.engine.requestSync())) await delay(RETRY_DELAY_MS);
    completedRoundCount += 1;
  }
}

async function waitForProgress(fraction: number) {
  const totalRoundCount = ACCOUNT_COUNT * DEVICES_PER_ACCOUNT * ROUND_COUNT;
  while (completedRoundCount < totalRoundCount * fraction) await delay(10);
}

async function injectFaults() {
  await waitForProgress(0.3);
  await servers.pop()!.killProcess();
  await waitForProgress(0.6);
  const connectionCount = proxy.cutConnections();
  await delay(OUTAGE_MS);
  proxy.acceptConnections();
  console.log(
    `  Killed 1 of 2 processes and cut ${connectionCount} database connections`,
  );
}

async function verifyAccount(account: Account) {
  const { id, clients, sharedItemId, expectedNotesById } = account;
  for (const client of [...clients, ...clients]) await client.syncAll();
  const serverRecords = await getServerRecords(signUpServer.database.pool, id);
  for (const client of clients) {
    assert.deepEqual(getArchiveRecords(client.archive), serverRecords);
    const items = client
      .listLiveItems()
      .filter((item) => item.id !== sharedItemId);
    const notesById = new Map(items.map((item) => [item.id, item.notes]));
    assert.deepEqual(notesById, expectedNotesById);
    for (const photoId of items.flatMap(({ photoIds }) => photoIds)) {
      assert.ok(
        await client.device.photos.has(photoId),
        `Photo ${photoId} is missing.`,
      );
    }
  }
}

const accounts: Account[] = [];
try {
  while (accounts.length < ACCOUNT_COUNT) accounts.push(await createAccount());
  const deviceRuns = accounts.flatMap((account) =>
    account.clients.map((client) => runDevice(account, client)),
  );
  await Promise.all([injectFaults(), ...deviceRuns]);
  await Promise.all(accounts.map(verifyAccount));
  console.log(`  ${deviceRuns.length} devices hold their account's exact data`);
  assert.equal(countsByStatus[500], undefined, "A request returned HTTP 500.");
  assert.ok(countsByStatus["no response"], "The kill interrupted no request.");
  assert.ok(countsByStatus[503], "The outage interrupted no request.");
} finally {
  console.log(`  Responses by status: ${JSON.stringify(countsByStatus)}`);
  for (const { engine } of accounts.flatMap(({ clients }) => clients)) {
    await engine.stopEngine();
  }
  for (const server of servers) await server.killProcess();
  proxy.stopProxy();
  await signUpServer.close();
}
