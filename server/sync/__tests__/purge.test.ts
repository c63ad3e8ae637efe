import { randomUUID } from "node:crypto";
import { tombstoneOf } from "@rafta/core/sync";
import { afterAll, beforeEach, expect, test } from "vitest";
import {
  createItem,
  createJpeg,
  createPhoto,
  createReminder,
  editRecord,
} from "../../../test/support/records";
import { startTestServer } from "../../../test/support/server";
import { createAccountApi } from "../../../test/support/syncClient";

const DAY_MS = 86_400_000;

const server = await startTestServer();
afterAll(() => server.close());

let api;
beforeEach(async () => {
  api = await createAccountApi(server, await server.signUp());
});

async function runPurgeAfter(dayCount) {
  server.advanceClock(dayCount * DAY_MS);
  await server.runJob("purge");
}

async function pushItemWithPhoto() {
  const photoId = randomUUID();
  const item = createItem({ photoIds: [photoId] });
  await api.uploadPhoto(photoId, createJpeg());
  const images = [createPhoto({ id: photoId, remoteKey: photoId })];
  await api.exchangePage({ items: [item], images });
  return { item, photoId };
}

function pushEdit(item, changes, updatedAt = 2000) {
  const items = [editRecord(item, "first", updatedAt, changes)];
  return api.exchangePage({ items });
}

test("a deleted item keeps its content for 29 days after it syncs", async () => {
  const item = createItem({ deletedAt: 1000 });
  await api.exchangePage({ items: [item] });
  await runPurgeAfter(29);
  expect((await api.exchangePage({})).items).toEqual([item]);
});

test("deleted items and reminders sync as tombstones after 30 days", async () => {
  const item = createItem({ deletedAt: 1000 });
  const reminder = createReminder({ deletedAt: 1000 });
  const { lastSyncAt } = await api.exchangePage({
    items: [item],
    reminders: [reminder],
  });
  await runPurgeAfter(30);
  const { items, reminders } = await api.exchangePage({ lastSyncAt });
  expect([...items, ...reminders]).toEqual([item, reminder].map(tombstoneOf));
});

test("a restored item is not purged", async () => {
  const item = createItem({ deletedAt: 1000 });
  await api.exchangePage({ items: [item] });
  await pushEdit(item, { deletedAt: null });
  await runPurgeAfter(31);
  const { items } = await api.exchangePage({});
  expect(items).toMatchObject([{ title: item.title, deletedAt: null }]);
});

test("a purged item's photo file and record are purged with it", async () => {
  const { item, photoId } = await pushItemWithPhoto();
  await pushEdit(item, { deletedAt: 2000 });
  await runPurgeAfter(30);
  expect(await api.downloadPhoto(photoId)).toBeNull();
  expect((await api.exchangePage({})).images).toMatchObject([{ purged: true }]);
});

test("a duplicate keeps its photo when the original is purged", async () => {
  const { item, photoId } = await pushItemWithPhoto();
  await api.exchangePage({ items: [createItem({ photoIds: [photoId] })] });
  await pushEdit(item, { deletedAt: 2000 });
  await runPurgeAfter(31);
  expect(await api.downloadPhoto(photoId)).toEqual(createJpeg());
});

test("a photo removed from its item is purged 30 days later", async () => {
  const { item, photoId } = await pushItemWithPhoto();
  await runPurgeAfter(20);
  await pushEdit(item, { photoIds: [] });
  await runPurgeAfter(29);
  expect(await api.downloadPhoto(photoId)).toEqual(createJpeg());
  await runPurgeAfter(1);
  expect(await api.downloadPhoto(photoId)).toBeNull();
});

test("an upload that no item ever lists is purged", async () => {
  const photoId = randomUUID();
  await api.uploadPhoto(photoId, createJpeg());
  await runPurgeAfter(30);
  expect(await api.downloadPhoto(photoId)).toBeNull();
});

test("a purge does not remove another account's photo with the same key", async () => {
  const { photoId } = await pushItemWithPhoto();
  const otherApi = await createAccountApi(server, await server.signUp());
  await otherApi.uploadPhoto(photoId, createJpeg());
  await runPurgeAfter(31);
  expect(await api.downloadPhoto(photoId)).toEqual(createJpeg());
});

test("the newest commit token never expires", async () => {
  const { token } = await api.exchangePage({ items: [createItem()] });
  await runPurgeAfter(200);
  expect((await api.exchangePage({ token })).restored).toBe(false);
});
