import { expect, test } from "vitest";
import { batchInputSlot, removeRows } from "../_lib/tray";
import {
  COMIC_UPC,
  MANGA_ISBN,
  MANGA_MATCH,
  openTray,
  UNKNOWN_EAN,
} from "./fixtures/tray";

const BATCH_INPUT = { ...batchInputSlot.initial, priceText: "5" };

test("rows keep their matches and edits across a restart", async () => {
  const tray = await openTray();
  await tray.addRow(MANGA_ISBN, {
    match: MANGA_MATCH,
    edits: { title: "Signed copy" },
  });
  const restartedTray = await tray.restartApp();
  expect(restartedTray.getRows()).toMatchObject([
    { match: MANGA_MATCH, edits: { title: "Signed copy" } },
  ]);
});

test("undoing a removal restores the row at its index", async () => {
  const tray = await openTray();
  const firstId = await tray.addRow(MANGA_ISBN);
  await tray.addRow(UNKNOWN_EAN);
  const undoRemoval = await removeRows(tray.kept, [firstId]);
  await tray.addRow(COMIC_UPC);
  await undoRemoval();
  expect(tray.listCodes()).toEqual([MANGA_ISBN, UNKNOWN_EAN, COMIC_UPC]);
});

test("the first row of a batch resets the batch input", async () => {
  const tray = await openTray();
  await tray.kept.set(batchInputSlot, BATCH_INPUT);
  await tray.addRow(MANGA_ISBN);
  expect(tray.kept.get(batchInputSlot).priceText).toBe("");
});

test("later rows keep the batch input", async () => {
  const tray = await openTray();
  await tray.addRow(MANGA_ISBN);
  await tray.kept.set(batchInputSlot, BATCH_INPUT);
  await tray.addRow(UNKNOWN_EAN);
  expect(tray.kept.get(batchInputSlot).priceText).toBe("5");
});
