import { randomUUID } from "node:crypto";
import { blankItem } from "@rafta/core/item";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { openArchive } from "@/lib/archive";
import { memoryStorage } from "../../../../test/standIns/memoryStorage";
import {
  createAlarmScheduler,
  MAX_PENDING_ALARMS,
} from "../_lib/alarmScheduler";

const START_TIME = Date.parse("2026-03-05T12:00:00Z");
const MINUTE_MS = 60_000;
const FALLBACK = { title: "Reminder", body: "Open Rafta" };
const ITEM = { ...blankItem("comic", "USD"), id: randomUUID(), title: "Saga" };
let archive, alarms, scheduler;

function createAlarmsStub() {
  const pendingById = new Map();
  return {
    isAllowed: async () => true,
    pending: async () => [...pendingById.values()],
    schedule: vi.fn(async (alarm) => void pendingById.set(alarm.id, alarm)),
    cancel: async (id) => void pendingById.delete(id),
  };
}

function createReminder(minutes, fields = {}) {
  return {
    id: randomUUID(),
    itemId: ITEM.id,
    note: "",
    fireAt: START_TIME + minutes * MINUTE_MS,
    done: false,
    ...fields,
  };
}

/** Returns the pending alarms after reconciling. */
async function reconcileAlarms() {
  await scheduler.reconcileAlarms(archive, FALLBACK);
  return alarms.pending();
}

async function scheduleReminders(...reminders) {
  await archive.saveRecords({ reminders });
  return reconcileAlarms();
}

function receiveSyncedItem(deletedAt) {
  const stored = archive.getItem(ITEM.id);
  const record = { ...stored, deletedAt, updatedAt: stored.updatedAt + 1 };
  return archive.records.putRecords(() => [
    { kind: "item", record, isDirty: false },
  ]);
}

beforeEach(async () => {
  vi.setSystemTime(START_TIME);
  archive = await openArchive({
    storage: memoryStorage(),
    name: "local",
    deviceId: "a",
    language: "en",
  });
  await archive.saveRecords({ items: [ITEM] });
  alarms = createAlarmsStub();
  scheduler = createAlarmScheduler(alarms);
});
afterEach(() => vi.useRealTimers());

describe("scheduling", () => {
  it("uses the item's title and the reminder's note", async () => {
    const reminder = createReminder(1, { note: "Bid" });
    const { id, fireAt } = reminder;
    expect(await scheduleReminders(reminder)).toEqual([
      { id, fireAt, itemId: ITEM.id, title: "Saga", body: "Bid" },
    ]);
  });

  it("uses the fallback content without an item and a note", async () => {
    const reminder = createReminder(1, { itemId: null });
    expect(await scheduleReminders(reminder)).toMatchObject([FALLBACK]);
  });

  it("does not reschedule an unchanged alarm", async () => {
    await archive.saveRecords({ reminders: [createReminder(1)] });
    await Promise.all([reconcileAlarms(), reconcileAlarms()]);
    expect(alarms.schedule).toHaveBeenCalledOnce();
  });

  it("reschedules a pending alarm after an app restart", async () => {
    await scheduleReminders(createReminder(1));
    scheduler = createAlarmScheduler(alarms);
    await reconcileAlarms();
    expect(alarms.schedule).toHaveBeenCalledTimes(2);
  });

  it("reschedules when the item's title changes", async () => {
    await scheduleReminders(createReminder(1));
    await archive.updateItems([ITEM.id], () => ({ title: "Saga #2" }));
    expect(await reconcileAlarms()).toMatchObject([{ title: "Saga #2" }]);
  });

  it("waits until permission is granted", async () => {
    alarms.isAllowed = async () => false;
    expect(await scheduleReminders(createReminder(1))).toHaveLength(0);
    alarms.isAllowed = async () => true;
    expect(await reconcileAlarms()).toHaveLength(1);
  });

  it("retries a failed alarm on the next call", async () => {
    alarms.schedule.mockRejectedValueOnce(new Error("Scheduling failed."));
    await expect(scheduleReminders(createReminder(1))).rejects.toThrow();
    expect(await reconcileAlarms()).toHaveLength(1);
  });
});

describe("cancelling", () => {
  const reminder = createReminder(1);
  beforeEach(async () => {
    expect(await scheduleReminders(reminder)).toHaveLength(1);
  });

  it("cancels when the item is deleted", async () => {
    await archive.deleteRecords("item", [ITEM.id]);
    expect(await reconcileAlarms()).toEqual([]);
  });

  it("reschedules when the deletion is undone", async () => {
    const undoDeletion = await archive.deleteRecords("item", [ITEM.id]);
    await reconcileAlarms();
    await undoDeletion();
    expect(await reconcileAlarms()).toMatchObject([{ id: reminder.id }]);
  });

  it("cancels when sync deletes the item", async () => {
    await receiveSyncedItem(START_TIME);
    expect(await reconcileAlarms()).toEqual([]);
  });

  it("reschedules when sync restores the item", async () => {
    await receiveSyncedItem(START_TIME);
    await reconcileAlarms();
    await receiveSyncedItem(null);
    expect(await reconcileAlarms()).toMatchObject([{ id: reminder.id }]);
  });

  it("cancels a finished reminder", async () => {
    expect(await scheduleReminders({ ...reminder, done: true })).toEqual([]);
  });

  it("cancels a deleted reminder", async () => {
    await archive.deleteRecords("reminder", [reminder.id]);
    expect(await reconcileAlarms()).toEqual([]);
  });

  it("keeps an overdue alarm that is still pending", async () => {
    vi.setSystemTime(START_TIME + 5 * MINUTE_MS);
    expect(await reconcileAlarms()).toMatchObject([{ id: reminder.id }]);
  });
});

describe("with more reminders than MAX_PENDING_ALARMS", () => {
  const reminders = Array.from({ length: 100 }, (_, index) =>
    createReminder(index + 1),
  );
  const getIds = (records) => new Set(records.map(({ id }) => id));

  it("schedules only the soonest", async () => {
    const pending = await scheduleReminders(...reminders.toReversed());
    expect(getIds(pending)).toEqual(
      getIds(reminders.slice(0, MAX_PENDING_ALARMS)),
    );
  });

  it("schedules later reminders once earlier ones have fired", async () => {
    await scheduleReminders(...reminders);
    for (const { id } of reminders.slice(0, 10)) await alarms.cancel(id);
    vi.setSystemTime(START_TIME + 10 * MINUTE_MS);
    expect(getIds(await reconcileAlarms())).toEqual(
      getIds(reminders.slice(10, 10 + MAX_PENDING_ALARMS)),
    );
  });
});
