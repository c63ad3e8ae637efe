import { parseJson } from "@/lib/parseJson";

/** Rows stored column by column, in arrays of equal length. */
export type Columns<Row> = { [Name in keyof Row]: Row[Name][] };

/** Rows per storage entry. A row's index determines its chunk and never changes. */
export const CHUNK_SIZE = 128;

function listColumnNames<Row extends object>(source: Row | Columns<Row>) {
  return Object.keys(source) as (keyof Row)[];
}

function createColumns<Row extends object>(
  names: (keyof Row)[],
  createColumn: <Name extends keyof Row>(name: Name) => Row[Name][],
): Columns<Row> {
  const entries = names.map((name) => [name, createColumn(name)]);
  return Object.fromEntries(entries) as Columns<Row>;
}

/** The first line holds the other columns. Each record follows on its own line, so opening parses none of them. */
export function encodeChunk(chunk: { record: string[] }): string[] {
  const { record: encodedRecords, ...otherColumns } = chunk;
  return [JSON.stringify(otherColumns), ...encodedRecords];
}

export function decodeChunk(lines: string[]): unknown {
  return { ...Object(parseJson(lines[0] ?? "")), record: lines.slice(1) };
}

/** Whether `value` has the columns of `emptyRow`, all of one length that fits a chunk. */
export function isChunk<Row extends object>(
  value: unknown,
  emptyRow: Row,
): value is Columns<Row> {
  const chunk: Partial<Record<keyof Row, unknown>> = Object(value);
  const lengths = listColumnNames<Row>(emptyRow).map((name) => {
    const column = chunk[name];
    return Array.isArray(column) ? column.length : Infinity;
  });
  return lengths.every(
    (length) => length === lengths[0] && length <= CHUNK_SIZE,
  );
}

/** Concatenates chunks by index, padding short and missing ones with `emptyRow`. */
export function joinChunks<Row extends object>(
  chunks: readonly (Columns<Row> | undefined)[],
  emptyRow: Row,
): Columns<Row> {
  return createColumns<Row>(listColumnNames<Row>(emptyRow), (name) => {
    type Column = Row[typeof name][];
    const segments = Array.from(chunks, (chunk, chunkIndex) => {
      const values: Column = chunk?.[name] ?? [];
      // New rows are appended to the last chunk, unless it is unreadable.
      const isOpen = chunk && chunkIndex === chunks.length - 1;
      if (isOpen || values.length === CHUNK_SIZE) return values;
      const padding: Column = Array(CHUNK_SIZE - values.length);
      return values.concat(padding.fill(emptyRow[name]));
    });
    return ([] as Column).concat(...segments);
  });
}

export function copyChunk<Row extends object>(
  columns: Columns<Row>,
  chunkIndex: number,
): Columns<Row> {
  const start = chunkIndex * CHUNK_SIZE;
  return createColumns<Row>(listColumnNames<Row>(columns), (name) =>
    columns[name].slice(start, start + CHUNK_SIZE),
  );
}

export function setRow<Row extends object>(
  columns: Columns<Row>,
  index: number,
  row: Row,
): void {
  for (const name in row) columns[name][index] = row[name];
}

/** Overwrites or appends the chunk at `chunkIndex`, filling any gap before it with `emptyRow`. */
export function replaceChunk<Row extends object>(
  columns: Columns<Row>,
  chunkIndex: number,
  chunk: Columns<Row>,
  emptyRow: Row,
): void {
  const start = chunkIndex * CHUNK_SIZE;
  for (const name in columns) {
    const column = columns[name];
    while (column.length < start) column.push(emptyRow[name]);
    column.splice(start, CHUNK_SIZE, ...chunk[name]);
  }
}

/** The `rowIndexes` at which `chunk` differs from `columns` in one of the named columns. */
export function findChangedRows<Row extends object>(
  columns: Columns<Row>,
  chunk: Columns<Row>,
  rowIndexes: readonly number[],
  names: readonly (keyof Row)[],
): number[] {
  return rowIndexes.filter((rowIndex) => {
    for (const name of names) {
      if (columns[name][rowIndex] !== chunk[name][rowIndex % CHUNK_SIZE])
        return true;
    }
    return false;
  });
}
