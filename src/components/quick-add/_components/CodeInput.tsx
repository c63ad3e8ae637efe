import { readCode } from "@rafta/core/codes";
import { ITEM_LIMITS } from "@rafta/core/item";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, TextField } from "@/ui";

/** A partly typed barcode fails its checksum too, so the warning waits for a pause. */
const WARNING_DELAY_MS = 1000;

interface Props {
  value: string;
  hint: string;
  onChange(text: string): void;
  onSubmit(text: string): void;
}

/** Keeps the focus after Enter, which a Bluetooth scanner sends after each code. */
export function CodeInput({ value, hint, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const [isNumeric, setIsNumeric] = useState(true);
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), WARNING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  const hasWarning =
    value === debouncedValue && readCode(value).kind === "invalid";

  return (
    <TextField
      autoFocus
      label={t("common.fields.code")}
      icon="barcode-outline"
      hint={hint}
      warning={hasWarning ? t("quickAdd.typeCode.checksumWarning") : undefined}
      inputMode={isNumeric ? "numeric" : "text"}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      blurOnSubmit={false}
      maxLength={ITEM_LIMITS.line}
      value={value}
      onChangeText={onChange}
      // A scanner types faster than React renders, so `value` may lack the last digits.
      onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
      end={
        <IconButton
          icon={isNumeric ? "text" : "keypad"}
          color="muted"
          label={t(
            isNumeric
              ? "quickAdd.typeCode.useLetters"
              : "quickAdd.typeCode.useDigits",
          )}
          onPress={() => setIsNumeric(!isNumeric)}
        />
      }
    />
  );
}
