import {
  itemSchema,
  photoSchema,
  reminderSchema,
  type RecordKind,
  type Records,
  type Tombstone,
} from "@rafta/core/records";
import { isTombstone } from "@rafta/core/sync";
import { parseJson } from "@/lib/parseJson";

const STAMP_FIELDS = ["createdAt", "updatedAt", "deletedAt", "edits"] as const;

type ValueLister<Fields> = <Value>(
  record: Record<keyof Fields, Value>,
) => Value[];

/**
 * A record is stored as a JSON array of these values. Their order is part of
 * the storage format. A literal encodes faster than a loop over field names.
 */
const VALUE_LISTERS: { [K in RecordKind]: ValueLister<Records[K]> } = {
  item: (item) => [
    item.createdAt,
    item.updatedAt,
    item.deletedAt,
    item.edits,
    item.type,
    item.status,
    item.title,
    item.series,
    item.issueNumber,
    item.volume,
    item.set,
    item.cardNumber,
    item.brand,
    item.publisher,
    item.scale,
    item.releaseDate,
    item.condition,
    item.grade,
    item.purchasePrice,
    item.currentValue,
    item.targetPrice,
    item.currency,
    item.quantity,
    item.notes,
    item.tags,
    item.favorite,
    item.code,
    item.codeType,
    item.lookupSource,
    item.photoIds,
  ],
  photo: (photo) => [
    photo.createdAt,
    photo.updatedAt,
    photo.deletedAt,
    photo.edits,
    photo.itemId,
    photo.width,
    photo.height,
    photo.remoteKey,
  ],
  reminder: (reminder) => [
    reminder.createdAt,
    reminder.updatedAt,
    reminder.deletedAt,
    reminder.edits,
    reminder.itemId,
    reminder.note,
    reminder.fireAt,
    reminder.done,
  ],
};

/** The field names in the same order. `keyof().enum` maps each name to itself. */
const RECORD_FIELDS: Record<RecordKind, string[]> = {
  item: VALUE_LISTERS.item(itemSchema.keyof().enum),
  photo: VALUE_LISTERS.photo(photoSchema.keyof().enum),
  reminder: VALUE_LISTERS.reminder(reminderSchema.keyof().enum),
};

function createTemplate(kind: RecordKind) {
  const fields = ["id", ...RECORD_FIELDS[kind]];
  return Object.fromEntries(fields.map((field) => [field, null]));
}

/** Copies of a template share one object shape. Adding 30 keys one by one would give a slow dictionary. */
const RECORD_TEMPLATES = {
  item: createTemplate("item"),
  photo: createTemplate("photo"),
  reminder: createTemplate("reminder"),
};

/** The result omits `id`, which has a column of its own. A tombstone is its stamps alone. */
export function encodeRecord<K extends RecordKind>(
  kind: K,
  record: Records[K] | Tombstone,
): string {
  const values = isTombstone(record)
    ? STAMP_FIELDS.map((field) => record[field])
    : VALUE_LISTERS[kind]<unknown>(record);
  return JSON.stringify(values);
}

/** Returns `undefined` if `text` is corrupt. */
export function decodeRecord<K extends RecordKind>(
  kind: K,
  id: string,
  text: string,
): Records[K] | Tombstone | undefined {
  const values = parseJson(text);
  if (!Array.isArray(values)) return undefined;
  const isPurged = values.length === STAMP_FIELDS.length;
  const fields = isPurged ? STAMP_FIELDS : RECORD_FIELDS[kind];
  if (values.length !== fields.length) return undefined;
  const record: Record<string, unknown> = isPurged
    ? { purged: true }
    : { ...RECORD_TEMPLATES[kind] };
  record.id = id;
  fields.forEach((field, index) => (record[field] = values[index]));
  return record as Records[K] | Tombstone;
}
