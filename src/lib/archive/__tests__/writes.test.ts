import { describe, expect, test, vi } from "vitest";
import {
  createArchive,
  createId,
  createItem,
  createItems,
  listTitles,
  openTestArchive,
} from "./support";

const DAY_MS = 24 * 60 * 60 * 1000;

function createReminder(number, fields = {}) {
  const id = createId(number);
  return { id, itemId: null, note: "", fireAt: 1, done: false, ...fields };
}

describe("saving", () => {
  test("an item is visible only once it is stored", async () => {
    const { archive, storage } = await createArchive();
    const titlesDuringWrite = [];
    storage.beforeWrite = () => titlesDuringWrite.push(listTitles(archive));
    await archive.saveRecords({ items: [createItem(1)] });
    expect(titlesDuringWrite).toEqual([[]]);
    expect(listTitles(archive)).toEqual(["Item 1"]);
  });

  test("three concurrent saves of one id give one item", async () => {
    const { archive } = await createArchive();
    const saveItem = () => archive.saveRecords({ items: [createItem(1)] });
    await Promise.all([saveItem(), saveItem(), saveItem()]);
    expect(listTitles(archive)).toEqual(["Item 1"]);
  });

  test("of two items with one id in a write, the last is stored", async () => {
    const { archive } = await createArchive();
    const items = ["First", "Last"].map((title) => createItem(1, { title }));
    await archive.saveRecords({ items });
    expect(listTitles(archive)).toEqual(["Last"]);
  });

  test("one invalid item rejects the whole write", async () => {
    const { archive, storage } = await createArchive();
    const items = [createItem(1), createItem(2, { quantity: 0 })];
    await expect(archive.saveRecords({ items })).rejects.toMatchObject({
      reason: "invalid",
      message: expect.stringContaining("quantity"),
    });
    expect(storage.entries.size).toBe(0);
  });

  test("concurrent updates each see the previous one's result", async () => {
    const { archive, ids } = await createArchive([{}]);
    const addCopy = () =>
      archive.updateItems(ids, ({ quantity }) => ({ quantity: quantity + 1 }));
    await Promise.all([addCopy(), addCopy()]);
    expect(archive.getItem(ids[0]).quantity).toBe(3);
  });

  test("an update that alters nothing is not an edit", async () => {
    const { archive, ids } = await createArchive([{ tags: ["rare"] }]);
    const item = archive.getItem(ids[0]);
    await archive.updateItems(ids, () => ({ tags: ["rare"] }));
    expect(archive.getItem(ids[0])).toBe(item);
  });

  test("an update skips deleted and unknown items", async () => {
    const { archive, ids } = await createArchive([{}]);
    await archive.deleteRecords("item", ids);
    const change = vi.fn();
    await archive.updateItems([...ids, createId(9)], change);
    expect(change).not.toHaveBeenCalled();
  });

  test("a type change and back keeps the series and issue", async () => {
    const fields = { series: "Saga", issueNumber: "007" };
    const { archive, storage, ids } = await createArchive([fields]);
    await archive.updateItems(ids, () => ({ type: "card" }));
    const reopened = await openTestArchive(storage);
    await reopened.updateItems(ids, () => ({ type: "comic" }));
    expect(reopened.getItem(ids[0])).toMatchObject(fields);
  });

  test("a long write reports rising progress up to its total", async () => {
    const { archive } = await createArchive();
    const progress = vi.fn();
    await archive.saveRecords({ items: createItems(300) }, progress);
    expect(progress.mock.calls.filter(([done]) => done > 0)).toEqual([
      [44, 300],
      [172, 300],
      [300, 300],
    ]);
  });

  test("a long write yields to the event loop", async () => {
    const { archive } = await createArchive();
    let time = Date.now();
    const clock = vi.spyOn(Date, "now").mockImplementation(() => time++);
    const timerCallback = vi.fn();
    setTimeout(timerCallback);
    await archive.saveRecords({ items: createItems(300) });
    clock.mockRestore();
    expect(timerCallback).toHaveBeenCalled();
  });
});

describe("undo", () => {
  test("it moves created items to Recently deleted", async () => {
    const { archive } = await createArchive();
    const undo = await archive.saveRecords({ items: createItems(2) });
    await undo();
    expect(archive.countItems("owned")).toBe(0);
    expect(archive.listDeletedItems()).toHaveLength(2);
  });

  test("it restores a deleted item as a new edit", async () => {
    const { archive, ids } = await createArchive([{}], { now: () => 1000 });
    const undo = await archive.deleteRecords("item", ids);
    await undo();
    expect(archive.getItem(ids[0])).toMatchObject({
      deletedAt: null,
      updatedAt: 1002,
    });
  });

  test("it spares an item that was edited since", async () => {
    const { archive, ids } = await createArchive([{}, {}]);
    const undo = await archive.updateItems(ids, () => ({ title: "Bulk" }));
    await archive.updateItems([ids[1]], () => ({ title: "Later" }));
    await undo();
    expect(listTitles(archive)).toEqual(["Item 0", "Later"]);
  });

  test("it does not bring back a purged item", async () => {
    const { archive, ids } = await createArchive([{}]);
    const undo = await archive.deleteRecords("item", ids);
    await archive.purgeItems(ids);
    await undo();
    expect(archive.getItem(ids[0])).toBeUndefined();
  });
});

describe("deleting", () => {
  test("the latest deletion is listed first", async () => {
    let time = 1000;
    const { archive, ids } = await createArchive([{}, {}, {}], {
      now: () => time++,
    });
    for (const id of [ids[1], ids[2], ids[0]]) {
      await archive.deleteRecords("item", [id]);
    }
    expect(archive.listDeletedItems().getIds()).toEqual([
      ids[0],
      ids[2],
      ids[1],
    ]);
  });

  test("an item's reminders are hidden while it is deleted", async () => {
    const { archive, ids } = await createArchive([{}]);
    const reminders = [
      createReminder(1, { fireAt: 20 }),
      createReminder(2, { fireAt: 10, itemId: ids[0] }),
    ];
    await archive.saveRecords({ reminders });
    const listTimes = () => archive.listReminders().map(({ fireAt }) => fireAt);
    await archive.deleteRecords("item", ids);
    expect(listTimes()).toEqual([20]);
    await archive.restoreItems(ids);
    expect(listTimes()).toEqual([10, 20]);
  });

  test("a purge removes the item's and its reminders' text from storage", async () => {
    const { archive, storage, ids } = await createArchive([
      { title: "secret", series: "secret", tags: ["secret"] },
    ]);
    const reminder = createReminder(1, { itemId: ids[0], note: "secret" });
    await archive.saveRecords({ reminders: [reminder] });
    await archive.deleteRecords("item", ids);
    await archive.purgeItems(ids);
    expect([...storage.entries.values()].join()).not.toMatch(/secret/i);
  });

  test("a purge skips live items", async () => {
    const { archive, ids } = await createArchive([{}]);
    await archive.purgeItems(ids);
    expect(listTitles(archive)).toEqual(["Item 0"]);
  });

  test("only deletions older than 30 days expire", async () => {
    let time = 1000;
    const { archive, ids } = await createArchive([{}, {}], { now: () => time });
    await archive.deleteRecords("item", [ids[0]]);
    time += 1;
    await archive.deleteRecords("item", [ids[1]]);
    time += 30 * DAY_MS;
    await archive.purgeExpiredRecords();
    expect(archive.listDeletedItems().getIds()).toEqual([ids[1]]);
  });
});

describe("sync stamps", () => {
  function confirmAllRecords({ records }) {
    return records.putRecords(() =>
      Array.from(records.listDirtyRecords(), (stored) => ({
        ...stored,
        isDirty: false,
      })),
    );
  }

  test("an edit is later than the last one even if the clock went back", async () => {
    let time = 5000;
    const { archive, ids } = await createArchive([{}], { now: () => time });
    time = 1000;
    await archive.updateItems(ids, () => ({ favorite: true }));
    expect(archive.getItem(ids[0])).toMatchObject({
      createdAt: 5000,
      updatedAt: 5001,
      edits: { phone: 5001 },
    });
  });

  test("the clock offset survives a restart", async () => {
    const { archive, storage } = await createArchive();
    await archive.records.setClockOffset(60_000);
    const { records } = await openTestArchive(storage, { now: () => 1000 });
    expect(records.createEditStamps(createId(1)).updatedAt).toBe(61_000);
  });

  test("dirty flags survive a restart", async () => {
    const { archive, storage, ids } = await createArchive([{}, {}]);
    await confirmAllRecords(archive);
    await archive.deleteRecords("item", [ids[1]]);
    const { records } = await openTestArchive(storage);
    expect(records.countDirtyRecords()).toBe(1);
    expect([...records.listDirtyRecords()]).toMatchObject([
      { kind: "item", record: { id: ids[1] } },
    ]);
  });

  test("clearing dirty flags notifies without changing the revision", async () => {
    const { archive } = await createArchive([{}]);
    const revision = archive.getRevision();
    const listener = vi.fn();
    archive.subscribe(listener);
    await confirmAllRecords(archive);
    expect(listener).toHaveBeenCalledOnce();
    expect(archive.getRevision()).toBe(revision);
  });
});
