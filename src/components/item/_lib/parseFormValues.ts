import { readCode } from "@rafta/core/codes";
import { parseCalendarDate, type ParsedDate } from "@rafta/core/dates";
import {
  ITEM_LIMITS,
  itemFieldsSchema,
  PRICE_FIELDS,
  TYPE_LAYOUTS,
  type ItemFields,
  type PriceField,
  type TypeField,
} from "@rafta/core/item";
import type { Language } from "@rafta/core/text";
import type { TFunction } from "i18next";
import { listVisibleInputs, type InputName } from "./formLayout";
import type { FormValues } from "./formValues";
import { parsePrice, type Locale, type ParsedPrice } from "./parsePrice";
import { validateTags } from "./validateTags";

type FormErrors = Partial<Record<InputName, string>>;

type ParsedForm =
  { ok: true; fields: ItemFields } | { ok: false; errors: FormErrors };

/** English has no single date order, so 03/04/2019 is rejected there as ambiguous. */
export function parseReleaseDate(text: string, language: Language): ParsedDate {
  return parseCalendarDate(
    text,
    language === "tr" ? { order: "dayFirst" } : {},
  );
}

/** Rejects another currency's sign while a different price field is in the form's currency. */
export function parseFormPrice(
  values: FormValues,
  name: PriceField,
  locale: Locale,
): ParsedPrice {
  const { currency } = values;
  const otherCurrencies = PRICE_FIELDS.filter((other) => other !== name)
    .map((other) => parsePrice(values[other], currency, locale))
    .flatMap((other) =>
      other.ok && other.amount !== null ? other.currency : [],
    );
  const price = parsePrice(values[name], currency, locale);
  if (!price.ok || price.currency === currency) return price;
  const conflict = otherCurrencies.find((other) => other !== price.currency);
  return conflict
    ? {
        ok: false,
        error: locale.t("item.errors.currencyMismatch", { currency: conflict }),
      }
    : price;
}

/** Returns null for blank text and NaN for anything but digits. */
function parseInteger(text: string): number | null {
  const digits = text.normalize("NFKC").trim();
  if (digits === "") return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A field that the type hides keeps a valid value. An invalid one is dropped, since its error could not be shown. */
function parseTypeField(values: FormValues, name: TypeField) {
  const value =
    name === "volume"
      ? parseInteger(values.volume)
      : values[name].trim() || null;
  const isVisible = TYPE_LAYOUTS[values.type].fields.includes(name);
  return isVisible || itemFieldsSchema.shape[name].safeParse(value).success
    ? value
    : null;
}

const TYPE_FIELDS = [
  ...new Set(Object.values(TYPE_LAYOUTS).flatMap((layout) => layout.fields)),
];

function getLimitError(name: InputName, values: FormValues, t: TFunction) {
  switch (name) {
    case "title":
      return values.title.trim() === ""
        ? t("item.errors.titleRequired")
        : t("item.errors.tooLong", { limit: ITEM_LIMITS.title });
    case "volume":
      return t("item.errors.wholeNumber", { min: 0, max: ITEM_LIMITS.volume });
    case "quantity":
      return t("item.errors.wholeNumber", {
        min: 1,
        max: ITEM_LIMITS.quantity,
      });
    case "tags":
      return validateTags(values.tags, t);
    case "notes":
      return t("item.errors.tooLong", { limit: ITEM_LIMITS.notes });
    default:
      return t("item.errors.tooLong", { limit: ITEM_LIMITS.line });
  }
}

/** Converts the typed text and validates the result against `itemFieldsSchema`. */
export function parseFormValues(
  values: FormValues,
  locale: Locale,
): ParsedForm {
  const errors: FormErrors = {};
  const code = values.code.trim() === "" ? null : readCode(values.code);
  const candidate: Record<string, unknown> = {
    ...values,
    title: values.title.trim(),
    quantity: parseInteger(values.quantity),
    notes: values.notes.trim() || null,
    code: code?.code ?? null,
    codeType: code?.codeType ?? null,
  };
  for (const name of TYPE_FIELDS)
    candidate[name] = parseTypeField(values, name);

  for (const name of PRICE_FIELDS) {
    const price = parseFormPrice(values, name, locale);
    if (!price.ok) {
      errors[name] = price.error;
      continue;
    }
    candidate[name] = price.amount;
    if (price.amount !== null) candidate.currency = price.currency;
  }

  const releaseDate = parseReleaseDate(values.releaseDate, locale.language);
  if (releaseDate.ok) candidate.releaseDate = releaseDate.date;
  else errors.releaseDate = locale.t(`item.errors.${releaseDate.problem}`);

  const result = itemFieldsSchema.safeParse(candidate);
  if (result.success && Object.keys(errors).length === 0) {
    return { ok: true, fields: result.data };
  }
  for (const name of listVisibleInputs(values)) {
    if (result.error?.issues.some((issue) => issue.path[0] === name)) {
      errors[name] ??= getLimitError(name, values, locale.t);
    }
  }
  return { ok: false, errors };
}
