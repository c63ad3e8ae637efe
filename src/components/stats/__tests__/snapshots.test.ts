import { randomUUID } from "node:crypto";
import { blankItem } from "@rafta/core/item";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { openArchive } from "@/lib/archive";
import { openKept } from "@/lib/kept";
import { memoryStorage } from "../../../../test/standIns/memoryStorage";
import {
  getSnapshotSlots,
  saveSnapshot,
  upsertSnapshot,
} from "../_lib/snapshots";

const HOUR_MS = 3_600_000;
let storage, kept, archive;

function openNamedArchive(name) {
  return openArchive({ storage, name, deviceId: "a", language: "en" });
}

function addItem(fields) {
  const item = { ...blankItem("comic", "USD"), id: randomUUID(), title: "A" };
  return archive.saveRecords({ items: [{ ...item, ...fields }] });
}

function saveSnapshotAt(time, currency = "USD") {
  vi.setSystemTime(time);
  return saveSnapshot(kept, archive, currency);
}

async function readSnapshots(archiveName = "local") {
  const reopened = await openKept(storage);
  const { history, latest } = getSnapshotSlots(archiveName);
  return upsertSnapshot(reopened.get(history), reopened.get(latest));
}

async function readDailyValues() {
  const snapshots = await readSnapshots();
  return snapshots.map(({ date, totalValue }) => `${date} ${totalValue}`);
}

function trackSnapshotWrites() {
  const writtenKeys = [];
  storage.beforeWrite = (key) => {
    if (key.includes("snapshots/")) writtenKeys.push(key);
  };
  return writtenKeys;
}

beforeEach(async () => {
  vi.stubEnv("TZ", "America/New_York");
  storage = memoryStorage();
  kept = await openKept(storage);
  archive = await openNamedArchive("local");
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

it("stores the owned item count and the total in the default currency", async () => {
  await addItem({ currentValue: "10.00", purchasePrice: "1.00", quantity: 2 });
  await addItem({ purchasePrice: "5.00" });
  await addItem({ currentValue: "100.00", status: "wishlist" });
  await addItem({ currentValue: "70.00", currency: "EUR" });
  await saveSnapshotAt("2026-01-05T12:00-05:00");
  expect(await readSnapshots()).toEqual([
    { date: "2026-01-05", totalValue: "25.00", itemCount: 3, currency: "USD" },
  ]);
});

it("replaces the day's snapshot after an edit", async () => {
  await saveSnapshotAt("2026-01-05T08:00-05:00");
  await addItem({ currentValue: "10.00" });
  await saveSnapshotAt("2026-01-05T23:59:59-05:00");
  expect(await readDailyValues()).toEqual(["2026-01-05 10.00"]);
});

it("starts a new snapshot at local midnight", async () => {
  await saveSnapshotAt("2026-01-05T23:59:59-05:00");
  await addItem({ currentValue: "1.00" });
  await saveSnapshotAt("2026-01-06T00:00:00-05:00");
  expect(await readDailyValues()).toEqual([
    "2026-01-05 0.00",
    "2026-01-06 1.00",
  ]);
});

it.each([
  ["2026-03-08T00:00-05:00", 23, ["2026-03-08 0.00", "2026-03-09 0.00"]],
  ["2026-11-01T00:00-04:00", 25, ["2026-11-01 0.00", "2026-11-02 0.00"]],
])(
  "ends the DST day from %s after %i hours",
  async (start, hours, expected) => {
    const endTime = Date.parse(start) + hours * HOUR_MS;
    await saveSnapshotAt(start);
    await saveSnapshotAt(endTime - 1);
    expect(await readDailyValues()).toEqual(expected.slice(0, 1));
    await saveSnapshotAt(endTime);
    expect(await readDailyValues()).toEqual(expected);
  },
);

it("keeps one snapshot per day when a time zone change moves the date back", async () => {
  vi.stubEnv("TZ", "Europe/Istanbul");
  await saveSnapshotAt("2026-01-05T12:00Z");
  await saveSnapshotAt("2026-01-05T22:00Z");
  vi.stubEnv("TZ", "America/Los_Angeles");
  await addItem({ currentValue: "3.00" });
  await saveSnapshotAt("2026-01-06T06:00Z");
  await saveSnapshotAt("2026-01-06T20:00Z");
  expect(await readDailyValues()).toEqual([
    "2026-01-05 3.00",
    "2026-01-06 3.00",
  ]);
});

it("keeps the currency of earlier snapshots", async () => {
  await saveSnapshotAt("2026-01-05T12:00Z", "USD");
  await saveSnapshotAt("2026-01-06T12:00Z", "TRY");
  expect(await readSnapshots()).toMatchObject([
    { currency: "USD" },
    { currency: "TRY" },
  ]);
});

it("does not rewrite the history after an edit", async () => {
  await saveSnapshotAt("2026-01-05T12:00Z");
  await saveSnapshotAt("2026-01-06T12:00Z");
  await addItem({ currentValue: "3.00" });
  const writtenKeys = trackSnapshotWrites();
  await saveSnapshotAt("2026-01-06T13:00Z");
  expect(writtenKeys).toEqual([expect.stringMatching(/latest$/)]);
});

it("writes nothing when the snapshot is unchanged", async () => {
  await saveSnapshotAt("2026-01-05T12:00Z");
  const writtenKeys = trackSnapshotWrites();
  await saveSnapshotAt("2026-01-05T13:00Z");
  expect(writtenKeys).toEqual([]);
});

it("keeps the previous snapshot when the history write fails", async () => {
  await addItem({ currentValue: "3.00" });
  await saveSnapshotAt("2026-01-05T12:00Z");
  storage.beforeWrite = (key) => {
    if (key.endsWith("history")) throw new Error("Storage is full.");
  };
  await expect(saveSnapshotAt("2026-01-06T12:00Z")).rejects.toThrow("full");
  expect(await readDailyValues()).toEqual(["2026-01-05 3.00"]);
});

it("keeps a separate history for each archive", async () => {
  await saveSnapshotAt("2026-01-05T12:00Z");
  archive = await openNamedArchive("other");
  await saveSnapshotAt("2026-01-06T12:00Z");
  expect(await readSnapshots("local")).toMatchObject([{ date: "2026-01-05" }]);
  expect(await readSnapshots("other")).toMatchObject([{ date: "2026-01-06" }]);
});
