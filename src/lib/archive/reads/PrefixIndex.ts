import { createYielder } from "@/lib/timeSlicing";
import type { ItemTable } from "../storage/itemColumns";

const PREFIX_LENGTH = 3;
const INDEXED_PREFIX = new RegExp(`^[A-Z][a-z]{0,${PREFIX_LENGTH - 1}}`);

/** A key has one digit per letter: 1 to 26, or 0 for any other character. */
const RADIX = 27;
const KEY_COUNT = RADIX ** PREFIX_LENGTH;
const UPPERCASE_OFFSET = "A".charCodeAt(0) - 1;
const LOWERCASE_OFFSET = "a".charCodeAt(0) - 1;

const BATCH_SIZE = 200;
/** Each lookup tests the text of every changed row, so more than this cause a rebuild. */
const MAX_CHANGED_ROWS = 2000;

/** The rows of key `k` are `rows[offsets[k]]` up to `rows[offsets[k + 1]]`. */
interface Postings {
  offsets: Uint32Array;
  rows: Uint16Array | Uint32Array;
}

/** The key of the word whose uppercase initial is at `start`. */
function getKey(text: string, start: number): number {
  let key = text.charCodeAt(start) - UPPERCASE_OFFSET;
  for (let index = start + 1; index < start + PREFIX_LENGTH; index++) {
    const digit = text.charCodeAt(index) - LOWERCASE_OFFSET;
    key = key * RADIX + (digit > 0 && digit < RADIX ? digit : 0);
  }
  return key;
}

function addWords(rowsByKey: number[][], text: string, rowIndex: number) {
  for (let index = 0, length = text.length; index < length; index++) {
    const digit = text.charCodeAt(index) - UPPERCASE_OFFSET;
    if (digit < RADIX && digit > 0)
      rowsByKey[getKey(text, index)]!.push(rowIndex);
  }
}

async function buildPostings(texts: readonly string[]): Promise<Postings> {
  const yieldIfDue = createYielder();
  const rowsByKey = Array.from({ length: KEY_COUNT }, (): number[] => []);
  for (let rowIndex = 0; rowIndex < texts.length; rowIndex++) {
    if (rowIndex % BATCH_SIZE === 0) await yieldIfDue();
    addWords(rowsByKey, texts[rowIndex]!, rowIndex);
  }
  const offsets = new Uint32Array(KEY_COUNT + 1);
  rowsByKey.forEach(
    ({ length }, key) => (offsets[key + 1] = offsets[key]! + length),
  );
  const RowArray = texts.length <= 2 ** 16 ? Uint16Array : Uint32Array;
  const rows = new RowArray(offsets[KEY_COUNT]!);
  for (let key = 0; key < KEY_COUNT; key++) {
    if (key % BATCH_SIZE === 0) await yieldIfDue();
    rows.set(rowsByKey[key]!, offsets[key]);
  }
  return { offsets, rows };
}

/** The part of a search term that `PrefixIndex` can look up. May be empty. */
export function getIndexedPrefix(term: string): string {
  return INDEXED_PREFIX.exec(term)?.[0] ?? "";
}

/**
 * Maps the first three letters of each word in the search text to its rows. It
 * is built in the background, and only makes a search faster.
 */
export class PrefixIndex {
  private postings: Postings | null = null;
  private pendingBuild: Promise<void> | null = null;
  /** The rows whose text changed since the last build started. */
  private readonly changedRows = new Set<number>();

  constructor(private readonly table: ItemTable) {
    table.addObserver({
      columnNames: ["searchText"],
      addRows: (rowIndexes) =>
        rowIndexes.forEach((rowIndex) => this.changedRows.add(rowIndex)),
    });
  }

  buildInSlices(): Promise<void> {
    if (this.pendingBuild) return this.pendingBuild;
    this.postings = null;
    this.changedRows.clear();
    this.pendingBuild = buildPostings(this.table.columns.searchText).then(
      (postings) => {
        this.postings = postings;
        this.pendingBuild = null;
      },
    );
    return this.pendingBuild;
  }

  /** 1 for each row with a word that starts with `prefix`. Null while the index is not built. */
  getMatchFlags(prefix: string): Uint8Array | null {
    if (this.changedRows.size > MAX_CHANGED_ROWS) void this.buildInSlices();
    if (!this.postings) return null;
    const { offsets, rows } = this.postings;
    const { searchText } = this.table.columns;
    const flags = new Uint8Array(searchText.length);
    const firstKey = getKey(prefix, 0);
    const end = offsets[firstKey + RADIX ** (PREFIX_LENGTH - prefix.length)]!;
    for (let index = offsets[firstKey]!; index < end; index++) {
      flags[rows[index]!] = 1;
    }
    this.changedRows.forEach((rowIndex) => {
      flags[rowIndex] = Number(searchText[rowIndex]!.includes(prefix));
    });
    return flags;
  }
}
