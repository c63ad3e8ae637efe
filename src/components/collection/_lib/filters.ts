import type { Condition, ItemType } from "@rafta/core/item";
import type { Query } from "@/lib/archive";

export interface Filters {
  types: readonly ItemType[];
  conditions: readonly Condition[];
  tags: readonly string[];
  /** Undefined matches every item. */
  favorite: true | undefined;
  price: Query["price"];
}

export const NO_FILTERS: Filters = {
  types: [],
  conditions: [],
  tags: [],
  favorite: undefined,
  price: undefined,
};

/** Removes `value` from `values` if it is present, and appends it otherwise. */
export function toggleValue<T>(values: readonly T[], value: T): T[] {
  return values.includes(value)
    ? values.filter((other) => other !== value)
    : [...values, value];
}
