import { randomUUID } from "node:crypto";
import { blankItem } from "@rafta/core/item";
import { beforeEach, describe, expect, test } from "vitest";
import { openArchive } from "@/lib/archive";
import { memoryStorage } from "../../../../test/standIns/memoryStorage";
import { findSameCodeItem, saveAsCopy, saveItem } from "../_lib/saveItem";

const storedId = randomUUID();
const storedFields = {
  ...blankItem("comic", "USD"),
  title: "Saga #1",
  purchasePrice: "3.00",
  code: "074341926X",
  codeType: "isbn",
};
let archive;

beforeEach(async () => {
  archive = await openArchive({
    storage: memoryStorage(),
    name: "local",
    deviceId: "test",
    language: "en",
  });
  await archive.saveRecords({ items: [{ ...storedFields, id: storedId }] });
});

function createEdit(changes) {
  return {
    itemId: storedId,
    original: storedFields,
    fields: { ...storedFields, ...changes },
    newPhotos: [],
  };
}

function createAddition(changes) {
  return { ...createEdit(changes), itemId: randomUUID(), original: null };
}

describe("saveItem", () => {
  test("saving one draft twice stores one item", async () => {
    const submission = createAddition({ title: "Saga #2" });
    await saveItem(archive, submission);
    await saveItem(archive, submission);
    expect(archive.findItemsByTitle("Saga #2")).toHaveLength(1);
  });

  test("an edit keeps a change that arrived while the form was open", async () => {
    await archive.updateItems([storedId], () => ({
      notes: "From another phone",
    }));
    await saveItem(archive, createEdit({ condition: "mint" }));
    expect(archive.getItem(storedId)).toMatchObject({
      notes: "From another phone",
      condition: "mint",
    });
  });

  test("an edited price keeps the currency that the form showed", async () => {
    await archive.updateItems([storedId], () => ({
      currency: "TRY",
      purchasePrice: "120.00",
    }));
    await saveItem(archive, createEdit({ currentValue: "9.00" }));
    expect(archive.getItem(storedId)).toMatchObject({
      currency: "USD",
      purchasePrice: "3.00",
      currentValue: "9.00",
    });
  });

  test("an edit restores an item that was deleted while the form was open", async () => {
    await archive.deleteRecords("item", [storedId]);
    await saveItem(archive, createEdit({ notes: "Signed" }));
    expect(archive.getItem(storedId)).toMatchObject({
      notes: "Signed",
      deletedAt: null,
    });
  });
});

describe("findSameCodeItem", () => {
  test("finds the item under another spelling of the code", () => {
    expect(
      findSameCodeItem(archive, createAddition({ code: "9780743419260" }))?.id,
    ).toBe(storedId);
  });

  test("ignores an item of another status", () => {
    expect(
      findSameCodeItem(archive, createAddition({ status: "wishlist" })),
    ).toBeUndefined();
  });

  test("does not ask again when an item saved separately is edited", async () => {
    await saveItem(archive, createAddition({}));
    expect(
      findSameCodeItem(archive, createEdit({ notes: "Signed" })),
    ).toBeUndefined();
  });
});

describe("saveAsCopy", () => {
  async function mergeWishlistItem() {
    const wish = createAddition({ status: "wishlist" });
    await saveItem(archive, wish);
    const move = { ...wish, original: wish.fields, fields: storedFields };
    return saveAsCopy(archive, move, archive.getItem(storedId));
  }

  test("adds the quantity, notes and photos to the existing item", async () => {
    const photo = { id: randomUUID(), width: 3, height: 4 };
    const submission = {
      ...createAddition({ notes: "Signed", photoIds: [photo.id] }),
      newPhotos: [photo],
    };
    await saveAsCopy(archive, submission, archive.getItem(storedId));
    expect(archive.getItem(storedId)).toMatchObject({
      quantity: 2,
      notes: "Signed",
      photoIds: [photo.id],
    });
    expect(archive.getPhoto(photo.id).itemId).toBe(storedId);
  });

  test("deletes the stored item that it merges", async () => {
    await mergeWishlistItem();
    expect(archive.countItems("wishlist")).toBe(0);
    expect(archive.getItem(storedId).quantity).toBe(2);
  });

  test("undo separates the two items again", async () => {
    const undo = await mergeWishlistItem();
    await undo();
    expect(archive.countItems("wishlist")).toBe(1);
    expect(archive.getItem(storedId).quantity).toBe(1);
  });
});
