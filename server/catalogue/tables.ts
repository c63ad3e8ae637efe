import type { ItemType } from "@rafta/core/item";
import {
  bigint,
  pgTable,
  primaryKey,
  smallint,
  text,
} from "drizzle-orm/pg-core";

export const catalogueEntries = pgTable(
  "catalogue_entries",
  {
    /** The GTIN-13 as an integer, so without its leading zeros. */
    gtin: bigint("gtin", { mode: "number" }).notNull(),
    /** A load never overwrites an entry that has a higher priority. */
    priority: smallint("priority").notNull(),
    /** Two or five digits. Empty when the add-on is absent or is only a price. */
    addOn: text("add_on").notNull(),
    type: text("type").$type<ItemType>(),
    title: text("title").notNull(),
    series: text("series"),
    number: text("number"),
    publisher: text("publisher"),
    releaseDate: text("release_date"),
    source: text("source").notNull(),
  },
  (table) => [primaryKey({ columns: [table.gtin, table.addOn] })],
);

export type CatalogueEntry = typeof catalogueEntries.$inferSelect;
