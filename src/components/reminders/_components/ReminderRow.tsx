import type { Item, Reminder } from "@rafta/core/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useArchive } from "@/hooks/useArchive";
import { runWrite } from "@/hooks/write";
import { useLanguage } from "@/i18n";
import { formatDate, formatTime } from "@/i18n/dateTime";
import { size, space } from "@/theme";
import { Card, IconButton, Pill, Row, Text, Touchable } from "@/ui";
import { useIsDue } from "../_hooks/useIsDue";

interface Props {
  reminder: Reminder;
  /** When set, the row shows this item's title and links to it. */
  item?: Item;
}

export function ReminderRow({ reminder, item }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const archive = useArchive();
  const { id, itemId, note, fireAt, done } = reminder;
  const isDue = useIsDue(fireAt);
  const dateTime = `${formatDate(fireAt, language)}, ${formatTime(fireAt, language)}`;
  const title = item?.title ?? (note || t("reminders.defaultTitle"));
  const textColor = done ? "muted" : "text";

  const toggleDone = () =>
    runWrite(
      () =>
        archive.saveRecords({
          reminders: [{ id, itemId, note, fireAt, done: !done }],
        }),
      t(done ? "reminders.reopened" : "reminders.finished"),
    );
  const removeReminder = () =>
    runWrite(
      () => archive.deleteRecords("reminder", [id]),
      t("reminders.removed"),
    );

  const details = (
    <>
      <Text variant="strong" color={textColor} numberOfLines={item && 2}>
        {title}
      </Text>
      {item && note !== "" && (
        <Text variant="small" color={textColor}>
          {note}
        </Text>
      )}
      <Row wrap>
        <Text variant="caption" color="muted">
          {dateTime}
        </Text>
        {isDue && !done && <Pill tint="warning" label={t("reminders.due")} />}
      </Row>
    </>
  );

  return (
    <Card testID="reminder" style={styles.card}>
      <IconButton
        role="checkbox"
        aria-checked={done}
        icon={done ? "checkmark-circle" : "ellipse-outline"}
        color={done ? "success" : "muted"}
        label={t("reminders.finishLabel", { title })}
        onPress={toggleDone}
      />
      {item ? (
        <Touchable
          style={styles.details}
          onPress={() => router.navigate(`/item/${item.id}`)}
        >
          {details}
        </Touchable>
      ) : (
        <View style={styles.details}>{details}</View>
      )}
      <IconButton
        icon="trash-outline"
        color="muted"
        label={t("reminders.removeLabel", { title })}
        onPress={removeReminder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: space.xs,
  },
  details: {
    flex: 1,
    minHeight: size.touch,
    justifyContent: "center",
    gap: space.xs,
    paddingVertical: space.sm,
  },
});
