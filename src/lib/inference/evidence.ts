import { seriesOf, type ItemFields } from "@rafta/core/item";
import { caseless } from "@rafta/core/text";
import type { Listing } from "../archive/types";
import type { Naming } from "../lookup";

/** The subset of `Archive` that inference reads. */
export interface Shelf {
  findItemsByProduct(code: string): ItemFields[];
  findItemsInProductRange(from: string, to: string): Listing<ItemFields>;
}

/** What one rule makes of a code. */
export interface Evidence {
  /** Right at least 99 times in 100 on real collections. */
  sure: Naming;
  likelySeries: string[];
  likelyNumbers: string[];
  likelyMakers: string[];
}

export const seriesName = (item: ItemFields) => seriesOf(item)?.name ?? null;

function tally(values: readonly (string | null)[]) {
  const counts = new Map<string, { value: string; count: number }>();
  for (const value of values) {
    if (value === null) continue;
    const entry = counts.get(caseless(value)) ?? { value, count: 0 };
    counts.set(caseless(value), { ...entry, count: entry.count + 1 });
  }
  return [...counts.values()].sort((a, b) => b.count - a.count);
}

/** Each value once, the most frequent first. */
export function distinct(values: readonly (string | null)[]): string[] {
  return tally(values).map(({ value }) => value);
}

export function findUnanimousValue(
  values: readonly (string | null)[],
): string | null {
  return findDominantValue(values, 1);
}

/** The value that at least `minShare` of the non-null `values` have. */
export function findDominantValue(
  values: readonly (string | null)[],
  minShare: number,
): string | null {
  const counts = tally(values);
  const totalCount = counts.reduce((sum, { count }) => sum + count, 0);
  return (
    counts.find(({ count }) => count / totalCount >= minShare)?.value ?? null
  );
}
