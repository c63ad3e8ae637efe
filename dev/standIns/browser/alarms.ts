import type { Alarm, Alarms } from "@/services/types";

/** A longer delay overflows and fires at once. */
const LONGEST_DELAY = 2 ** 31 - 1;

const waiting = new Map<
  string,
  { alarm: Alarm; timer: ReturnType<typeof setTimeout> }
>();
const listeners = new Set<(alarm: Alarm) => void>();

function cancel(id: string) {
  clearTimeout(waiting.get(id)?.timer);
  waiting.delete(id);
}

function fire(alarm: Alarm) {
  cancel(alarm.id);
  const notification = new Notification(alarm.title, { body: alarm.body });
  notification.onclick = () => listeners.forEach((listener) => listener(alarm));
}

function schedule(alarm: Alarm) {
  cancel(alarm.id);
  const delay = alarm.fireAt - Date.now();
  const timer =
    delay > LONGEST_DELAY
      ? setTimeout(() => schedule(alarm), LONGEST_DELAY)
      : setTimeout(() => fire(alarm), delay);
  waiting.set(alarm.id, { alarm, timer });
}

/** Timers, so an alarm fires only while the tab is open. */
export const alarms: Alarms = {
  isAllowed: async () => Notification.permission === "granted",
  askPermission: async () =>
    (await Notification.requestPermission()) === "granted",
  pending: async () => [...waiting.values()].map(({ alarm }) => alarm),
  schedule: async (alarm) => schedule(alarm),
  cancel: async (id) => cancel(id),
  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
