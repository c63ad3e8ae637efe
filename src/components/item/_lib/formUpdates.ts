import {
  isPriceField,
  PRICE_FIELDS,
  TYPE_LAYOUTS,
  type ItemType,
} from "@rafta/core/item";
import type { Language } from "@rafta/core/text";
import {
  deriveTitle,
  isTitleDerived,
  type FormValues,
  type TextFieldName,
} from "./formValues";
import { parseFormPrice } from "./parseFormValues";
import { removeCurrencySign, type Locale } from "./parsePrice";

/** Applies `changes`, and recomputes a derived title unless `changes` has a title. */
export function applyChanges(
  values: FormValues,
  changes: Partial<FormValues>,
  language: Language,
): FormValues {
  const next = { ...values, ...changes };
  const shouldDeriveTitle =
    changes.title === undefined &&
    isTitleDerived(values) &&
    deriveTitle(next, language) !== deriveTitle(values, language);
  if (!shouldDeriveTitle) return next;
  return {
    ...next,
    title: deriveTitle(next, language),
    enteredFields: next.enteredFields.filter((name) => name !== "title"),
  };
}

function markEntered(
  values: FormValues,
  name: TextFieldName | "type",
): FormValues {
  return {
    ...values,
    enteredFields: [...new Set([...values.enteredFields, name])],
  };
}

/** Applies text from the user. A currency sign in a price also sets the currency. */
export function enterText(
  values: FormValues,
  name: TextFieldName,
  text: string,
  locale: Locale,
): FormValues {
  const next = markEntered(
    applyChanges(values, { [name]: text }, locale.language),
    name,
  );
  if (!isPriceField(name)) return next;
  const price = parseFormPrice(next, name, locale);
  return price.ok ? { ...next, currency: price.currency } : next;
}

/** The fields of the previous type keep their values while hidden. */
export function selectType(
  values: FormValues,
  type: ItemType,
  language: Language,
): FormValues {
  const next = applyChanges(values, { type }, language);
  return markEntered({ ...next, title: next.title || values.title }, "type");
}

/** Also removes typed signs from the prices, which would override `currency`. */
export function selectCurrency(
  values: FormValues,
  currency: string,
  locale: Locale,
): FormValues {
  const next = { ...values, currency };
  for (const name of PRICE_FIELDS) {
    next[name] = removeCurrencySign(values[name], values.currency, locale);
  }
  return next;
}

/** Sets the publisher or brand to `maker`, unless the user or a lookup has provided one. */
export function fillMaker(
  values: FormValues,
  maker: string | undefined,
): FormValues {
  const name = TYPE_LAYOUTS[values.type].maker;
  if (!name || !maker) return values;
  const isProvided =
    values[name] !== "" &&
    (values.enteredFields.includes(name) || values.lookupSource !== null);
  return isProvided ? values : { ...values, [name]: maker };
}
