import { isToday } from "date-fns/isToday";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { useKept } from "@/hooks/useKept";
import { useLanguage } from "@/i18n";
import { formatDate, formatTime } from "@/i18n/dateTime";
import { getCheckpointSlot, type SyncState } from "@/lib/sync";
import { useActiveSync } from "../_lib/activeSync";

function getStatus(state: SyncState, waitingCount: number) {
  if (state.isSyncing) return "syncing";
  const hasError = state.syncError !== null || state.downloadError !== null;
  return hasError || waitingCount > 0 ? "incomplete" : "complete";
}

/** Returns the status and its translated detail lines, most important first. Null when signed out. */
export function useSyncDescription() {
  const { t } = useTranslation();
  const language = useLanguage();
  const archive = useArchive();
  const [{ completedAt }] = useKept(getCheckpointSlot(archive.name));
  const dirtyCount = useSyncExternalStore(
    archive.subscribe,
    archive.records.countDirtyRecords,
  );
  const state = useActiveSync();
  if (!state) return null;

  const { isSyncing, receivedCount, pendingUploadCount, failedUploads } = state;
  const photoCount = pendingUploadCount + failedUploads.size;
  const details = [
    dirtyCount > 0 && t("sync.changesWaiting", { count: dirtyCount }),
    photoCount > 0 && t("sync.photosWaiting", { count: photoCount }),
    isSyncing &&
      receivedCount > 0 &&
      t("sync.changesReceived", { count: receivedCount }),
    completedAt === null
      ? t("sync.neverSynced")
      : t(isToday(completedAt) ? "sync.lastSyncToday" : "sync.lastSync", {
          date: formatDate(completedAt, language),
          time: formatTime(completedAt, language),
        }),
  ].filter((detail) => detail !== false);
  return {
    status: getStatus(state, dirtyCount + photoCount),
    details,
  } as const;
}
