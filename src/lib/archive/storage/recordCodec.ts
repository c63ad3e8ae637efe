import type { RecordKind, Records, Tombstone } from "@rafta/core/records";
import { isTombstone } from "@rafta/core/sync";
import { parseJson } from "@/lib/parseJson";

const STAMP_FIELDS = ["createdAt", "updatedAt", "deletedAt", "edits"] as const;

/** A record is stored as a JSON array of these fields. Their order is part of the storage format. */
const RECORD_FIELDS: { [K in RecordKind]: (keyof Records[K] & string)[] } = {
  item: [
    ...STAMP_FIELDS,
    "type",
    "status",
    "title",
    "series",
    "issueNumber",
    "volume",
    "set",
    "cardNumber",
    "brand",
    "publisher",
    "scale",
    "releaseDate",
    "condition",
    "grade",
    "purchasePrice",
    "currentValue",
    "targetPrice",
    "currency",
    "quantity",
    "notes",
    "tags",
    "favorite",
    "code",
    "codeType",
    "lookupSource",
    "photoIds",
  ],
  photo: [...STAMP_FIELDS, "itemId", "width", "height", "remoteKey"],
  reminder: [...STAMP_FIELDS, "itemId", "note", "fireAt", "done"],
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
  const values: Record<string, unknown> = record;
  const fields = isTombstone(record) ? STAMP_FIELDS : RECORD_FIELDS[kind];
  return JSON.stringify(fields.map((field) => values[field]));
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
