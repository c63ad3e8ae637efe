import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  createComic,
  createManga,
} from "@/lib/inference/__tests__/fixtures/archive";
import {
  ASSORTMENT_UPC,
  COMIC_UPC,
  MANGA_ISBN,
  MANGA_MATCH,
  openTray,
  UNKNOWN_EAN,
} from "./fixtures/tray";

const OWNED_MANGA = createManga("Berserk", 1, MANGA_ISBN);
const COVER = { id: randomUUID(), width: 600, height: 900 };

function listQuantities(tray) {
  return tray.listItems().map(({ quantity }) => quantity);
}

describe("saving", () => {
  test("applies the condition, price and tags to every item", async () => {
    const tray = await openTray();
    await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH });
    await tray.addRow(UNKNOWN_EAN, { edits: { title: "Pen" } });
    await tray.saveRows({ condition: "good", price: "5.00", tags: ["fair"] });
    const expected = {
      condition: "good",
      purchasePrice: "5.00",
      tags: ["fair"],
    };
    expect(tray.listItems()).toMatchObject([expected, expected]);
  });

  test("stores a wishlist row's price as its target price", async () => {
    const tray = await openTray();
    await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH, status: "wishlist" });
    await tray.saveRows({ price: "5.00" });
    expect(tray.listItems("wishlist")).toMatchObject([
      { purchasePrice: null, targetPrice: "5.00" },
    ]);
  });

  test("leaves untitled rows in the tray", async () => {
    const tray = await openTray();
    await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH });
    await tray.addRow(UNKNOWN_EAN);
    await tray.saveRows();
    expect(tray.listCodes()).toEqual([UNKNOWN_EAN]);
  });

  test("makes a downloaded cover the item's photo", async () => {
    const tray = await openTray();
    const itemId = await tray.addRow(MANGA_ISBN, {
      match: MANGA_MATCH,
      cover: COVER,
    });
    await tray.saveRows();
    expect(tray.archive.getItem(itemId).photoIds).toEqual([COVER.id]);
    expect(tray.archive.getPhoto(COVER.id)).toMatchObject({ ...COVER, itemId });
  });

  test("keeps the rows when storage is full", async () => {
    const tray = await openTray();
    await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH });
    tray.storage.beforeWrite = () => {
      throw new Error("Storage is full.");
    };
    await expect(tray.saveRows()).rejects.toThrow();
    expect(tray.listCodes()).toEqual([MANGA_ISBN]);
  });

  test("neither loses nor repeats a row after a crash at any write", async () => {
    let hasCrashed = true;
    for (let writeLimit = 0; hasCrashed; writeLimit++) {
      const tray = await openTray([OWNED_MANGA]);
      await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH });
      await tray.addRow(COMIC_UPC, { edits: { title: "Metal" } });
      await tray.addRow(UNKNOWN_EAN, { edits: { title: "Pen" } });
      let writeCount = 0;
      tray.storage.beforeWrite = () => {
        if (++writeCount > writeLimit) throw new Error("Simulated crash.");
      };
      await Promise.allSettled([tray.saveRows()]);
      hasCrashed = writeCount > writeLimit;

      const restartedTray = await tray.restartApp();
      await restartedTray.saveRows();
      expect(listQuantities(restartedTray)).toEqual([2, 1, 1]);
      expect(restartedTray.listCodes()).toEqual([]);
    }
  });
});

describe("duplicates", () => {
  test.each([
    [null, [2]],
    ["saveSeparately", [1, 1]],
  ])(
    "a book scanned twice with duplicateAction %s gives quantities %j",
    async (duplicateAction, expected) => {
      const tray = await openTray();
      await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH });
      await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH, duplicateAction });
      await tray.saveRows();
      expect(listQuantities(tray)).toEqual(expected);
    },
  );

  test("a different condition defaults to a separate item", async () => {
    const tray = await openTray([{ ...OWNED_MANGA, condition: "mint" }]);
    await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH });
    await tray.saveRows({ condition: "poor" });
    expect(listQuantities(tray)).toEqual([1, 1]);
  });

  test("a copy does not add the catalogue's cover to the existing item", async () => {
    const tray = await openTray([OWNED_MANGA]);
    await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH, cover: COVER });
    await tray.saveRows();
    expect(tray.listItems()).toMatchObject([{ quantity: 2, photoIds: [] }]);
  });

  test("a second car of an assortment is not a duplicate", async () => {
    const tray = await openTray([
      { type: "model_car", title: "McLaren F1", code: ASSORTMENT_UPC },
    ]);
    await tray.addRow(ASSORTMENT_UPC);
    expect(tray.getPlan().rows).toMatchObject([
      { state: "needsTitle", duplicate: null },
    ]);
  });

  test("another issue under a bare UPC is not a duplicate", async () => {
    const tray = await openTray([createComic("Metal", "2", COMIC_UPC)]);
    await tray.addRow(COMIC_UPC, { edits: { number: "3" } });
    expect(tray.getPlan().rows[0].duplicate).toBeNull();
  });

  test("the same issue under a bare UPC is a copy", async () => {
    const tray = await openTray([createComic("Metal", "2", COMIC_UPC)]);
    await tray.addRow(COMIC_UPC, { edits: { number: "2" } });
    await tray.saveRows();
    expect(listQuantities(tray)).toEqual([2]);
  });
});

describe("undo", () => {
  test("reverts new items and copies, and restores the rows in order", async () => {
    const tray = await openTray([OWNED_MANGA]);
    await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH });
    await tray.addRow(UNKNOWN_EAN);
    await tray.addRow(COMIC_UPC, { edits: { title: "Metal" } });
    const undoSave = await tray.saveRows();
    await undoSave();
    expect(listQuantities(tray)).toEqual([1]);
    expect(tray.listCodes()).toEqual([MANGA_ISBN, UNKNOWN_EAN, COMIC_UPC]);
  });

  test("does not restore the row of an item edited since the save", async () => {
    const tray = await openTray();
    const itemId = await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH });
    const undoSave = await tray.saveRows();
    await tray.archive.updateItems([itemId], () => ({ notes: "Signed" }));
    await undoSave();
    expect(tray.listCodes()).toEqual([]);
  });

  test("leaves rows that can be saved again", async () => {
    const tray = await openTray();
    await tray.addRow(MANGA_ISBN, { match: MANGA_MATCH });
    const undoSave = await tray.saveRows();
    await undoSave();
    await tray.saveRows();
    expect(listQuantities(tray)).toEqual([1]);
  });
});
