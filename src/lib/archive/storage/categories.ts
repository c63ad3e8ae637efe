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

function getCategoryKey(category: Category): string {
  const { status, type, condition, favorite, priceSource } = category;
  return `${status} ${type} ${condition} ${favorite} ${priceSource}`;
}

const INDEX_BY_KEY = new Map(
  CATEGORIES.map((category, index) => [
    category && getCategoryKey(category),
    index,
  ]),
);

export function getCategoryIndex(category: Category): number {
  return INDEX_BY_KEY.get(getCategoryKey(category)) ?? NO_CATEGORY;
}
