import { formatCalendarDate } from "@rafta/core/dates";
import type { Language } from "@rafta/core/text";
import { lightFormat } from "date-fns/lightFormat";
import { getCalendars } from "expo-localization";

/** Formats the calendar day of `date` in the device's time zone. */
export function formatDate(date: Date | number, language: Language): string {
  return formatCalendarDate(lightFormat(date, "yyyy-MM-dd"), language);
}

/** English follows the device's 12- or 24-hour setting. Turkish always uses 24 hours. */
export function formatTime(date: Date | number, language: Language): string {
  const is24Hour = language === "tr" || getCalendars()[0].uses24hourClock;
  return lightFormat(date, is24Hour ? "HH:mm" : "h:mm a");
}
