import { parseCalendarDate } from "@rafta/core/dates";
import { CODE_TYPES, ITEM_LIMITS, type Status } from "@rafta/core/item";
import { parseISO } from "date-fns/parseISO";
import { normalizeTerm, parseBoolean } from "../mapping/vocabulary";
import type { ColumnContext } from "./types";

// Each function returns undefined for an invalid cell.

/** "3", "03", "3.0", "Vol. 3", "x3", "3 adet". */
const INTEGER =
  /^(?:vol\.?|volume|cilt|#|x)? ?(\d+)(?:[.,]00?)?(?: ?adet|x)?$/i;

const ISO_DATE_PREFIX = /^[12]\d{3}-\d\d-\d\d/;
/** The format of an export, which `Date.parse` reads much faster than `parseISO`. */
const UTC_TIMESTAMP = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

function parseIntegerCell(cell: string, maximum: number) {
  const value = Number(INTEGER.exec(cell.normalize("NFKC"))?.[1]);
  return value <= maximum ? value : undefined;
}

export function parseVolume(cell: string) {
  return parseIntegerCell(cell, ITEM_LIMITS.volume);
}

export function parseQuantity(cell: string, column: ColumnContext) {
  const quantity = parseIntegerCell(cell, ITEM_LIMITS.quantity);
  if (quantity !== 0) return quantity;
  // Other apps write zero when copies were not counted.
  return column.isNativeLayout ? undefined : 1;
}

export function parseDateCell(cell: string, { valueNotation }: ColumnContext) {
  const order =
    valueNotation === "dayFirst" || valueNotation === "monthFirst"
      ? valueNotation
      : undefined;
  const orderedResult = parseCalendarDate(cell, { order });
  // In a column of mixed orders, 25/12/2019 still has only one valid reading.
  const result = orderedResult.ok ? orderedResult : parseCalendarDate(cell);
  return result.ok ? result.date : undefined;
}

function parseIsoTimestamp(cell: string): number {
  if (UTC_TIMESTAMP.test(cell)) return Date.parse(cell);
  return ISO_DATE_PREFIX.test(cell) ? parseISO(cell).getTime() : NaN;
}

export function parseTimestamp(cell: string) {
  const timestamp = parseIsoTimestamp(cell);
  return timestamp >= 0 ? timestamp : undefined;
}

export function parseWishlistFlag(cell: string): Status | undefined {
  const isOnWishlist = parseBoolean(cell);
  if (isOnWishlist === undefined) return undefined;
  return isOnWishlist ? "wishlist" : "owned";
}

export function parseCodeType(cell: string) {
  return CODE_TYPES.find((codeType) => codeType === normalizeTerm(cell));
}
