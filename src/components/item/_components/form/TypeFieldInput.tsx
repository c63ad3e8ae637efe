import { TYPE_LAYOUTS, type ItemType, type TypeField } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { useArchive } from "@/hooks/useArchive";
import { Column, TextField } from "@/ui";
import type { FormLookup } from "../../_hooks/useFormLookup";
import { useFormValue, useItemForm } from "../../_hooks/useItemForm";
import { useTextInputProps } from "../../_hooks/useTextInputProps";
import { fillMaker } from "../../_lib/formUpdates";
import { listSeriesMakers } from "../../_lib/listSeriesMakers";
import { SuggestingInput } from "../inputs/SuggestingInput";
import { SuggestionChips } from "../inputs/SuggestionChips";

/** Issues and card numbers may contain letters, so only a volume gets the digit keypad. */
const KEYBOARDS = {
  issueNumber: {
    keyboardType: "numbers-and-punctuation",
    autoCapitalize: "none",
  },
  cardNumber: {
    keyboardType: "numbers-and-punctuation",
    autoCapitalize: "characters",
  },
  volume: { inputMode: "numeric" },
  grade: { autoCapitalize: "characters" },
} as const satisfies Partial<Record<TypeField, TextInputProps>>;

function isPlainField(name: TypeField): name is keyof typeof KEYBOARDS {
  return name in KEYBOARDS;
}

interface Props {
  name: TypeField;
  type: ItemType;
  lookup: FormLookup;
}

/** The input for one of the fields that depend on the item type. */
export function TypeFieldInput({ name, type, lookup }: Props) {
  const { t } = useTranslation();
  const archive = useArchive();
  const { updateValues } = useItemForm();
  const inputProps = useTextInputProps(name);
  const [seriesName] = useFormValue("series");
  const layout = TYPE_LAYOUTS[type];
  const isEmpty = inputProps.value === "";
  const inferredValues = (lookup.inference?.chips ?? [])
    .filter((chip) => isEmpty && chip.field === name)
    .map((chip) => chip.value);

  if (isPlainField(name)) {
    const needsIssue = lookup.isSeriesCode && isEmpty;
    return (
      <Column gap="none">
        <TextField
          {...inputProps}
          {...KEYBOARDS[name]}
          autoCorrect={false}
          hint={needsIssue ? t("item.lookup.seriesCode") : undefined}
        />
        <SuggestionChips
          suggestions={inferredValues}
          onSelect={inputProps.onChangeText}
        />
      </Column>
    );
  }

  function fillSeriesMaker(selectedName: string) {
    const [maker] = listSeriesMakers(archive, type, selectedName);
    updateValues((values) => fillMaker(values, maker));
  }

  return (
    <SuggestingInput
      {...inputProps}
      field={name}
      type={type}
      pinnedSuggestions={
        name === layout.maker
          ? [...listSeriesMakers(archive, type, seriesName), ...inferredValues]
          : inferredValues
      }
      onSelectSuggestion={name === layout.series ? fillSeriesMaker : undefined}
    />
  );
}
