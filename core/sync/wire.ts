import { z } from "zod";
import { createLazy } from "../memoize";
import {
  itemSchema,
  photoSchema,
  reminderSchema,
  tombstoneSchema,
  type RecordKind,
} from "../records";
import type { Version } from "./versions";

const KB = 1024;

export const SYNC_LIMITS = {
  /** In one request or reply. */
  records: 1000,
  /** A page ends with the record that takes it past this many characters of JSON. */
  pageLength: 1024 * KB,
  /** A full page at three bytes a character. */
  bodyBytes: 4096 * KB,
  photoBytes: 5120 * KB,
} as const;

/** The list that each kind of record travels in. */
export const LIST_OF = {
  item: "items",
  photo: "images",
  reminder: "reminders",
} as const satisfies Record<RecordKind, string>;
const KINDS = ["item", "photo", "reminder"] as const;

/** Records are parsed one by one, so that a bad one does not block the rest. */
const list = z.array(z.unknown()).default([]);
const listsSchema = z.object({ items: list, images: list, reminders: list });
type Lists = z.output<typeof listsSchema>;

/** Both come from the server's last reply, and are null before the first. */
export const bookmarkSchema = z.object({
  /** A cursor in the account's commit order, not a time. */
  lastSyncAt: z.int().min(0).nullable().default(null),
  /** Names the newest commit that the phone has heard of. */
  token: z.uuid().nullable().default(null),
});
export type Bookmark = z.output<typeof bookmarkSchema>;

export const syncRequestSchema = listsSchema
  .extend(bookmarkSchema.shape)
  .refine(
    ({ items, images, reminders }) =>
      items.length + images.length + reminders.length <= SYNC_LIMITS.records,
    `A request holds at most ${SYNC_LIMITS.records} records`,
  );
export type SyncRequest = z.output<typeof syncRequestSchema>;

const rejectionSchema = z.object({
  kind: z.enum(KINDS),
  /** The record's place in its list. */
  index: z.int(),
  id: z.string().nullable(),
  reason: z.string(),
});
export type Rejection = z.output<typeof rejectionSchema>;

export const syncReplySchema = listsSchema.extend({
  ...bookmarkSchema.shape,
  serverTime: z.int(),
  /** Further changes wait beyond `lastSyncAt`. */
  more: z.boolean(),
  /** The server does not know the token, and has taken nothing from the request. */
  restored: z.boolean(),
  /** Every other record of the request is confirmed. */
  rejected: z.array(rejectionSchema),
});
export type SyncReply = z.output<typeof syncReplySchema>;

export function toLists(versions: Iterable<Version>): Lists {
  const lists: Lists = { items: [], images: [], reminders: [] };
  for (const { kind, record } of versions) lists[LIST_OF[kind]].push(record);
  return lists;
}

const identifiedSchema = z.object({ id: z.string().max(64) });

/** Compiled on first use, which keeps the compilation out of the app's launch. */
const getCompiledItemSchema = createLazy(() => z.compile(itemSchema));

function getRecordSchema(kind: RecordKind, input: unknown) {
  if (typeof input === "object" && input && "purged" in input)
    return tombstoneSchema;
  if (kind === "photo") return photoSchema;
  if (kind === "reminder") return reminderSchema;
  return getCompiledItemSchema();
}

export function parseLists(lists: Lists): {
  versions: Version[];
  rejected: Rejection[];
} {
  const versions: Version[] = [];
  const rejected: Rejection[] = [];
  for (const kind of KINDS) {
    lists[LIST_OF[kind]].forEach((input, index) => {
      const { data, error } = getRecordSchema(kind, input).safeParse(input);
      if (!error) {
        versions.push({ kind, record: data } as Version);
        return;
      }
      const [issue] = error.issues;
      rejected.push({
        kind,
        index,
        id: identifiedSchema.safeParse(input).data?.id ?? null,
        reason: `${String(issue?.path[0] ?? "record")}: ${issue?.message}`,
      });
    });
  }
  return { versions, rejected };
}

/** Lazily splits `versions` into pages that each fit one request or reply. */
export function* splitIntoPages<V extends Version>(
  versions: Iterable<V>,
): Generator<V[], undefined> {
  let page: V[] = [];
  let pageLength = 0;
  for (const version of versions) {
    page.push(version);
    pageLength += JSON.stringify(version.record).length;
    if (
      page.length >= SYNC_LIMITS.records ||
      pageLength >= SYNC_LIMITS.pageLength
    ) {
      yield page;
      page = [];
      pageLength = 0;
    }
  }
  if (page.length > 0) yield page;
}
