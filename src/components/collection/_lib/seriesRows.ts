import type { Item } from "@rafta/core/records";
import type { Listing, SeriesGroup } from "@/lib/archive";

export type SeriesRow =
  | { kind: "group"; group: SeriesGroup; isExpanded: boolean }
  | { kind: "item"; item: Item };

/**
 * Flattens `groups` into list rows, with the items of each group in
 * `expandedKeys` after its header. `length` is an upper bound derived from
 * `itemCount`, so that groups below the viewport are never read.
 */
export function createSeriesRows(
  groups: Listing<SeriesGroup>,
  itemCount: number,
  expandedKeys: readonly string[],
): Listing<SeriesRow> {
  function createGroupRows(group: SeriesGroup, itemLimit: number): SeriesRow[] {
    const isExpanded = expandedKeys.includes(group.key);
    const items = isExpanded ? group.items.slice(0, itemLimit) : [];
    return [
      { kind: "group", group, isExpanded },
      ...items.map((item): SeriesRow => ({ kind: "item", item })),
    ];
  }

  return {
    length: groups.length + (expandedKeys.length > 0 ? itemCount : 0),
    slice: (start, end) =>
      groups
        .slice(0, end)
        .flatMap((group) => createGroupRows(group, end))
        .slice(start, end),
  };
}
