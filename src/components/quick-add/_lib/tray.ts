import { CONDITIONS, ITEM_TYPES, STATUSES } from "@rafta/core/item";
import { lookupResultSchema } from "@rafta/core/lookup";
import { photoSchema } from "@rafta/core/records";
import { z } from "zod";
import { slot, type Kept } from "@/lib/kept";

/** Keeps the tray, which is one storage entry, far below Android's 2 MB limit. */
export const MAX_TRAY_ROWS = 500;

const trayRowSchema = z.object({
  /** Also the id of the item that the row creates. */
  id: z.uuid(),
  code: z.string(),
  /** The type selected on the Add tab, used if nothing else identifies the code's type. */
  type: z.enum(ITEM_TYPES),
  status: z.enum(STATUSES),
  lookupStatus: z.enum(["pending", "done", "unreachable"]),
  match: lookupResultSchema.nullable(),
  /** The stored photo of `match.coverUrl`. */
  cover: photoSchema.pick({ id: true, width: true, height: true }).nullable(),
  /** User input, which takes precedence over the lookup and inference. */
  edits: z
    .object({
      type: z.enum(ITEM_TYPES),
      title: z.string(),
      series: z.string(),
      number: z.string(),
      maker: z.string(),
    })
    .partial(),
  duplicateAction: z.enum(["addCopy", "saveSeparately"]).nullable(),
  /** Set during a save. The row is saved once item `itemId` has at least `quantity` copies. */
  pendingSave: z.object({ itemId: z.uuid(), quantity: z.int() }).nullable(),
});
export type TrayRow = z.infer<typeof trayRowSchema>;

/** Rows in scan order. */
export const traySlot = slot("tray", z.array(trayRowSchema), []);

/** The values that Review applies to every row. `priceText` is unparsed. */
export const batchInputSlot = slot(
  "trayBatchInput",
  z.object({
    condition: z.enum(CONDITIONS).nullable(),
    priceText: z.string(),
    /** Null uses the default currency. */
    currency: z.string().nullable(),
    tags: z.array(z.string()),
  }),
  { condition: null, priceText: "", currency: null, tags: [] },
);

export function updateRows(kept: Kept, update: (rows: TrayRow[]) => TrayRow[]) {
  return kept.set(traySlot, update(kept.get(traySlot)));
}

export function updateRow(kept: Kept, id: string, changes: Partial<TrayRow>) {
  return updateRows(kept, (rows) =>
    rows.map((row) => (row.id === id ? { ...row, ...changes } : row)),
  );
}

const PENDING_LOOKUP = {
  lookupStatus: "pending",
  match: null,
  cover: null,
} as const;

/** Replaces a row's code and queues a new lookup for it. */
export function replaceRowCode(kept: Kept, id: string, code: string) {
  return updateRow(kept, id, { code, ...PENDING_LOOKUP });
}

export async function appendRow(
  kept: Kept,
  scan: Pick<TrayRow, "id" | "code" | "type" | "status">,
) {
  const isNewBatch = kept.get(traySlot).length === 0;
  await Promise.all([
    // The previous batch's price and condition must not carry over.
    isNewBatch && kept.set(batchInputSlot, batchInputSlot.initial),
    updateRows(kept, (rows) => [
      ...rows,
      {
        ...scan,
        ...PENDING_LOOKUP,
        edits: {},
        duplicateAction: null,
        pendingSave: null,
      },
    ]),
  ]);
}

/** Reinserts `removedRows` in their `previousRows` order, before any row scanned since. */
export function restoreRows(
  kept: Kept,
  removedRows: readonly TrayRow[],
  previousRows: readonly TrayRow[],
) {
  const indexById = new Map(previousRows.map(({ id }, index) => [id, index]));
  const getIndex = ({ id }: TrayRow) =>
    indexById.get(id) ?? previousRows.length;
  return updateRows(kept, (rows) => {
    const rowsById = new Map(
      [...removedRows, ...rows].map((row) => [row.id, row]),
    );
    return [...rowsById.values()].sort((a, b) => getIndex(a) - getIndex(b));
  });
}

/** Resolves to a function that undoes the removal. */
export async function removeRows(kept: Kept, ids: readonly string[]) {
  const previousRows = kept.get(traySlot);
  const removedRows = previousRows.filter(({ id }) => ids.includes(id));
  await updateRows(kept, (rows) => rows.filter(({ id }) => !ids.includes(id)));
  return () => restoreRows(kept, removedRows, previousRows);
}
