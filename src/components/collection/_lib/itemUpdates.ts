import {
  composeTitle,
  distinctTags,
  ITEM_LIMITS,
  numberOf,
  PRICE_FIELDS,
  seriesOf,
  TYPE_LAYOUTS,
  type ItemFields,
} from "@rafta/core/item";
import { caseless, LANGUAGES } from "@rafta/core/text";

/** Returns the fields to change in `item`, or null if the update cannot apply to it. */
export type ItemUpdate = (item: ItemFields) => Partial<ItemFields> | null;

export type BulkPriceField = "purchasePrice" | "currentValue";
export type BulkTextField = "series" | "set" | "publisher" | "brand";

/** Returns null if `item` would exceed the tag limit. */
export function addTags(item: ItemFields, addedTags: readonly string[]) {
  const tags = distinctTags([...item.tags, ...addedTags]);
  return tags.length <= ITEM_LIMITS.tags ? { tags } : null;
}

export function removeTags(item: ItemFields, removedTags: readonly string[]) {
  const removedKeys = removedTags.map(caseless);
  return {
    tags: item.tags.filter((tag) => !removedKeys.includes(caseless(tag))),
  };
}

/** If `item` already has `newName`, the two tags merge into one. */
export function renameTag(item: ItemFields, oldName: string, newName: string) {
  const tags = item.tags.map((tag) =>
    caseless(tag) === caseless(oldName) ? newName : tag,
  );
  return { tags: distinctTags(tags) };
}

/** Returns null if changing to `currency` would relabel another price of `item`. */
export function setPrice(
  item: ItemFields,
  field: BulkPriceField,
  amount: string | null,
  currency: string,
): Partial<ItemFields> | null {
  if (amount === null || item.currency === currency) return { [field]: amount };
  const hasOtherPrice = PRICE_FIELDS.some(
    (otherField) => otherField !== field && item[otherField] !== null,
  );
  return hasOtherPrice ? null : { [field]: amount, currency };
}

/** Regenerates the title for `seriesName` if it was generated from the previous series. */
function getTitleForSeries(item: ItemFields, seriesName: string): string {
  const previousName = seriesOf(item)?.name;
  if (!previousName) return item.title;
  const number = numberOf(item);
  const titleLanguage = LANGUAGES.find(
    (language) =>
      composeTitle(item.type, previousName, number, language) === item.title,
  );
  return titleLanguage
    ? composeTitle(item.type, seriesName, number, titleLanguage)
    : item.title;
}

/** Returns null if the type of `item` has no `field`. */
export function setTextField(
  item: ItemFields,
  field: BulkTextField,
  value: string | null,
): Partial<ItemFields> | null {
  const layout = TYPE_LAYOUTS[item.type];
  if (!layout.fields.includes(field)) return null;
  if (field !== layout.series || value === null) return { [field]: value };
  return { [field]: value, title: getTitleForSeries(item, value) };
}
