import { formatCode } from "@rafta/core/codes";
import { seriesOf } from "@rafta/core/item";
import type { PlannedRow } from "./planBatch";
import type { RowState } from "./resolveRows";

export type RowBadge = RowState | "owned" | "wishlist" | "repeated";

export function getRowBadge({ state, duplicate }: PlannedRow): RowBadge {
  if (!duplicate) return state;
  return duplicate.isInTray ? "repeated" : duplicate.item.status;
}

/** The row's title or, until it has one, its series or code. */
export function getRowLabel({ row, fields, duplicate }: PlannedRow): string {
  return (
    fields.title ||
    duplicate?.item.title ||
    seriesOf(fields)?.name ||
    formatCode(row.code)
  );
}
