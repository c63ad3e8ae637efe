import { formatCalendarDate } from "@rafta/core/dates";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Keyboard } from "react-native";
import { formatDate } from "@/i18n/dateTime";
import { useServices } from "@/services/context";
import { IconButton, TextField } from "@/ui";
import { useLocale } from "../../_hooks/useLocale";
import { useTextInputProps } from "../../_hooks/useTextInputProps";
import { parseReleaseDate } from "../../_lib/parseFormValues";

export function ReleaseDateInput() {
  const { t, language } = useLocale();
  const { DatePicker } = useServices();
  const inputProps = useTextInputProps("releaseDate");
  const [isPicking, setIsPicking] = useState(false);
  const parsed = parseReleaseDate(inputProps.value, language);
  const calendarDate = parsed.ok ? parsed.date : null;
  const formattedDate = formatCalendarDate(calendarDate ?? "", language);

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  // parseISO and formatDate both use local time, so the day is the same in every time zone.
  function handlePick(date: Date) {
    setIsPicking(false);
    inputProps.onChangeText(formatDate(date, language));
  }

  return (
    <>
      <TextField
        {...inputProps}
        placeholder={t("item.form.datePlaceholder")}
        hint={
          formattedDate === inputProps.value.trim() ? undefined : formattedDate
        }
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        end={
          <IconButton
            icon="calendar-outline"
            color="brand"
            label={t("item.form.pickDate")}
            onPress={openPicker}
          />
        }
      />
      {isPicking && (
        <DatePicker
          mode="date"
          label={inputProps.label}
          value={calendarDate ? parseISO(calendarDate) : new Date()}
          onPick={handlePick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
