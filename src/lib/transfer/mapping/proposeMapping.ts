import { isPriceField } from "@rafta/core/item";
import { validate as isUuid } from "uuid";
import {
  getSampleValues,
  hasMatchingValue,
  listNonEmptyColumns,
} from "../table/columns";
import type { Table } from "../table/types";
import {
  hasField,
  hasSeriesField,
  isAssignableField,
  isMultiColumnField,
  type ColumnMapping,
  type Field,
  type Mapping,
} from "./types";
import {
  findHeaderMatches,
  getHeaderCurrency,
  parseCondition,
  parseItemType,
  parseStatus,
} from "./vocabulary";

const OMITTED: ColumnMapping = { field: null, rank: 0 };
const SAMPLE_SIZE = 100;

/** Fields that fall back to a lower-ranked column when a cell is empty: ISBN-13, else ISBN-10. */
const FALLBACK_FIELDS: readonly Field[] = [
  "code",
  "currentValue",
  "releaseDate",
];

/** These headers are not enough evidence: "Status" may be reading progress, and "Tür" a genre. */
const VALUE_VALIDATORS: Partial<Record<Field, (value: string) => unknown>> = {
  id: isUuid,
  type: parseItemType,
  status: parseStatus,
  condition: parseCondition,
};

function countValidSamples(table: Table, columnIndex: number, field: Field) {
  const isValid = VALUE_VALIDATORS[field];
  if (!isValid) return SAMPLE_SIZE;
  return getSampleValues(table, columnIndex, SAMPLE_SIZE).filter(isValid)
    .length;
}

function hasValidSample(table: Table, columnIndex: number, field: Field) {
  const isValid = VALUE_VALIDATORS[field];
  return !isValid || hasMatchingValue(table, columnIndex, isValid, SAMPLE_SIZE);
}

function hasNativeLayout(table: Table): boolean {
  if (table.format === "json") return true;
  const matches = table.headers.map((header) => findHeaderMatches(header)[0]);
  const exactFields = matches.map((match) => match?.rank === 0 && match.key);
  const isExport =
    exactFields.includes("codeType") &&
    hasValidSample(table, exactFields.indexOf("id"), "id");
  const hasOnlyFieldNames =
    exactFields.includes("title") &&
    exactFields.includes("type") &&
    matches.every((match) => !match || match.rank === 0);
  return isExport || hasOnlyFieldNames;
}

function proposeColumn(
  table: Table,
  columnIndex: number,
  isNativeLayout: boolean,
): ColumnMapping {
  const [match] = findHeaderMatches(table.headers[columnIndex] ?? "")
    .filter(({ key }) => isNativeLayout || isAssignableField(key))
    .filter(
      ({ key: field, rank }) =>
        // A condition column may hold only grades.
        field === "condition" ||
        (isNativeLayout && rank === 0 && field !== "id") ||
        hasValidSample(table, columnIndex, field),
    )
    .sort(
      (a, b) =>
        countValidSamples(table, columnIndex, b.key) -
        countValidSamples(table, columnIndex, a.key),
    );
  return match ? { field: match.key, rank: match.rank } : OMITTED;
}

/**
 * Whether another column takes the field of `columns[columnIndex]`. Of two
 * equal headers the later wins: exports put catalogue data before the user's.
 */
function isOutranked(columns: readonly ColumnMapping[], columnIndex: number) {
  const { field, rank } = columns[columnIndex] ?? OMITTED;
  if (!field || isMultiColumnField(field)) return false;
  return columns.some((other, otherIndex) => {
    if (other.field !== field) return false;
    if (other.rank === rank) return otherIndex > columnIndex;
    return other.rank < rank && !FALLBACK_FIELDS.includes(field);
  });
}

function proposeColumns(table: Table, isNativeLayout: boolean) {
  const nonEmptyColumns = listNonEmptyColumns(table);
  const isTitleList = !table.hasHeader && nonEmptyColumns.length === 1;
  const columns = table.headers.map((_, columnIndex): ColumnMapping => {
    const hasValues = nonEmptyColumns.includes(columnIndex);
    if (isTitleList && hasValues) return { field: "title", rank: 0 };
    const column = proposeColumn(table, columnIndex, isNativeLayout);
    // An empty `title` column stays mapped, so that its rows are reported.
    const isRequired = isNativeLayout && column.field === "title";
    return hasValues || isRequired ? column : OMITTED;
  });
  // JSON items need not all spell a key alike, so every spelling is read.
  if (table.format === "json") return columns;
  return columns.map((column, columnIndex) =>
    isOutranked(columns, columnIndex) ? OMITTED : column,
  );
}

/** A currency in a price header, such as "Value (TL)", overrides `defaultCurrency`. */
export function proposeMapping(table: Table, defaultCurrency: string): Mapping {
  const isNativeLayout = hasNativeLayout(table);
  const columns = proposeColumns(table, isNativeLayout);
  const headerCurrency = table.headers
    .filter((_, index) => isPriceField(columns[index]?.field ?? null))
    .map(getHeaderCurrency)
    .find(Boolean);
  return {
    columns,
    isNativeLayout,
    defaultType: null,
    defaultCurrency: headerCurrency ?? defaultCurrency,
    isTitleFromSeries:
      !isNativeLayout && !hasField(columns, "title") && hasSeriesField(columns),
  };
}
