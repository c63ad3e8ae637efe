export { ItemReminders } from "./ItemReminders";
export { ReminderRunner } from "./ReminderRunner";
export { ReminderSheet } from "./ReminderSheet";
export { RemindersScreen } from "./RemindersScreen";
