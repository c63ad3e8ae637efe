export const reminders = {
  title: "Reminders",
  add: "Add reminder",
  when: "When",
  date: "Date",
  time: "Time",
  presets: {
    today: "Today",
    tomorrow: "Tomorrow",
    nextWeek: "In a week",
    nextMonth: "In a month",
  },
  note: "Note",
  notePlaceholder: "Pre-order opens, auction ends…",
  notInFuture: "That time has passed. Pick a later one.",
  discard: {
    title: "Discard this reminder?",
    confirm: "Discard",
    cancel: "Keep editing",
  },
  due: "Due",
  finishLabel: "Done: {title}",
  removeLabel: "Remove reminder: {title}",
  saved: "Reminder saved",
  finished: "Reminder done",
  reopened: "Reminder reopened",
  removed: "Reminder removed",
  permissionDenied:
    "Notifications are off. Your reminders are saved, but you will get no alert.",
  enableNotifications: "Turn on notifications",
  alarmFailed:
    "A reminder’s alert could not be set. Rafta tries again when you next open it.",
  defaultTitle: "Reminder",
  defaultBody: "You asked Rafta to remind you.",
  empty: {
    title: "No reminders",
    message:
      "Get an alert for a release day, an auction or something you lent. Add one here or on any item.",
  },
};
