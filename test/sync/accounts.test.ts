import { describe, expect, test } from "vitest";
import { copyItems, listCopyableIds, openAccountArchive } from "@/lib/sync";
import { createReminder } from "../support/records";
import { createAccountApi, createSyncClient } from "../support/syncClient";
import { createSyncedPair, server } from "./fixtures";

describe("when another account signs in on a device", () => {
  async function signInAsOtherAccount(client) {
    const grant = await server.signUp();
    await client.session.signOut();
    await client.session.signIn(grant);
    const archive = await openAccountArchive(client.device, grant.account);
    return { grant, archive };
  }

  function copyAllItems({ device, archive: source }, target) {
    const itemIds = listCopyableIds(source, target);
    return copyItems(device, { source, target, itemIds });
  }

  /** Relaunches the device as `grant`'s account, syncs, and returns that account's server records. */
  async function syncOtherAccount({ storage, photoFiles }, grant) {
    const client = await createSyncClient(server, grant, {
      storage,
      photoFiles,
    });
    await client.syncAll();
    await client.engine.stopEngine();
    return (await createAccountApi(server, grant)).exchangePage({});
  }

  test("none of the first account's records reach it", async () => {
    const { first } = await createSyncedPair();
    await first.addItem({ notes: "Not sent yet" });
    const { grant } = await signInAsOtherAccount(first);
    await expect(first.syncRecords()).rejects.toThrow("signedOut");
    expect((await syncOtherAccount(first, grant)).items).toEqual([]);
  });

  test("a reply in flight goes to the archive that requested it", async () => {
    const { first, second } = await createSyncedPair();
    await second.addItem();
    await second.syncAll();
    let other;
    first.network.interceptor = async (_request, sendRequest) => {
      first.network.interceptor = null;
      const response = await sendRequest();
      other = await signInAsOtherAccount(first);
      return response;
    };
    await first.syncRecords();
    expect(first.archive.countItems("owned")).toBe(2);
    expect(other.archive.countItems("owned")).toBe(0);
  });

  test("a copy brings live items with their photos and reminders", async () => {
    const { first, itemId } = await createSyncedPair();
    const photoId = await first.addPhoto(itemId);
    await first.archive.saveRecords({
      reminders: [createReminder({ itemId })],
    });
    await first.syncAll();
    const { grant, archive } = await signInAsOtherAccount(first);
    await copyAllItems(first, archive);
    expect(await syncOtherAccount(first, grant)).toMatchObject({
      items: [{ id: itemId }],
      images: [{ remoteKey: photoId }],
      reminders: [{ itemId }],
    });
  });

  test("a copy omits deleted items", async () => {
    const { first, itemId } = await createSyncedPair();
    await first.deleteItem(itemId);
    const { grant, archive } = await signInAsOtherAccount(first);
    await copyAllItems(first, archive);
    expect((await syncOtherAccount(first, grant)).items).toEqual([]);
  });

  test("the first account gets its own archive back", async () => {
    const { grant, first } = await createSyncedPair();
    await signInAsOtherAccount(first);
    const archive = await openAccountArchive(first.device, grant.account);
    expect(archive).toBe(first.archive);
  });
});

test("the download before account deletion includes photos never shown", async () => {
  const { first, second, itemId } = await createSyncedPair();
  const deletedItemId = await first.addItem();
  for (const id of [itemId, deletedItemId]) await first.addPhoto(id);
  const secondPhotoIds = [
    await first.addPhoto(itemId),
    await first.addPhoto(deletedItemId),
  ];
  await first.deleteItem(deletedItemId);
  await first.syncAll();
  await second.syncRecords();
  await second.engine.downloadAllPhotos();
  const hasPhotos = await Promise.all(
    secondPhotoIds.map(second.device.photos.has),
  );
  expect(hasPhotos).toEqual([true, true]);
});
