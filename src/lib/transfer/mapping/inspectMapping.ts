import { PRICE_FIELDS } from "@rafta/core/item";
import { listNonEmptyColumns } from "../table/columns";
import type { Table } from "../table/types";
import {
  hasField,
  isMultiColumnField,
  type Field,
  type Mapping,
} from "./types";
import { normalizeTerm } from "./vocabulary";

/** The indexes of the columns that have values and no field. */
export function listOmittedColumns(table: Table, mapping: Mapping): number[] {
  return listNonEmptyColumns(table).filter(
    (columnIndex) => !mapping.columns[columnIndex]?.field,
  );
}

/** Each mapped column that shares its header with omitted columns. */
export function findDuplicateHeaders(table: Table, mapping: Mapping) {
  const terms = table.headers.map(normalizeTerm);
  const omittedIndexes = listOmittedColumns(table, mapping);
  return mapping.columns.flatMap(({ field }, selectedIndex) => {
    const term = terms[selectedIndex];
    if (!field || !term || isMultiColumnField(field)) return [];
    const columnIndexes = omittedIndexes
      .filter((index) => terms[index] === term)
      .concat(selectedIndex)
      .sort((a, b) => a - b);
    if (columnIndexes.length === 1) return [];
    return [{ field, selectedIndex, columnIndexes }];
  });
}

export function hasTitleSource(mapping: Mapping): boolean {
  return mapping.isTitleFromSeries || hasField(mapping.columns, "title");
}

/** Whether any row has a value in a column mapped to one of `fields` and none in a column mapped to `requiredField`. */
function hasRowWithout(
  table: Table,
  { columns }: Mapping,
  requiredField: Field,
  fields: readonly Field[],
): boolean {
  const findColumns = (names: readonly Field[]) =>
    columns.flatMap(({ field }, index) =>
      field && names.includes(field) ? [index] : [],
    );
  const requiredIndexes = findColumns([requiredField]);
  const indexes = findColumns(fields);
  return table.rows.some(
    ({ cells }) =>
      !requiredIndexes.some((index) => cells[index]) &&
      indexes.some((index) => cells[index]),
  );
}

export function isDefaultTypeUsed(table: Table, mapping: Mapping): boolean {
  const titleFields: Field[] = mapping.isTitleFromSeries
    ? ["title", "series", "set"]
    : ["title"];
  return hasRowWithout(table, mapping, "type", titleFields);
}

export function isDefaultCurrencyUsed(table: Table, mapping: Mapping): boolean {
  return hasRowWithout(table, mapping, "currency", PRICE_FIELDS);
}

export function hasTypeSource(mapping: Mapping): boolean {
  return mapping.defaultType !== null || hasField(mapping.columns, "type");
}
