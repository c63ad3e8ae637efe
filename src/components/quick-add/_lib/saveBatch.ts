import type { Archive, Progress, Undo } from "@/lib/archive/types";
import type { Kept } from "@/lib/kept";
import type { BatchPlan } from "./planBatch";
import { restoreRows, traySlot, updateRows, type TrayRow } from "./tray";

type PendingSave = NonNullable<TrayRow["pendingSave"]>;

function isSaved(archive: Archive, { itemId, quantity }: PendingSave): boolean {
  const item = archive.getItem(itemId);
  return item?.deletedAt === null && item.quantity >= quantity;
}

/**
 * Removes the rows whose pending save reached the archive. The tray and the
 * archive cannot be written atomically, so this also runs at launch.
 */
export async function removeSavedRows(kept: Kept, archive: Archive) {
  if (!kept.get(traySlot).some((row) => row.pendingSave)) return;
  await updateRows(kept, (rows) =>
    rows
      .filter(
        ({ pendingSave }) => !pendingSave || !isSaved(archive, pendingSave),
      )
      .map((row) => ({ ...row, pendingSave: null })),
  );
}

function listCoverPhotos({ rows }: BatchPlan) {
  return rows.flatMap(({ row, itemId }) =>
    row.cover && itemId === row.id
      ? [{ ...row.cover, itemId, remoteKey: null }]
      : [],
  );
}

/** Saves the planned items and removes their rows. The returned undo reverts both. */
export async function saveBatch(
  kept: Kept,
  archive: Archive,
  plan: BatchPlan,
  progress?: Progress,
): Promise<Undo> {
  const previousRows = kept.get(traySlot);
  const savesByRowId = new Map<string, PendingSave>();
  for (const { row, itemId } of plan.rows) {
    const item = itemId && plan.itemsById.get(itemId);
    if (item) savesByRowId.set(row.id, { itemId, quantity: item.quantity });
  }

  /** The archive's undo skips items edited since the save, so their rows stay removed. */
  function isReverted({ id }: TrayRow) {
    const save = savesByRowId.get(id);
    return save !== undefined && !isSaved(archive, save);
  }

  try {
    await updateRows(kept, (rows) =>
      rows.map((row) => ({
        ...row,
        pendingSave: savesByRowId.get(row.id) ?? null,
      })),
    );
    const undoSave = await archive.saveRecords(
      { items: [...plan.itemsById.values()], photos: listCoverPhotos(plan) },
      progress,
    );
    return async (undoProgress) => {
      await undoSave(undoProgress);
      await restoreRows(kept, previousRows.filter(isReverted), previousRows);
    };
  } finally {
    // If this write fails, the stored `pendingSave` marks remove the rows at the next launch.
    await Promise.allSettled([removeSavedRows(kept, archive)]);
  }
}
