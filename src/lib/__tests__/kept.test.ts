import { expect, test } from "vitest";
import { z } from "zod";
import { memoryStorage } from "../../../test/standIns/memoryStorage";
import { openKept, slot } from "../kept";

const countSlot = slot("count", z.number(), 0);
const nameSlot = slot("name", z.string(), "");

test("an unset slot returns its initial value", async () => {
  const store = await openKept(memoryStorage());
  expect(store.get(countSlot)).toBe(0);
});

test("the last of several concurrent writes is persisted", async () => {
  const storage = memoryStorage();
  const store = await openKept(storage);
  await Promise.all([1, 2, 3].map((count) => store.set(countSlot, count)));
  expect((await openKept(storage)).get(countSlot)).toBe(3);
});

test("a write succeeds after an earlier write failed", async () => {
  const storage = memoryStorage();
  const store = await openKept(storage);
  storage.beforeWrite = () => {
    throw new Error("Storage is full.");
  };
  await expect(store.set(countSlot, 1)).rejects.toThrow("Storage is full.");
  storage.beforeWrite = undefined;
  await store.set(countSlot, 2);
  expect((await openKept(storage)).get(countSlot)).toBe(2);
});

test("a corrupt value is backed up before it is overwritten", async () => {
  const storage = memoryStorage(new Map([["kept/count", "{corrupt"]]));
  await (await openKept(storage)).set(countSlot, 5);
  expect(storage.entries.get("kept/unreadable/count")).toBe("{corrupt");
});

test("erase removes every slot except the excluded ones", async () => {
  const storage = memoryStorage();
  const store = await openKept(storage);
  await store.set(countSlot, 1);
  await store.set(nameSlot, "Rafta");
  await store.erase([nameSlot]);
  expect([...storage.entries.keys()]).toEqual(["kept/name"]);
});
