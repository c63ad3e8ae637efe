import {
  MAIN_PRICE_FIELDS,
  PRICE_FIELDS,
  TYPE_LAYOUTS,
  type PriceField,
} from "@rafta/core/item";
import type { FormValues, TextFieldName } from "./formValues";

export type InputName = TextFieldName | "tags";

/** An entered price is never hidden, because a currency change would relabel it unseen. */
export function listVisiblePriceFields({
  status,
  enteredFields,
}: FormValues): PriceField[] {
  return PRICE_FIELDS.filter(
    (name) =>
      name === MAIN_PRICE_FIELDS[status] ||
      name === "currentValue" ||
      enteredFields.includes(name),
  );
}

/** The form's text inputs, from top to bottom. */
export function listVisibleInputs(values: FormValues): InputName[] {
  return [
    "title",
    ...TYPE_LAYOUTS[values.type].fields,
    ...listVisiblePriceFields(values),
    "quantity",
    "tags",
    "notes",
    "releaseDate",
    "code",
  ];
}

/** The visible input after `current` in `focusOrder` if there is one, else the input below `current`. */
export function findNextInput(
  values: FormValues,
  current: InputName,
  focusOrder: readonly InputName[] = [],
): InputName | undefined {
  const inputs = listVisibleInputs(values);
  const inputsBelow = inputs.slice(inputs.indexOf(current) + 1);
  if (!focusOrder.includes(current)) return inputsBelow[0];
  return (
    inputsBelow.find((name) => focusOrder.includes(name)) ?? inputsBelow[0]
  );
}
