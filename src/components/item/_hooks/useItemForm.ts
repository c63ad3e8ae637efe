import type { ItemFields } from "@rafta/core/item";
import { createContext, use, useMemo } from "react";
import {
  useForm,
  useWatch,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import {
  findNextInput,
  listVisibleInputs,
  type InputName,
} from "../_lib/formLayout";
import type { FormValues } from "../_lib/formValues";
import { getChanges } from "../_lib/getChanges";
import { parseFormValues } from "../_lib/parseFormValues";
import type { Locale } from "../_lib/parsePrice";
import { useLocale } from "./useLocale";

interface ItemFormApi {
  form: UseFormReturn<FormValues, unknown, ItemFields>;
  /** The input to focus when the form mounts. */
  initialFocus: InputName | undefined;
  /** Applies `update`, then revalidates the inputs that show an error. */
  updateValues(update: (values: FormValues) => FormValues): void;
  focusNextInput(current: InputName): void;
}

export const ItemFormContext = createContext<ItemFormApi | null>(null);

function createResolver(
  locale: Locale,
): Resolver<FormValues, unknown, ItemFields> {
  return (values) => {
    const parsed = parseFormValues(values, locale);
    if (parsed.ok) return { values: parsed.fields, errors: {} };
    const errors = Object.entries(parsed.errors).map(([name, message]) => [
      name,
      { type: "validate", message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}

/** Creates the value of `ItemFormContext`. */
export function useItemFormApi(
  defaultValues: FormValues,
  focusOrder: InputName[] | undefined,
): ItemFormApi {
  const form = useForm({
    defaultValues,
    resolver: createResolver(useLocale()),
    // The library would follow registration order, which a type change shuffles.
    shouldFocusError: false,
  });
  return useMemo(
    () => ({
      form,
      initialFocus: focusOrder?.[0],
      updateValues(update) {
        const values = form.getValues();
        form.setValues(getChanges(values, update(values)));
        const invalidInputs = listVisibleInputs(values).filter(
          (name) => form.getFieldState(name).invalid,
        );
        if (invalidInputs.length > 0) void form.trigger(invalidInputs);
      },
      focusNextInput(current) {
        const next = findNextInput(form.getValues(), current, focusOrder);
        if (next) form.setFocus(next);
      },
    }),
    [form, focusOrder],
  );
}

export function useItemForm(): ItemFormApi {
  const api = use(ItemFormContext);
  if (!api)
    throw new Error("useItemForm must be called inside ItemFormContext.");
  return api;
}

/** Subscribes to one value, so that typing in other inputs does not render the caller. */
export function useFormValue<Name extends keyof FormValues>(name: Name) {
  const { form, updateValues } = useItemForm();
  const value = useWatch({
    control: form.control,
    compute: (values: FormValues) => values[name],
  });
  const setValue = (next: FormValues[Name]) =>
    updateValues((values) => ({ ...values, [name]: next }));
  return [value, setValue] as const;
}
