import { CODE_PURPOSES } from "@rafta/core/accounts";
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

const moment = (name: string) =>
  timestamp(name, { withTimezone: true }).notNull();

/** A row exists only once its address has been confirmed. */
export const accounts = pgTable("accounts", {
  id: uuid("id").primaryKey().defaultRandom(),
  email: text("email").notNull().unique(),
  passwordHash: text("password_hash").notNull(),
  createdAt: moment("created_at").defaultNow(),
});

/** Deleted accounts whose files may still exist. A row is written with the deletion, so it survives a crash. */
export const pendingCleanups = pgTable("pending_cleanups", {
  accountId: uuid("account_id").primaryKey(),
});

/** One row for each signed-in device. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid("id").primaryKey(),
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    keyHash: text("key_hash").notNull().unique(),
    /** Counts the refresh tokens issued so far. */
    turn: integer("turn").notNull(),
    expiresAt: moment("expires_at"),
  },
  (table) => [index("sessions_account").on(table.accountId)],
);

export const emailCodes = pgTable(
  "email_codes",
  {
    emailHash: text("email_hash").notNull(),
    purpose: text("purpose", { enum: CODE_PURPOSES }).notNull(),
    codeHash: text("code_hash").notNull(),
    tries: integer("tries").notNull(),
    expiresAt: moment("expires_at"),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.purpose] })],
);

export const attempts = pgTable("attempts", {
  keyHash: text("key_hash").primaryKey(),
  count: integer("count").notNull(),
  expiresAt: moment("expires_at"),
});
