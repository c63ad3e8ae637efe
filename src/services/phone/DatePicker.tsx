import NativePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import { useLanguage } from "@/i18n";
import { PickerSheet } from "@/ui";
import type { DatePickerProps } from "../types";

/** Android's picker is a dialog of its own. Opened once, so that a render does not reset it. */
function AndroidPicker({
  mode,
  value,
  minimum,
  onPick,
  onCancel,
}: DatePickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate: minimum,
      onValueChange: (_, date) => onPick(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => open(), [mode]);
  return null;
}

function IosPicker(props: DatePickerProps) {
  const language = useLanguage();
  return (
    <PickerSheet {...props}>
      {(value, change) => (
        <NativePicker
          display="spinner"
          locale={language}
          mode={props.mode}
          minimumDate={props.minimum}
          value={value}
          onValueChange={(_, date) => change(date)}
        />
      )}
    </PickerSheet>
  );
}

export const DatePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;
