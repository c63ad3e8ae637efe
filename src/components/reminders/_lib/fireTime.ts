import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { set } from "date-fns/set";

const DEFAULT_TIME = { hours: 10, minutes: 0, seconds: 0, milliseconds: 0 };

export function getDefaultFireTime(now: Date): Date {
  return set(addDays(now, 1), DEFAULT_TIME);
}

/** Returns the local day of `date` at the local hour and minute of `time`. */
export function combineDateAndTime(date: Date, time: Date): Date {
  return set(date, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

export function listDatePresets(now: Date) {
  return [
    { name: "today", date: now },
    { name: "tomorrow", date: addDays(now, 1) },
    { name: "nextWeek", date: addWeeks(now, 1) },
    { name: "nextMonth", date: addMonths(now, 1) },
  ] as const;
}
