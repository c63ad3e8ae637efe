import type { ItemType } from "@rafta/core/item";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { SuggestedField } from "@/lib/archive/types";
import { Column, TextField, type TextFieldProps } from "@/ui";
import { useUsedValues } from "../../_hooks/useUsedValues";
import { SuggestionChips } from "./SuggestionChips";

/** Suggested after the scales in use, because ":" is slow to type on a phone. */
const COMMON_SCALES: Partial<Record<ItemType, string[]>> = {
  figure: ["1:12", "1:10", "1:8", "1:7", "1:6", "1:4"],
  model_car: ["1:64", "1:43", "1:24", "1:18"],
};

interface Props extends Omit<TextFieldProps, "label"> {
  field: Exclude<SuggestedField, "tags">;
  type?: ItemType;
  label?: string;
  value: string;
  onChangeText(text: string): void;
  /** Called after `onChangeText` when a suggestion is tapped, and on blur after typing. */
  onSelectSuggestion?(value: string): void;
  /** Listed first, whatever `value` is. */
  pinnedSuggestions?: readonly string[];
}

/** Suggests values from the collection while it is empty or being typed in. */
export function SuggestingInput({
  field,
  type,
  label,
  value,
  onChangeText,
  onSelectSuggestion,
  pinnedSuggestions = [],
  style,
  ...props
}: Props) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTyped = value === typedText;
  const usedValues = useUsedValues(field, value, type);
  const defaults = (field === "scale" && type && COMMON_SCALES[type]) || [];
  const matches =
    isTyped || value === ""
      ? [...usedValues, ...defaults.filter((scale) => scale.includes(value))]
      : [];
  const suggestions = [...new Set([...pinnedSuggestions, ...matches])].filter(
    (suggestion) => suggestion !== value,
  );

  function selectSuggestion(suggestion: string) {
    onChangeText(suggestion);
    onSelectSuggestion?.(suggestion);
  }

  return (
    <Column gap="none" style={style}>
      <TextField
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...props}
        label={label ?? t(`common.fields.${field}`)}
        value={value}
        onChangeText={(text) => {
          setTypedText(text);
          onChangeText(text);
        }}
        onBlur={(event) => {
          if (isTyped) onSelectSuggestion?.(value);
          props.onBlur?.(event);
        }}
      />
      <SuggestionChips suggestions={suggestions} onSelect={selectSuggestion} />
    </Column>
  );
}
