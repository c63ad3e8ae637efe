import { lightFormat } from "date-fns/lightFormat";
import { z } from "zod";
import { shallow } from "zustand/vanilla/shallow";
import type { Archive, Totals } from "@/lib/archive";
import { slot, type Kept } from "@/lib/kept";

const snapshotSchema = z.object({
  /** The local calendar day. */
  date: z.iso.date(),
  totalValue: z.string().regex(/^\d+\.\d\d$/),
  itemCount: z.int(),
  currency: z.string(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** The latest snapshot has its own entry, so an edit never rewrites the history. */
export function getSnapshotSlots(archiveName: string) {
  const prefix = `snapshots/${archiveName}`;
  return {
    latest: slot(`${prefix}/latest`, snapshotSchema.nullable(), null),
    history: slot(`${prefix}/history`, z.array(snapshotSchema), []),
  };
}

/** Inserts `snapshot` in date order, replacing any snapshot with the same date. */
export function upsertSnapshot(
  history: readonly Snapshot[],
  snapshot: Snapshot,
): Snapshot[] {
  return [
    ...history.filter(({ date }) => date < snapshot.date),
    snapshot,
    ...history.filter(({ date }) => date > snapshot.date),
  ];
}

export function getTotalValue(totals: Totals, currency: string): string {
  return totals.byCurrency[currency]?.value ?? "0.00";
}

/** Saves today's snapshot. On a new day, the previous one is first moved to the history. */
export async function saveSnapshot(
  kept: Kept,
  archive: Archive,
  currency: string,
): Promise<void> {
  const slots = getSnapshotSlots(archive.name);
  const latest = kept.get(slots.latest);
  const summary = archive.getSummary();
  const current: Snapshot = {
    date: lightFormat(Date.now(), "yyyy-MM-dd"),
    totalValue: getTotalValue(summary, currency),
    itemCount: summary.count,
    currency,
  };
  if (shallow(latest, current)) return;
  if (latest && latest.date !== current.date) {
    await kept.set(
      slots.history,
      upsertSnapshot(kept.get(slots.history), latest),
    );
  }
  await kept.set(slots.latest, current);
}
