import type { DateOrder } from "@rafta/core/dates";
import type { ItemType } from "@rafta/core/item";
import type { DecimalMark } from "@rafta/core/money";
import { HEADER_SYNONYMS } from "./synonyms";

/** The fields that the user can assign to any column. */
export type AssignableField = keyof typeof HEADER_SYNONYMS;
export const ASSIGNABLE_FIELDS = Object.keys(
  HEADER_SYNONYMS,
) as AssignableField[];

/** The fields that are read only from a file in the native layout. */
export const NATIVE_FIELDS = [
  "id",
  "userId",
  "codeType",
  "lookupSource",
  "images",
  "createdAt",
  "updatedAt",
  "deletedAt",
] as const;

export type Field = AssignableField | (typeof NATIVE_FIELDS)[number];

/** The decimal mark of a price column, or the order of a date column. */
export type Notation = DecimalMark | DateOrder;

export interface ColumnMapping {
  /** Null omits the column. */
  field: Field | null;
  /** Of several columns mapped to one field, the lowest rank is read first. */
  rank: number;
  /** The user's choice, for a column whose values are ambiguous. */
  valueNotation?: Notation;
}

/** How the rows of a table become items. */
export interface Mapping {
  columns: ColumnMapping[];
  /** The headers are Item field names: zero is a price and only ";" separates tags. */
  isNativeLayout: boolean;
  /** For rows that have no type. */
  defaultType: ItemType | null;
  /** For rows that have no currency. */
  defaultCurrency: string;
  isTitleFromSeries: boolean;
}

export function isAssignableField(field: Field): field is AssignableField {
  return field in HEADER_SYNONYMS;
}

/** Whether the values of all columns mapped to `field` are combined. */
export function isMultiColumnField(field: Field): boolean {
  return field === "tags" || field === "notes";
}

export function hasField(columns: readonly ColumnMapping[], field: Field) {
  return columns.some((column) => column.field === field);
}

export function hasSeriesField(columns: readonly ColumnMapping[]): boolean {
  return hasField(columns, "series") || hasField(columns, "set");
}
