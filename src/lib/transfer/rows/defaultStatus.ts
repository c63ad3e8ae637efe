import type { Status } from "@rafta/core/item";
import type { Mapping } from "../mapping/types";
import { parseBoolean } from "../mapping/vocabulary";
import { hasMatchingValue } from "../table/columns";
import type { Table } from "../table/types";

/** The status of a row with a blank status cell. In a column of only ticks, blank means not owned. */
export function getDefaultStatus(table: Table, { columns }: Mapping): Status {
  const columnIndex = columns.findIndex(({ field }) => field === "status");
  if (columnIndex < 0) return "owned";
  const hasNonTick = hasMatchingValue(
    table,
    columnIndex,
    (value) => !parseBoolean(value),
  );
  return hasNonTick ? "owned" : "wishlist";
}
