import { CONDITIONS, ITEM_TYPES, STATUSES } from "@rafta/core/item";
import { lookupResultSchema } from "@rafta/core/lookup";
import { z } from "zod";
import { slot, type Kept } from "@/lib/kept";

export const TRAY_LIMIT = 500;

const rowSchema = z.object({
  /** Also the id of the item that the row becomes. */
  id: z.uuid(),
  code: z.string(),
  type: z.enum(ITEM_TYPES),
  status: z.enum(STATUSES),
  answer: z.union([
    z.enum(["waiting", "unreachable", "unknown"]),
    lookupResultSchema,
  ]),
  /** What the person entered, which no later answer replaces. */
  typed: z
    .object({
      type: z.enum(ITEM_TYPES),
      title: z.string(),
      series: z.string(),
      number: z.string(),
      maker: z.string(),
    })
    .partial(),
  choice: z.enum(["copy", "separate"]).nullable(),
  /** Set while the row is being added: it has arrived once this item has this quantity. */
  arrival: z.object({ itemId: z.uuid(), quantity: z.int() }).nullable(),
});
export type TrayRow = z.infer<typeof rowSchema>;
export type Scanned = Pick<TrayRow, "id" | "code" | "type" | "status">;

/** In the order they were scanned. */
export const TRAY = slot("tray", z.array(rowSchema), []);

const forAllSchema = z.object({
  condition: z.enum(CONDITIONS).nullable(),
  /** As typed. */
  price: z.string(),
  tags: z.array(z.string()),
});
export type ForAll = z.infer<typeof forAllSchema>;

export const FOR_ALL = slot("trayForAll", forAllSchema, {
  condition: null,
  price: "",
  tags: [],
});

export function changeRows(kept: Kept, change: (rows: TrayRow[]) => TrayRow[]) {
  return kept.set(TRAY, change(kept.get(TRAY)));
}

export function changeRow(kept: Kept, id: string, change: Partial<TrayRow>) {
  return changeRows(kept, (rows) =>
    rows.map((row) => (row.id === id ? { ...row, ...change } : row)),
  );
}

export function dropInTray(kept: Kept, scanned: Scanned) {
  return changeRows(kept, (rows) => [
    ...rows,
    { ...scanned, answer: "waiting", typed: {}, choice: null, arrival: null },
  ]);
}

/** Puts rows back where they stood in `before`, ahead of whatever was scanned since. */
export function returnToTray(
  kept: Kept,
  returning: readonly TrayRow[],
  before: readonly TrayRow[],
) {
  const places = new Map(before.map(({ id }, place) => [id, place]));
  const placeOf = ({ id }: TrayRow) => places.get(id) ?? before.length;
  return changeRows(kept, (rows) => {
    const byId = new Map([...returning, ...rows].map((row) => [row.id, row]));
    return [...byId.values()].sort((a, b) => placeOf(a) - placeOf(b));
  });
}
