import type { Status } from "@rafta/core/item";
import { memoizeByKey } from "@rafta/core/memoize";
import type { Mapping } from "../mapping/types";
import { parseBoolean } from "../mapping/vocabulary";
import type { Table } from "../table/types";

/** The status of a row with a blank status cell. In a column of only ticks, blank means not owned. */
export function getDefaultStatus(table: Table, { columns }: Mapping): Status {
  const columnIndex = columns.findIndex(({ field }) => field === "status");
  if (columnIndex < 0) return "owned";
  const isTick = memoizeByKey(parseBoolean);
  const hasOnlyTicks = table.rows.every(({ cells }) => {
    const cell = cells[columnIndex];
    return !cell || isTick(cell);
  });
  return hasOnlyTicks ? "wishlist" : "owned";
}
