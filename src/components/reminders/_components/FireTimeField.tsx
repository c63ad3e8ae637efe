import { isSameDay } from "date-fns/isSameDay";
import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useLanguage } from "@/i18n";
import { formatDate, formatTime } from "@/i18n/dateTime";
import { useServices } from "@/services/context";
import { Button, Chip, Chips, Column, Row, Text, useAnnouncement } from "@/ui";
import { combineDateAndTime, listDatePresets } from "../_lib/fireTime";

type PickerMode = "date" | "time";

interface Props {
  value: Date;
  error?: string;
  onChange(value: Date): void;
}

export function FireTimeField({ value, error, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const [today] = useState(() => startOfDay(new Date()));
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);
  const dateText = formatDate(value, language);
  const timeText = formatTime(value, language);
  useAnnouncement(error);

  function openPicker(mode: PickerMode) {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function applyPickedValue(picked: Date) {
    setPickerMode(null);
    onChange(
      pickerMode === "date"
        ? combineDateAndTime(picked, value)
        : combineDateAndTime(value, picked),
    );
  }

  return (
    <Column gap="xs">
      <Text variant="label">{t("reminders.when")}</Text>
      <Row wrap>
        <Button
          grow
          compact
          kind="secondary"
          icon="calendar-outline"
          label={dateText}
          aria-label={`${t("reminders.date")}: ${dateText}`}
          onPress={() => openPicker("date")}
        />
        <Button
          grow
          compact
          kind="secondary"
          icon="time-outline"
          label={timeText}
          aria-label={`${t("reminders.time")}: ${timeText}`}
          onPress={() => openPicker("time")}
        />
      </Row>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      <Chips scroll role="radiogroup" label={t("reminders.when")}>
        {listDatePresets(today).map(({ name, date }) => (
          <Chip
            key={name}
            label={t(`reminders.presets.${name}`)}
            selected={isSameDay(date, value)}
            onPress={() => onChange(combineDateAndTime(date, value))}
          />
        ))}
      </Chips>
      {pickerMode && (
        <DatePicker
          mode={pickerMode}
          label={t(`reminders.${pickerMode}`)}
          value={value}
          minimum={pickerMode === "date" ? today : undefined}
          onPick={applyPickedValue}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </Column>
  );
}
