import { randomUUID } from "node:crypto";
import { compareVersions, tombstoneOf } from "@rafta/core/sync";
import { describe, expect, it } from "vitest";
import { FILE_FORMATS } from "..";
import {
  createTestDevice,
  importIntoEmptyArchive,
  omitEditStamps,
} from "./support";

const CSV = "title,type\nSaga,comic\nSaga,comic\nAkira,manga\n";

describe("a file without ids", () => {
  it("is skipped as imported before the second time", async () => {
    const device = await createTestDevice();
    await device.importFile(CSV);
    const { skipped } = await device.importFile(CSV);
    expect(skipped.map(({ reason }) => reason)).toEqual(
      Array(3).fill("importedBefore"),
    );
    expect(device.listItems()).toHaveLength(3);
  });

  it("gives a row the same id in every release", async () => {
    const device = await createTestDevice();
    await device.importFile("title,type,price\nÇelik Blek,comic,12.50\n");
    expect(device.listItems()[0].id).toBe(
      "bc39fb44-f813-57a1-82b9-04cf1fc8b38d",
    );
  });

  it("adds only the rows appended since the last import", async () => {
    const device = await createTestDevice();
    await device.importFile(CSV);
    expect((await device.importFile(`${CSV}Saga,comic\n`)).addedCount).toBe(1);
  });

  it("is recognised under a different mapping", async () => {
    const device = await createTestDevice();
    await device.importFile("Name\nAkira\n", { type: "comic" });
    expect(
      (await device.importFile("Name\nAkira\n", { type: "manga" })).addedCount,
    ).toBe(0);
  });

  it("is added again when the user overrules the skip", async () => {
    const device = await createTestDevice();
    await device.importFile(CSV);
    await device.importFile(CSV, { createDuplicateId: randomUUID });
    expect(device.listItems()).toHaveLength(6);
  });

  it("gets the same ids on every device and in every release", async () => {
    const { items } = await importIntoEmptyArchive(CSV);
    expect(items.map(({ id }) => id)).toMatchInlineSnapshot(`
      [
        "fb11fee1-b0d4-5cfd-9727-697dd5ffacaf",
        "34a2f2f0-0c72-5214-8967-4577b07f77f5",
        "1f272602-8b07-500d-bb43-27d8bdfc74a0",
      ]
    `);
  });

  it("loses to an earlier edit on another device", async () => {
    const device = await createTestDevice();
    await device.importFile(CSV);
    const [{ id }] = device.listItems();
    await device.archive.updateItems([id], () => ({ notes: "Edited" }));
    const { items } = await importIntoEmptyArchive(CSV);
    expect(compareVersions(items[0], device.archive.getItem(id))).toBeLessThan(
      0,
    );
  });
});

describe.each(FILE_FORMATS)("a %s export", (format) => {
  async function createExportedDevice() {
    const device = await createTestDevice([
      { title: "Saga", notes: "Exported" },
    ]);
    const [item] = device.listItems();
    const editNotes = () =>
      device.archive.updateItems([item.id], () => ({ notes: "Edited" }));
    return { device, item, editNotes, text: await device.exportText(format) };
  }

  it("restores a deleted item with equal fields", async () => {
    const { device, item, text } = await createExportedDevice();
    await device.deleteAllItems();
    await device.importFile(text);
    expect(device.listItems().map(omitEditStamps)).toEqual([
      omitEditStamps(item),
    ]);
    expect(device.archive.listDeletedItems()).toHaveLength(0);
  });

  it("restores a purged item as an edit that wins over the purge", async () => {
    const { device, item, text } = await createExportedDevice();
    await device.archive.purgeItems(await device.deleteAllItems());
    const tombstone = device.archive.records.getRecord("item", item.id).record;
    await device.importFile(text);
    expect(compareVersions(device.listItems()[0], tombstone)).toBeGreaterThan(
      0,
    );
  });

  it("does not overwrite a newer edit", async () => {
    const { device, editNotes, text } = await createExportedDevice();
    await editNotes();
    await device.importFile(text);
    expect(device.listItems()).toMatchObject([{ notes: "Edited" }]);
  });

  it("leaves the newer edit of a deleted item in Recently deleted", async () => {
    const { device, editNotes, text } = await createExportedDevice();
    await editNotes();
    await device.deleteAllItems();
    await device.importFile(text);
    expect(device.listItems()).toMatchObject([{ notes: "Exported" }]);
    expect(device.archive.listDeletedItems().slice(0, 10)).toMatchObject([
      { notes: "Edited" },
    ]);
  });
});

it("imports a row that was copied with its id as a separate item", async () => {
  const device = await createTestDevice([{ title: "Saga" }]);
  const csv = await device.exportText("csv");
  const copiedRow = csv.split("\r\n")[1].replace("Saga", "Bone");
  await device.importFile(csv + copiedRow);
  expect(
    device
      .listItems()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(["Bone", "Saga"]);
});

describe("undo", () => {
  it("removes the imported items and no others", async () => {
    const device = await createTestDevice([{ title: "Bone" }]);
    const { undo } = await device.importFile(CSV);
    await undo();
    expect(device.listItems()).toMatchObject([{ title: "Bone" }]);
  });

  it("allows the file to be imported again with another mapping", async () => {
    const device = await createTestDevice();
    const { undo } = await device.importFile("Name\nAkira\n", {
      type: "comic",
    });
    await undo();
    await device.importFile("Name\nAkira\n", { type: "manga" });
    expect(device.listItems()).toMatchObject([{ type: "manga" }]);
  });
});

it("adds nothing if storage fills up during the import", async () => {
  const device = await createTestDevice();
  let writeCount = 0;
  device.storage.beforeWrite = (_key, value) => {
    if (value !== null && ++writeCount > 3) throw new Error("Storage is full.");
  };
  await expect(
    device.importFile(CSV + "Bone,comic\n".repeat(2000)),
  ).rejects.toThrow();
  expect(device.listItems()).toEqual([]);
});

describe("an exported photo", () => {
  const [itemId, photoId] = [randomUUID(), randomUUID()];

  async function createDeviceWithPhoto(remoteKey) {
    const device = await createTestDevice([
      { id: itemId, photoIds: [photoId] },
    ]);
    await device.archive.saveRecords({
      photos: [{ id: photoId, itemId, width: 1, height: 1, remoteKey }],
    });
    const text = await device.exportText("json");
    await device.deleteAllItems();
    return { device, text };
  }

  it.each([
    [null, `${photoId}.jpg`],
    [photoId, photoId],
  ])(
    "is referenced by its remote key, else its file name (%#)",
    async (remoteKey, expected) => {
      const { text } = await createDeviceWithPhoto(remoteKey);
      expect(JSON.parse(text).items[0].images).toEqual([expected]);
    },
  );

  it("is relinked if its file is on the device", async () => {
    const { device, text } = await createDeviceWithPhoto(null);
    device.photoFileNames.add(`${photoId}.jpg`);
    await device.importFile(text);
    expect(device.listItems()[0].photoIds).toEqual([photoId]);
  });

  it("is relinked on a new device if it was uploaded", async () => {
    const { text } = await createDeviceWithPhoto(photoId);
    expect((await importIntoEmptyArchive(text)).items[0].photoIds).toEqual([
      photoId,
    ]);
  });

  it("is reported missing on a new device if it was never uploaded", async () => {
    const { text } = await createDeviceWithPhoto(null);
    expect(await importIntoEmptyArchive(text)).toMatchObject({
      missingPhotoCount: 1,
      items: [{ photoIds: [] }],
    });
  });

  it("is reported missing if the server has purged it", async () => {
    const { device, text } = await createDeviceWithPhoto(photoId);
    const record = tombstoneOf(device.archive.getPhoto(photoId));
    await device.archive.records.putRecords(() => [
      { kind: "photo", record, isDirty: false },
    ]);
    expect((await device.importFile(text)).missingPhotoCount).toBe(1);
  });
});
