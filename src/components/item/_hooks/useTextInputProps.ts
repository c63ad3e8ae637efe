import { useController, useWatch } from "react-hook-form";
import { enterText } from "../_lib/formUpdates";
import type { FormValues, TextFieldName } from "../_lib/formValues";
import { useItemForm } from "./useItemForm";
import { useLocale } from "./useLocale";

/** The props that bind a text input to the field `name` of the item form. */
export function useTextInputProps(name: TextFieldName) {
  const { form, initialFocus, updateValues, focusNextInput } = useItemForm();
  const locale = useLocale();
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name });
  const isEntered = useWatch({
    control: form.control,
    compute: (values: FormValues) => values.enteredFields.includes(name),
  });
  return {
    ref,
    value,
    label: locale.t(`common.fields.${name}`),
    error: fieldState.error?.message,
    // `ItemForm` focuses a non-empty input, since iOS ignores selectTextOnFocus for autoFocus.
    autoFocus: initialFocus === name && value === "",
    // Typing replaces a prefilled value.
    selectTextOnFocus: value !== "" && !isEntered,
    autoComplete: "off",
    enterKeyHint: "next",
    submitBehavior: "submit",
    onChangeText: (text: string) =>
      updateValues((values) => enterText(values, name, text, locale)),
    onSubmitEditing: () => focusNextInput(name),
    onBlur() {
      // An empty title is no error yet: the series may still provide it.
      if (form.getValues(name) !== "") void form.trigger(name);
    },
  } as const;
}
