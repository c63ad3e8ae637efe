import { TYPE_LAYOUTS, type ItemFields } from "@rafta/core/item";
import type { LookupResult } from "@rafta/core/lookup";
import type { Language } from "@rafta/core/text";
import { fieldsFromLookup } from "@/lib/lookup";
import { applyChanges } from "./formUpdates";
import {
  deriveTitle,
  formatFieldText,
  type FormValues,
  type TextFieldName,
} from "./formValues";
import { parseReleaseDate } from "./parseFormValues";

function listPrefillableFields(values: FormValues): TextFieldName[] {
  const names: TextFieldName[] = [
    "title",
    ...TYPE_LAYOUTS[values.type].fields,
    "releaseDate",
  ];
  return names.filter((name) => !values.enteredFields.includes(name));
}

function hasEnteredSeriesOrNumber({
  type,
  enteredFields,
}: FormValues): boolean {
  const { series, number } = TYPE_LAYOUTS[type];
  return enteredFields.some((name) => name === series || name === number);
}

/** Copies `fields` into the inputs that the user has not entered. */
export function prefillFields(
  values: FormValues,
  { title, ...fields }: Partial<ItemFields>,
  language: Language,
): FormValues {
  const changes: Partial<FormValues> = {};
  for (const name of listPrefillableFields(values)) {
    const text = formatFieldText(fields, name, language);
    const isValid =
      name !== "releaseDate" || parseReleaseDate(text, language).ok;
    if (text !== "" && isValid) changes[name] = text;
  }
  const next = applyChanges(values, changes, language);
  const isTitleFromUser =
    next.title !== "" &&
    (next.enteredFields.includes("title") || hasEnteredSeriesOrNumber(next));
  return title && !isTitleFromUser ? { ...next, title } : next;
}

/** Applies a lookup match for `code`, including its item type unless the user has selected one. */
export function applyLookupResult(
  values: FormValues,
  code: string,
  result: LookupResult,
  language: Language,
): FormValues {
  const isTypeFixed = values.enteredFields.some(
    (name) =>
      name === "type" ||
      TYPE_LAYOUTS[values.type].fields.some((field) => field === name),
  );
  const type = isTypeFixed ? values.type : (result.type ?? values.type);
  const fields = fieldsFromLookup(result, { code, type, language });
  return {
    ...prefillFields({ ...values, type }, fields, language),
    lookupSource: fields.lookupSource ?? null,
  };
}

/** Empties what the previous code's lookup filled in, so that two products are never mixed. */
export function clearLookupResult(
  values: FormValues,
  language: Language,
): FormValues {
  const changes: Partial<FormValues> = { lookupSource: null };
  for (const name of listPrefillableFields(values)) changes[name] = "";
  const next = { ...values, ...changes };
  return { ...next, title: next.title || deriveTitle(next, language) };
}
