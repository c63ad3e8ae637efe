import assert from "node:assert/strict";
import { createJpeg } from "../support/records";
import { startTestServer } from "../support/server";
import { startServerProcess } from "../support/serverProcess";
import {
  createGrant,
  createSyncClient,
  type Backend,
  type SyncClient,
} from "../support/syncClient";

/** 20 such photos overflow the 4 MB disk, and 10 fit. */
const PHOTO = createJpeg({ byteLength: 300 * 1024 });
const PHOTOS_PER_ACCOUNT = 10;

const signUpServer = await startTestServer();
const { settings } = signUpServer;
const clients: SyncClient[] = [];

/** Linux only: mounts a tmpfs over MEDIA_DIR, visible to the server process alone. */
const SMALL_DISK_COMMAND = [
  "unshare",
  "--map-root-user",
  "--mount",
  "sh",
  "-c",
  'mount -t tmpfs -o size=4m tmpfs "$0" && exec "$@"',
  settings.MEDIA_DIR,
];

async function createAccountWithPhotos(server: Backend) {
  const user = await signUpServer.signUp();
  const client = await createSyncClient(server, user);
  clients.push(client);
  const photoIds: string[] = [];
  while (photoIds.length < PHOTOS_PER_ACCOUNT) {
    photoIds.push(await client.addPhoto(await client.addItem(), PHOTO));
  }
  await client.syncAll();
  return { user, client, photoIds };
}

async function verifyFullDisk(server: Backend) {
  const first = await createAccountWithPhotos(server);
  const { user, client, photoIds } = await createAccountWithPhotos(server);
  const { failedUploads } = client.getState();
  assert.deepEqual(new Set(failedUploads.values()), new Set(["diskFull"]));
  assert.equal(client.archive.records.countDirtyRecords(), 0);

  await first.client.session.deleteAccount(
    first.user.account.id,
    first.user.password,
  );
  await client.engine.retryUploads(photoIds);
  await client.syncAll();
  const otherClient = await createSyncClient(
    server,
    await createGrant(server, user),
  );
  clients.push(otherClient);
  await otherClient.syncAll();
  for (const photoId of photoIds) {
    assert.deepEqual(await otherClient.device.photos.read(photoId), PHOTO);
  }
  console.log(
    `  ${failedUploads.size} uploads failed with diskFull, and arrived intact once space was freed`,
  );
}

try {
  const server = await startServerProcess(settings, SMALL_DISK_COMMAND);
  try {
    await verifyFullDisk(server);
  } finally {
    for (const { engine } of clients) await engine.stopEngine();
    await server.killProcess();
  }
} finally {
  await signUpServer.close();
}
