import type { Reminder } from "@rafta/core/records";
import type { Archive } from "@/lib/archive";
import { createTaskQueue } from "@/lib/taskQueue";
import type { Alarm, Alarms } from "@/services/types";

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_PENDING_ALARMS = 60;

/** `title` is used for a reminder with no item, and `body` for one with no note. */
type FallbackContent = Pick<Alarm, "title" | "body">;

function createAlarm(
  { id, fireAt, itemId, note }: Reminder,
  archive: Archive,
  fallback: FallbackContent,
): Alarm {
  const item = itemId === null ? undefined : archive.getItem(itemId);
  return {
    id,
    fireAt,
    itemId,
    title: item?.title ?? fallback.title,
    body: note || fallback.body,
  };
}

function isSameAlarm(a: Alarm, b: Alarm | undefined) {
  return (
    a.fireAt === b?.fireAt &&
    a.itemId === b.itemId &&
    a.title === b.title &&
    a.body === b.body
  );
}

export function createAlarmScheduler(alarms: Alarms) {
  /**
   * Android still lists an alarm as pending after a force stop has cancelled
   * it, so only alarms that this process scheduled are trusted.
   */
  const scheduledIds = new Set<string>();
  const enqueueTask = createTaskQueue();

  async function updateAlarms(archive: Archive, fallback: FallbackContent) {
    const [pendingAlarms, hasPermission] = await Promise.all([
      alarms.pending(),
      alarms.isAllowed(),
    ]);
    const now = Date.now();
    const pendingById = new Map(
      pendingAlarms.map((alarm) => [alarm.id, alarm]),
    );
    const unfinished = archive.listReminders().filter(({ done }) => !done);
    const upcoming = unfinished
      .filter(({ fireAt }) => fireAt > now)
      .slice(0, MAX_PENDING_ALARMS);
    // Android may delay an inexact alarm past `fireAt`; cancelling it would drop the notification.
    const delayed = unfinished.filter(
      ({ id, fireAt }) =>
        fireAt <= now && pendingById.get(id)?.fireAt === fireAt,
    );
    const expectedIds = new Set([...upcoming, ...delayed].map(({ id }) => id));

    for (const { id } of pendingAlarms) {
      if (!expectedIds.has(id)) await alarms.cancel(id);
    }
    if (!hasPermission) return;
    for (const reminder of upcoming) {
      const alarm = createAlarm(reminder, archive, fallback);
      const isUpToDate =
        scheduledIds.has(alarm.id) &&
        isSameAlarm(alarm, pendingById.get(alarm.id));
      if (isUpToDate) continue;
      await alarms.schedule(alarm);
      scheduledIds.add(alarm.id);
    }
  }

  return {
    /**
     * Makes the pending alarms match the unfinished reminders in `archive`. It
     * reads only the current state, so edits, undos, imports and syncs are
     * handled alike. Calls run sequentially.
     */
    reconcileAlarms(
      archive: Archive,
      fallback: FallbackContent,
    ): Promise<void> {
      return enqueueTask(() => updateAlarms(archive, fallback));
    },
  };
}
