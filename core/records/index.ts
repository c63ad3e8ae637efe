import { z } from "zod";
import { itemFieldsSchema } from "../item";

/** Milliseconds since 1970, up to the end of the year 9999. */
const instant = z.int().min(0).max(253_402_300_799_999);

/** Lower case, so that a phone and PostgreSQL agree on which ids are equal. */
export const recordIdSchema = z.uuid().lowercase();

/** More installs than will ever edit one record; it bounds a record's size. */
const DEVICE_LIMIT = 500;

export const stampsSchema = z.object({
  id: recordIdSchema,
  createdAt: instant,
  updatedAt: instant,
  deletedAt: instant.nullable(),
  /** For each device, the `updatedAt` of its last edit in this record's history. */
  edits: z
    .record(z.string().max(40), instant)
    .refine((edits) => Object.keys(edits).length <= DEVICE_LIMIT),
});
export type Stamps = z.infer<typeof stampsSchema>;

export const itemSchema = stampsSchema.extend(itemFieldsSchema.shape);
export type Item = z.infer<typeof itemSchema>;

/** A photo lives as long as an item, live or recently deleted, lists its id. */
export const photoSchema = stampsSchema.extend({
  /** The item it was taken for. */
  itemId: z.uuid(),
  width: z.int().positive(),
  height: z.int().positive(),
  /** The photo's id, once the server holds the file. */
  remoteKey: recordIdSchema.nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

export const REMINDER_NOTE_LIMIT = 500;

export const reminderSchema = stampsSchema.extend({
  itemId: z.uuid().nullable(),
  note: z.string().max(REMINDER_NOTE_LIMIT),
  fireAt: instant,
  done: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;

/** What is left of a record that was deleted for good. */
export const tombstoneSchema = stampsSchema.extend({
  deletedAt: instant,
  purged: z.literal(true),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export interface Records {
  item: Item;
  photo: Photo;
  reminder: Reminder;
}
export type RecordKind = keyof Records;

/** A record as a screen hands it over: the archive adds the stamps. */
export type Unstamped<R extends Stamps> = Omit<R, Exclude<keyof Stamps, "id">>;

/** How long a deleted record can be restored. */
export const RESTORE_DAYS = 30;
