import type {
  Condition,
  ItemFields,
  ItemType,
  Series,
  Status,
} from "@rafta/core/item";
import type {
  Item,
  Photo,
  RecordKind,
  Records,
  Reminder,
  Stamps,
  Tombstone,
  Unstamped,
} from "@rafta/core/records";
import type { Language } from "@rafta/core/text";
import type { KeyValueStore } from "@/services/types";

export interface ArchiveOptions {
  storage: KeyValueStore;
  /** Archives with different names share a store without meeting. */
  name: string;
  deviceId: string;
  language: Language;
  now?: () => number;
}

export const SORT_FIELDS = ["title", "added", "price", "released"] as const;

/** Items without the value come last either way; prices sort within each currency. */
export interface Sort {
  by: (typeof SORT_FIELDS)[number];
  descending: boolean;
}

/** A missing or empty condition matches everything. */
export interface Query {
  status: Status;
  text?: string;
  types?: readonly ItemType[];
  conditions?: readonly Condition[];
  /** An item must have all of these. */
  tags?: readonly string[];
  favorite?: boolean;
  price?: { currency: string; min: string | null; max: string | null };
  sort?: Sort;
  /** The currency that leads when sorting by price. */
  homeCurrency?: string;
}

export interface Totals {
  /** Items, not copies. */
  count: number;
  /** Price times quantity, per currency. Currencies are never added together. */
  byCurrency: Record<
    string,
    { count: number; value: string; atPurchasePrice: number; unpriced: number }
  >;
}

/** A result whose rows cost nothing until they are sliced. */
export interface Listing<Row> {
  length: number;
  slice(start: number, end: number): Row[];
}

export interface ItemListing extends Listing<Item> {
  getIds(): string[];
  getTotals(): Totals;
}

export interface SeriesGroup {
  key: string;
  /** Null for the last group, of items in no series. */
  series: Series | null;
  /** The items that match the query, in number order. */
  items: ItemListing;
  /** Every number held in the series, whatever the query. */
  listNumbers(status: Status): string[];
}

export interface Summary extends Totals {
  byType: Record<ItemType, Totals>;
  byCondition: Record<Condition | "none", Totals>;
}

export type SuggestedField =
  "series" | "set" | "publisher" | "brand" | "scale" | "tags";

export interface UsedValue {
  value: string;
  count: number;
}

/** Whole records to create or replace. Saving a deleted record restores it. */
export interface Changes {
  items?: readonly Unstamped<Item>[];
  photos?: readonly Unstamped<Photo>[];
  reminders?: readonly Unstamped<Reminder>[];
}

/** Long writes report to this and let the screen draw in between. */
export type Progress = (done: number, total: number) => void;

/** Takes a write back as a new edit, sparing whatever was changed since. */
export type Undo = (progress?: Progress) => Promise<void>;

/** A record exactly as stored, with `isDirty` set until the server confirms it. */
export type StoredRecord<K extends RecordKind = RecordKind> = {
  [P in K]: { kind: P; record: Records[P] | Tombstone; isDirty: boolean };
}[K];

/** Records with their stamps, for sync and import. */
export interface RecordStore {
  getRecord<K extends RecordKind>(
    kind: K,
    id: string,
  ): StoredRecord<K> | undefined;
  listRecords<K extends RecordKind>(kind: K): Iterable<StoredRecord<K>>;
  listDirtyRecords(): Iterable<StoredRecord>;
  listCleanRecords(): Iterable<StoredRecord>;
  countDirtyRecords(): number;
  /** The stamps of an edit made here and now, with `deletedAt` null. */
  createEditStamps(id: string, previous?: Stamps): Stamps;
  /** How far the server's clock is ahead of this device's. Remembered. */
  setClockOffset(milliseconds: number): Promise<void>;
  /** Stores what `decide` returns, unchanged. No other write comes in between. */
  putRecords(
    decide: () => readonly StoredRecord[],
    progress?: Progress,
  ): Promise<Undo>;
}

/**
 * The collection on the device. Reads are immediate and show only what is
 * stored. Writes run one at a time, resolve once stored, and reject with an
 * `ArchiveError`.
 */
export interface Archive {
  readonly name: string;
  /** How many stored entries could not be read. They are kept, never overwritten. */
  readonly unreadableEntries: number;
  readonly records: RecordStore;

  /** Grows whenever a read may give a new answer. A change of dirty flags alone does not count. */
  getRevision(): number;
  subscribe(listener: () => void): () => void;
  /** Chooses the alphabet that titles sort in. */
  setLanguage(language: Language): void;

  /** A live or recently deleted item. Every other read except `listDeletedItems` returns live items only. */
  getItem(id: string): Item | undefined;
  getPhoto(id: string): Photo | undefined;
  /** Undeleted reminders whose item, if any, is live, soonest first. */
  listReminders(): Reminder[];
  findItems(query: Query): ItemListing;
  /** In name order. */
  findSeriesGroups(query: Query): Listing<SeriesGroup>;
  /** Latest deletion first. */
  listDeletedItems(): ItemListing;
  /** Of owned items. */
  getSummary(): Summary;
  countItems(status: Status): number;
  /** Owned and wished for. */
  findItemsInSeries(series: Series): Item[];
  /** The series of this type and name, one per maker, largest first. */
  findSeriesByName(type: ItemType, name: string): Series[];
  /** Items whose `productKey` equals that of `code`, whatever their add-on. */
  findItemsByProduct(code: string): Item[];
  /** Items whose `productKey` lies between the two, inclusive, in key order. */
  findItemsInProductRange(from: string, to: string): ItemListing;
  /** Items whose title equals `title`, ignoring case. */
  findItemsByTitle(title: string): Item[];
  /** The live and recently deleted items that list a photo. Decodes no record. */
  listItemsWithPhotos(): Promise<Pick<Item, "id" | "photoIds">[]>;
  /** Values in use that match what was typed, most used first. */
  listUsedValues(
    field: SuggestedField,
    options?: { typed?: string; type?: ItemType; limit?: number },
  ): UsedValue[];

  saveRecords(changes: Changes, progress?: Progress): Promise<Undo>;
  /** Changes items as they are when the write's turn comes. */
  updateItems(
    ids: readonly string[],
    change: (item: Item) => Partial<ItemFields>,
    progress?: Progress,
  ): Promise<Undo>;
  deleteRecords(
    kind: "item" | "reminder",
    ids: readonly string[],
    progress?: Progress,
  ): Promise<Undo>;
  restoreItems(ids: readonly string[], progress?: Progress): Promise<Undo>;
  /** Turns deleted items into tombstones. */
  purgeItems(ids: readonly string[]): Promise<void>;
  /** Purges what was deleted over 30 days ago. Not for a synced archive: its server does that. */
  purgeExpiredRecords(): Promise<void>;
  /** Builds the in-memory indexes in time slices. A large archive does so by itself shortly after opening. */
  warmUpIndexes(): Promise<void>;
  /** Stores the sort orders now, instead of shortly after the last write. They only speed up the next launch. */
  writeOrderSnapshots(): Promise<void>;
  /** Removes every entry from storage, leaving an empty archive. */
  eraseAllRecords(): Promise<void>;
}
