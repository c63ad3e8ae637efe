import {
  CONDITIONS,
  ITEM_TYPES,
  STATUSES,
  type ItemFields,
} from "@rafta/core/item";

/** The enumerated properties that filters and totals distinguish. */
export interface Category extends Pick<
  ItemFields,
  "status" | "type" | "condition" | "favorite"
> {
  priceSource: (typeof PRICE_SOURCES)[number];
}

const PRICE_SOURCES = ["none", "purchasePrice", "value"] as const;
const OPTIONAL_CONDITIONS = [null, ...CONDITIONS];

/** The category index of a row without a live item. */
export const NO_CATEGORY = 0;

/** Every combination. Rows store an index into this list, so its order is part of the storage format. */
export const CATEGORIES: (Category | null)[] = [null];
for (const status of STATUSES) {
  for (const type of ITEM_TYPES) {
    for (const condition of OPTIONAL_CONDITIONS) {
      for (const favorite of [false, true]) {
        for (const priceSource of PRICE_SOURCES) {
          CATEGORIES.push({ status, type, condition, favorite, priceSource });
        }
      }
    }
  }
}

/** The index in `CATEGORIES`, as a mixed-radix number with one digit per loop above. */
export function getCategoryIndex(
  item: ItemFields,
  priceSource: Category["priceSource"],
): number {
  let index = STATUSES.indexOf(item.status);
  index = index * ITEM_TYPES.length + ITEM_TYPES.indexOf(item.type);
  index =
    index * OPTIONAL_CONDITIONS.length +
    OPTIONAL_CONDITIONS.indexOf(item.condition);
  index = index * 2 + Number(item.favorite);
  index = index * PRICE_SOURCES.length + PRICE_SOURCES.indexOf(priceSource);
  return NO_CATEGORY + 1 + index;
}
