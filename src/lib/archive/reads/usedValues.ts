import { TYPE_LAYOUTS, type ItemType } from "@rafta/core/item";
import { memoizeByKey } from "@rafta/core/memoize";
import { caseless, compareKeys } from "@rafta/core/text";
import {
  buildSearchText,
  isSearchMatch,
  parseSearchQuery,
} from "../searchText";
import { CATEGORIES } from "../storage/categories";
import type { ItemTable } from "../storage/itemColumns";
import type { Archive, SuggestedField, UsedValue } from "../types";
import type { LabelIndexes } from "./labels";
import { memoizeByRevision } from "./memoizeByRevision";

export function createUsedValueLister(
  table: ItemTable,
  { getRowsByLabels, getRowsByTag, parseLabels }: LabelIndexes,
): Archive["listUsedValues"] {
  const getCaselessValue = memoizeByKey(caseless);
  const getSearchText = memoizeByKey((value: string) =>
    buildSearchText([value]),
  );

  function countTags(type?: ItemType) {
    const { category } = table.columns;
    const hasType = (row: number) => CATEGORIES[category[row]!]?.type === type;
    const counts = new Map<string, number>();
    getRowsByTag().forEach((rows, tag) => {
      const count = type ? [...rows].filter(hasType).length : rows.size;
      if (count > 0) counts.set(tag, count);
    });
    return counts;
  }

  /** A value that an item keeps from an earlier type is hidden, and is not counted. */
  function countLabels(
    field: Exclude<SuggestedField, "tags">,
    type?: ItemType,
  ) {
    const counts = new Map<string, number>();
    getRowsByLabels().forEach((rows, labels) => {
      const fields = parseLabels(labels)?.fields;
      const value = fields?.[field];
      if (!value || (type && fields.type !== type)) return;
      if (!TYPE_LAYOUTS[fields.type].fields.includes(field)) return;
      counts.set(value, (counts.get(value) ?? 0) + rows.size);
    });
    return counts;
  }

  function compareByUse(a: UsedValue, b: UsedValue): number {
    return (
      b.count - a.count ||
      compareKeys(getCaselessValue(a.value), getCaselessValue(b.value)) ||
      compareKeys(a.value, b.value)
    );
  }

  /** Values that differ only in case count as one, in their most used spelling. */
  const rankValues = memoizeByRevision(
    table,
    (field: SuggestedField, type?: ItemType) => {
      const counts =
        field === "tags" ? countTags(type) : countLabels(field, type);
      const spellings = Array.from(counts, ([value, count]) => ({
        value,
        count,
      }));
      const usedValues = new Map<string, UsedValue>();
      for (const spelling of spellings.sort(compareByUse)) {
        const key = getCaselessValue(spelling.value);
        const usedValue = usedValues.get(key);
        if (usedValue) usedValue.count += spelling.count;
        else usedValues.set(key, spelling);
      }
      return [...usedValues.values()].sort(compareByUse);
    },
  );

  return (field, { typed = "", type, limit = Infinity } = {}) => {
    const usedValues = rankValues(field, type);
    if (!typed) return usedValues.slice(0, limit);
    const query = parseSearchQuery(typed);
    const matches: UsedValue[] = [];
    for (const usedValue of usedValues) {
      if (matches.length >= limit) break;
      if (isSearchMatch(getSearchText(usedValue.value), query)) {
        matches.push(usedValue);
      }
    }
    return matches;
  };
}
