export const settings = { reminders: "Reminders" };
