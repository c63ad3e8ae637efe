import {
  ASSIGNABLE_FIELDS,
  hasField,
  hasSeriesField,
  isAssignableField,
  isMultiColumnField,
  type ColumnMapping,
  type Field,
  type Mapping,
  type Notation,
} from "./types";
import { findHeaderMatches } from "./vocabulary";

/** The fields that the user can choose for the column named `header`. */
export function listFieldOptions(mapping: Mapping, header: string): Field[] {
  const nativeFields = findHeaderMatches(header)
    .map(({ key }) => key)
    .filter((field) => mapping.isNativeLayout && !isAssignableField(field));
  return [...nativeFields, ...ASSIGNABLE_FIELDS];
}

/** Maps a column to `field`. Other columns mapped to it are omitted, unless it combines columns. */
export function assignField(
  mapping: Mapping,
  columnIndex: number,
  field: Field | null,
): Mapping {
  const isExclusive = field !== null && !isMultiColumnField(field);
  const lastRank = Math.max(...mapping.columns.map(({ rank }) => rank));
  const columns = mapping.columns.map((column, index): ColumnMapping => {
    if (index === columnIndex) return { field, rank: lastRank + 1 };
    const isReplaced = isExclusive && column.field === field;
    return isReplaced ? { field: null, rank: 0 } : column;
  });
  const isTitleFromSeries =
    hasSeriesField(columns) &&
    field !== "title" &&
    (mapping.isTitleFromSeries || !hasField(columns, "title"));
  return { ...mapping, columns, isTitleFromSeries };
}

export function setNotation(
  mapping: Mapping,
  columnIndex: number,
  valueNotation: Notation,
): Mapping {
  const columns = mapping.columns.map((column, index) =>
    index === columnIndex ? { ...column, valueNotation } : column,
  );
  return { ...mapping, columns };
}
