import type { RecordKind } from "@rafta/core/records";
import { isNotNull } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { accounts } from "../accounts/tables";

const owner = () =>
  uuid("account_id")
    .notNull()
    .references(() => accounts.id, { onDelete: "cascade" });

/** The winning version of each record. */
export const records = pgTable(
  "records",
  {
    accountId: owner(),
    id: uuid("id").notNull(),
    kind: text("kind").$type<RecordKind>().notNull(),
    /** The version's place in the account's history. */
    seq: bigint("seq", { mode: "number" }).notNull(),
    /** JSON as text: jsonb refuses the escapes for NUL and lone surrogates. */
    body: text("body").notNull(),
    /** The photos that an item lists, or null for none. */
    photoIds: uuid("photo_ids").array(),
    purgeAt: timestamp("purge_at", { withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.accountId, table.kind] }),
    index("records_history").on(table.accountId, table.seq),
    index("records_purge").on(table.purgeAt).where(isNotNull(table.purgeAt)),
  ],
);

/** A restored database lacks the latest tokens, which is how phones notice. */
export const commits = pgTable(
  "commits",
  {
    accountId: owner(),
    /** The last place that the commit filled. */
    seq: bigint("seq", { mode: "number" }).notNull(),
    token: uuid("token").notNull().unique(),
    madeAt: timestamp("made_at", { withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.seq] }),
    index("commits_age").on(table.madeAt),
  ],
);

/** The files in the media store, which count towards the quota. */
export const photoFiles = pgTable(
  "photo_files",
  {
    accountId: owner(),
    key: uuid("key").notNull(),
    bytes: bigint("bytes", { mode: "number" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.key] })],
);

/** Photos to remove when they fall due, unless an item lists them by then. */
export const photoReviews = pgTable(
  "photo_reviews",
  {
    accountId: owner(),
    photoId: uuid("photo_id").notNull(),
    dueAt: timestamp("due_at", { withTimezone: true }).notNull(),
    /** An item has let go of the photo, so it may go early to make room. */
    dropped: boolean("dropped").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.photoId] }),
    index("photo_reviews_due").on(table.dueAt),
  ],
);
