import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

interface Props {
  value: string;
  onChange(text: string): void;
  placeholder?: string;
  end?: ReactNode;
}

export function SearchField({ value, onChange, placeholder, end }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      label={t("common.search")}
      placeholder={placeholder ?? t("common.search")}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      end={
        <>
          {value !== "" && (
            <IconButton
              icon="close-circle"
              color="muted"
              label={t("common.clearText")}
              onPress={() => onChange("")}
            />
          )}
          {end}
        </>
      }
    />
  );
}
