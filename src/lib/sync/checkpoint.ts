import { bookmarkSchema } from "@rafta/core/sync";
import { z } from "zod";
import { slot } from "@/lib/kept";
import { SyncError } from "./errors";
import type { SyncContext } from "./types";

const checkpointSchema = bookmarkSchema.extend({
  /** When the last complete sync ended, on this device's clock. */
  completedAt: z.number().nullable(),
  /** The archive's `unreadableEntries` when the cursor was last rewound. */
  unreadableEntryCount: z.number(),
});
type Checkpoint = z.output<typeof checkpointSchema>;

const INITIAL_CHECKPOINT: Checkpoint = {
  lastSyncAt: null,
  token: null,
  completedAt: null,
  unreadableEntryCount: 0,
};

/** An archive's sync position. Losing it costs a full sync and no data. */
export function getCheckpointSlot(archiveName: string) {
  return slot(`sync/${archiveName}`, checkpointSchema, INITIAL_CHECKPOINT);
}

export function getCheckpoint({ device, archive }: SyncContext): Checkpoint {
  return device.kept.get(getCheckpointSlot(archive.name));
}

export async function updateCheckpoint(
  context: SyncContext,
  changes: Partial<Checkpoint>,
) {
  const checkpoint = { ...getCheckpoint(context), ...changes };
  try {
    await context.device.kept.set(
      getCheckpointSlot(context.archive.name),
      checkpoint,
    );
  } catch (error) {
    throw new SyncError("storageFailed", error);
  }
}
