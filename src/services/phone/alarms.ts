import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";
import { i18n } from "@/i18n";
import type { Alarm, Alarms } from "../types";

const CHANNEL = "reminders";

/** A trigger reads back differently on each platform, so the whole alarm rides in the notification's data. */
const alarmSchema = z.object({
  id: z.string(),
  fireAt: z.number(),
  title: z.string(),
  body: z.string(),
  itemId: z.string().nullable().default(null),
});

function alarmOf(
  request: Notifications.NotificationRequest,
): Alarm | undefined {
  return alarmSchema.safeParse(request.content.data).data;
}

/** Android 13 and later show the permission prompt only after a channel exists. */
async function ensureChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t("reminders.title"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** On Android, only `status` reflects notifications being disabled in system settings. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus) {
  return status === Notifications.PermissionStatus.GRANTED;
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const alarms: Alarms = {
  isAllowed: async () => isGranted(await Notifications.getPermissionsAsync()),
  async askPermission() {
    await ensureChannel();
    return isGranted(
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      }),
    );
  },
  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).flatMap(
      (request) => alarmOf(request) ?? [],
    ),
  async schedule(alarm) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: alarm.id,
      content: {
        title: alarm.title,
        body: alarm.body,
        sound: true,
        data: { ...alarm },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: alarm.fireAt,
        channelId: CHANNEL,
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  onOpen(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const alarm = response && alarmOf(response.notification.request);
      if (!alarm) return;
      Notifications.clearLastNotificationResponse();
      listener(alarm);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
