import { TYPE_LAYOUTS, type ItemType, type TypeField } from "@rafta/core/item";
import type { Field, Mapping } from "../mapping/types";

/** A spreadsheet has one "Issue / Volume" or "Publisher / Brand" column for all types. */
const SUBSTITUTE_FIELDS: Partial<Record<TypeField, TypeField>> = {
  series: "set",
  set: "series",
  issueNumber: "volume",
  volume: "issueNumber",
  cardNumber: "issueNumber",
  publisher: "brand",
  brand: "publisher",
};

/** The column indexes of each mapped field, in rank order. */
export function groupColumnsByField({ columns }: Mapping) {
  const columnsByField = new Map<Field, number[]>();
  const rankedColumns = columns
    .map((column, columnIndex) => ({ ...column, columnIndex }))
    .sort((a, b) => a.rank - b.rank);
  for (const { field, columnIndex } of rankedColumns) {
    if (!field) continue;
    columnsByField.set(field, [
      ...(columnsByField.get(field) ?? []),
      columnIndex,
    ]);
  }
  return columnsByField;
}

/** Like `groupColumnsByField`, but a field of `type` that has no column takes its substitute's. */
export function groupColumnsForType(mapping: Mapping, type: ItemType) {
  const columnsByField = groupColumnsByField(mapping);
  if (mapping.isNativeLayout) return columnsByField;
  for (const field of TYPE_LAYOUTS[type].fields) {
    const substitute = SUBSTITUTE_FIELDS[field];
    const columnIndexes = substitute && columnsByField.get(substitute);
    if (!columnIndexes || columnsByField.has(field)) continue;
    columnsByField.set(field, columnIndexes);
    columnsByField.delete(substitute);
  }
  return columnsByField;
}
