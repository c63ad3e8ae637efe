import {
  composeTitle,
  isPriceField,
  itemFieldsSchema,
  TYPE_LAYOUTS,
  type ItemFields,
} from "@rafta/core/item";
import { formatCalendarDate } from "@rafta/core/dates";
import { amountAsTyped } from "@rafta/core/money";
import { photoSchema } from "@rafta/core/records";
import { LANGUAGES, type Language } from "@rafta/core/text";
import { z } from "zod";
import { getChanges } from "./getChanges";

const textValuesSchema = z.object({
  title: z.string(),
  series: z.string(),
  issueNumber: z.string(),
  volume: z.string(),
  set: z.string(),
  cardNumber: z.string(),
  brand: z.string(),
  publisher: z.string(),
  scale: z.string(),
  grade: z.string(),
  releaseDate: z.string(),
  targetPrice: z.string(),
  purchasePrice: z.string(),
  currentValue: z.string(),
  quantity: z.string(),
  notes: z.string(),
  code: z.string(),
});
type TextValues = z.infer<typeof textValuesSchema>;
export type TextFieldName = keyof TextValues;
export const TEXT_FIELDS = textValuesSchema.keyof().options;

/** An item as the form holds it: text exactly as typed, and not yet validated. */
export const formValuesSchema = itemFieldsSchema
  .pick({
    type: true,
    status: true,
    condition: true,
    currency: true,
    favorite: true,
    lookupSource: true,
    photoIds: true,
  })
  .extend({
    ...textValuesSchema.shape,
    tags: z.array(z.string()),
    /** Photos added in this form, which have a file but no record yet. */
    newPhotos: z.array(
      photoSchema.pick({ id: true, width: true, height: true }),
    ),
    /** Fields whose value came from the user. Nothing overwrites them automatically. */
    enteredFields: z.array(z.enum([...TEXT_FIELDS, "type"])),
  });
export type FormValues = z.infer<typeof formValuesSchema>;

/** Formats one field of `fields` as the user would type it. */
export function formatFieldText(
  fields: Partial<ItemFields>,
  name: TextFieldName,
  language: Language,
): string {
  const text = String(fields[name] ?? "");
  if (name === "releaseDate") return formatCalendarDate(text, language);
  return isPriceField(name) ? amountAsTyped(text, language) : text;
}

/** The title that the series and number in `values` make, or "" without a series. */
export function deriveTitle(values: FormValues, language: Language): string {
  const layout = TYPE_LAYOUTS[values.type];
  const seriesName = values[layout.series].trim();
  const number = layout.number && values[layout.number].trim();
  return seriesName && composeTitle(values.type, seriesName, number, language);
}

/** Whether the title is recomputed when the series, number or type changes. */
export function isTitleDerived(values: FormValues): boolean {
  if (values.title === "") return true;
  return (
    !values.enteredFields.includes("title") &&
    LANGUAGES.some((language) => values.title === deriveTitle(values, language))
  );
}

/** Form values in which no field counts as entered. */
export function createFormValues(
  fields: ItemFields,
  language: Language,
): FormValues {
  const texts = TEXT_FIELDS.map((name) => [
    name,
    formatFieldText(fields, name, language),
  ]);
  return formValuesSchema.parse({
    ...fields,
    ...Object.fromEntries(texts),
    newPhotos: [],
    enteredFields: [],
  });
}

/** Form values of a saved item: all its non-empty fields count as entered, except a derived title. */
export function loadFormValues(
  item: ItemFields,
  language: Language,
): FormValues {
  const values = createFormValues(item, language);
  const enteredFields = TEXT_FIELDS.filter((name) =>
    name === "title" ? !isTitleDerived(values) : values[name] !== "",
  );
  return { ...values, enteredFields: [...enteredFields, "type"] };
}

/** The fields that differ from `initialValues`. A type alone is not worth a draft or a confirmation. */
export function listUnsavedFields(
  initialValues: FormValues,
  values: FormValues,
): string[] {
  return Object.keys(getChanges(initialValues, values)).filter(
    (name) => name !== "type" && name !== "enteredFields",
  );
}
