import {
  blankItem,
  composeTitle,
  ITEM_LIMITS,
  truncateText,
  TYPE_LAYOUTS,
  type ItemType,
} from "@rafta/core/item";
import { memoizeByKey } from "@rafta/core/memoize";
import type { Item } from "@rafta/core/records";
import type { Language } from "@rafta/core/text";
import {
  isMultiColumnField,
  type Field,
  type Mapping,
  type Notation,
} from "../mapping/types";
import { isTotalLabel, parseItemType } from "../mapping/vocabulary";
import type { Row, Table } from "../table/types";
import { PARSED_FIELDS, PARSER_FACTORIES } from "./cellParsers";
import { groupColumnsByField, groupColumnsForType } from "./columnsByField";
import { getDefaultStatus } from "./defaultStatus";
import {
  formatNoteLine,
  isFormulaError,
  normalizeItemNumber,
  normalizeLine,
} from "./text";
import type {
  CellParser,
  ColumnContext,
  Diagnostic,
  RowState,
  SkipReason,
  WarningReason,
} from "./types";

export interface ParsedRow {
  rowNumber: number;
  title: string;
  /** Null for an invalid row. */
  item: Item | null;
  skip: Diagnostic<SkipReason> | null;
  warnings: Diagnostic<WarningReason>[];
  missingPhotoCount: number;
}

interface RowParserOptions extends Pick<ColumnContext, "isPhotoAvailable"> {
  table: Table;
  mapping: Mapping;
  notations: readonly (Notation | undefined)[];
  language: Language;
}

interface ColumnParser {
  field: Field;
  columnIndex: number;
  parseCell: CellParser;
}

type Cell = Pick<Diagnostic, "columnIndex" | "value">;

/** Typed into a spreadsheet cell to mean "no value". */
const EMPTY_PLACEHOLDERS = ["-", "–", "—", "n/a", "N/A"];

function findNonEmptyCell({ cells }: Row, columnIndexes: number[] = []): Cell {
  for (const columnIndex of columnIndexes) {
    const value = cells[columnIndex];
    if (value) return { columnIndex, value };
  }
  return { columnIndex: columnIndexes[0] ?? null, value: "" };
}

/** The columns that rows of one `type` are read from. */
function createTypeColumns(type: ItemType, options: RowParserOptions) {
  const { table, mapping, notations, isPhotoAvailable } = options;
  const columnsByField = groupColumnsForType(mapping, type);
  const parsers = PARSED_FIELDS.flatMap((field) =>
    (columnsByField.get(field) ?? []).map((columnIndex): ColumnParser => {
      const parseCell = PARSER_FACTORIES[field]({
        header: table.headers[columnIndex] ?? "",
        valueNotation: notations[columnIndex],
        isNativeLayout: mapping.isNativeLayout,
        defaultCurrency: mapping.defaultCurrency,
        isPhotoAvailable,
      });
      return { field, columnIndex, parseCell };
    }),
  );
  const layout = TYPE_LAYOUTS[type];
  return {
    parsers,
    title: columnsByField.get("title"),
    series: mapping.isTitleFromSeries ? columnsByField.get(layout.series) : [],
    number: columnsByField.get(layout.number ?? "issueNumber"),
  };
}

function parseCells(row: Row, parsers: ColumnParser[], state: RowState) {
  const { rowNumber, cells } = row;
  const warnings: Diagnostic<WarningReason>[] = [];
  // The parsers of one field are adjacent, and the first success wins.
  let completedField: Field | undefined;
  for (const { field, columnIndex, parseCell } of parsers) {
    const value = cells[columnIndex];
    if (!value || field === completedField) continue;
    if (!state.isExported && EMPTY_PLACEHOLDERS.includes(value)) continue;
    const reason =
      !state.isExported && isFormulaError(value)
        ? "unknownValue"
        : parseCell(value, state);
    if (reason === "empty") continue;
    if (reason) warnings.push({ reason, rowNumber, columnIndex, value });
    else if (!isMultiColumnField(field)) completedField = field;
  }
  if (row.lengthMismatch) {
    const reason = row.lengthMismatch;
    const value = cells.filter(Boolean).join(" | ");
    warnings.push({ reason, rowNumber, columnIndex: null, value });
  }
  return warnings;
}

/** Appends the value of each warning to the row's notes. Returns any text over the limit. */
function storeNotes(state: RowState, warnings: Cell[], headers: string[]) {
  for (const { columnIndex, value } of warnings) {
    const header = columnIndex === null ? undefined : headers[columnIndex];
    state.noteLines.push(formatNoteLine(header, value));
  }
  const notes = state.noteLines.join("\n");
  state.item.notes = notes || null;
  if (notes.length <= ITEM_LIMITS.notes) return "";
  state.item.notes = truncateText(notes, ITEM_LIMITS.notes);
  return notes.slice(state.item.notes.length).trim();
}

function createRowState(type: ItemType, currency: string, createdAt: number) {
  // With `updatedAt` 0, the item loses to any real edit when it syncs.
  const stamps = {
    id: "",
    createdAt,
    updatedAt: 0,
    deletedAt: null,
    edits: {},
  };
  const state: RowState = {
    item: Object.assign(blankItem(type, currency), stamps),
    isExported: false,
    currency: null,
    noteLines: [],
    missingPhotoCount: 0,
  };
  return state;
}

function createInvalidRow(
  { rowNumber }: Row,
  title: string,
  reason: SkipReason,
  cell: Cell,
): ParsedRow {
  const skip = { reason, rowNumber, ...cell };
  return {
    rowNumber,
    title,
    item: null,
    skip,
    warnings: [],
    missingPhotoCount: 0,
  };
}

/** Returns the parser for the rows of `options.table`. It leaves `item.id` empty for a row without an id. */
export function createRowParser(options: RowParserOptions) {
  const { table, mapping, language } = options;
  const typeColumnIndexes = groupColumnsByField(mapping).get("type");
  const defaultStatus = getDefaultStatus(table, mapping);
  const lastRow = table.rows.at(-1);
  const getItemType = memoizeByKey(parseItemType);
  const getTypeColumns = memoizeByKey((type: ItemType) =>
    createTypeColumns(type, options),
  );

  function getTitleCell(row: Row, type: ItemType): Cell {
    const columns = getTypeColumns(type);
    const series = findNonEmptyCell(row, columns.series);
    if (!series.value) return findNonEmptyCell(row, columns.title);
    const { value } = findNonEmptyCell(row, columns.number);
    const number =
      EMPTY_PLACEHOLDERS.includes(value) || isFormulaError(value)
        ? null
        : normalizeItemNumber(value);
    return {
      ...series,
      value: composeTitle(type, series.value, number, language),
    };
  }

  return function parseRow(row: Row, createdAt: number): ParsedRow {
    const { rowNumber } = row;
    const typeCell = findNonEmptyCell(row, typeColumnIndexes);
    const type = typeCell.value
      ? getItemType(typeCell.value)
      : mapping.defaultType;
    const title = getTitleCell(row, type ?? "comic");
    const isTotalsRow =
      row === lastRow && !typeCell.value && isTotalLabel(title.value);
    if (!title.value || isTotalsRow) {
      return createInvalidRow(row, title.value, "missingTitle", title);
    }
    if (!type)
      return createInvalidRow(row, title.value, "invalidType", typeCell);

    const state = createRowState(type, mapping.defaultCurrency, createdAt);
    state.item.status = defaultStatus;
    const warnings = parseCells(row, getTypeColumns(type).parsers, state);
    const { item, missingPhotoCount } = state;
    item.currency = state.currency ?? item.currency;
    item.title = normalizeLine(title.value, state);
    if (!state.isExported && isFormulaError(item.title)) {
      warnings.push({ reason: "unknownValue", rowNumber, ...title });
    }
    if (item.title.length > ITEM_LIMITS.title) {
      item.title = truncateText(item.title, ITEM_LIMITS.title);
      warnings.push({ reason: "overLimit", rowNumber, ...title });
    }
    const value = storeNotes(state, warnings, table.headers);
    if (value) {
      warnings.push({
        reason: "notesTruncated",
        rowNumber,
        columnIndex: null,
        value,
      });
    }
    return {
      rowNumber,
      title: item.title,
      item,
      skip: null,
      warnings,
      missingPhotoCount,
    };
  };
}
