import type { ItemType } from "@rafta/core/item";
import type { LookupResult } from "@rafta/core/lookup";
import type { Kept } from "@/lib/kept";
import { traySlot, updateRow, updateRows, type TrayRow } from "./tray";

const MAX_CONCURRENT_LOOKUPS = 4;

interface Dependencies {
  kept: Kept;
  fetchMatch(code: string, type: ItemType): Promise<LookupResult | null>;
  downloadCover(coverUrl: string): Promise<TrayRow["cover"]>;
  onStorageError(error: unknown): void;
}

/** Queues the rows whose lookup failed. */
export async function retryTrayLookups(kept: Kept) {
  const hasFailed = (row: TrayRow) => row.lookupStatus === "unreachable";
  if (!kept.get(traySlot).some(hasFailed)) return;
  await updateRows(kept, (rows) =>
    rows.map((row) =>
      hasFailed(row) ? { ...row, lookupStatus: "pending" } : row,
    ),
  );
}

/** Looks up every pending tray row until the returned function is called. */
export function startTrayLookups({
  kept,
  fetchMatch,
  downloadCover,
  onStorageError,
}: Dependencies) {
  const inFlightIds = new Set<string>();
  let isStopped = false;

  /** Also fails the queued rows, so an offline tray costs a few timeouts instead of one per row. */
  function markUnreachable(failedId: string) {
    const isAffected = ({ id, lookupStatus }: TrayRow) =>
      lookupStatus === "pending" && (id === failedId || !inFlightIds.has(id));
    return updateRows(kept, (rows) =>
      rows.map((row) =>
        isAffected(row) ? { ...row, lookupStatus: "unreachable" } : row,
      ),
    );
  }

  /** Drops `changes` if the row was removed or gained an add-on during the request. */
  async function updateUnlessStale(
    { id, code }: TrayRow,
    changes: Partial<TrayRow>,
  ) {
    const currentRow = kept.get(traySlot).find((row) => row.id === id);
    if (currentRow?.code === code) await updateRow(kept, id, changes);
  }

  async function lookUpRow(row: TrayRow) {
    let match: LookupResult | null;
    try {
      match = await fetchMatch(row.code, row.type);
    } catch {
      return markUnreachable(row.id);
    }
    await updateUnlessStale(row, { lookupStatus: "done", match });
    if (!match?.coverUrl) return;
    // A failed download leaves the item without a photo.
    const cover = await downloadCover(match.coverUrl).catch(() => null);
    await updateUnlessStale(row, { cover });
  }

  function startQueuedLookups() {
    if (isStopped) return;
    const queuedRows = kept
      .get(traySlot)
      .filter(
        (row) => row.lookupStatus === "pending" && !inFlightIds.has(row.id),
      );
    // Newest first, because the scanner shows the newest row.
    for (const row of queuedRows.reverse()) {
      if (inFlightIds.size >= MAX_CONCURRENT_LOOKUPS) return;
      inFlightIds.add(row.id);
      void lookUpRow(row)
        .catch(onStorageError)
        .finally(() => {
          inFlightIds.delete(row.id);
          startQueuedLookups();
        });
    }
  }

  const unsubscribe = kept.subscribe(startQueuedLookups);
  startQueuedLookups();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
