import { useEffect } from "react";
import { useApi } from "@/hooks/useApi";
import { useArchive } from "@/hooks/useArchive";
import { useDevice } from "@/hooks/useDevice";
import { showSaveFailure } from "@/hooks/write";
import { fetchLookup } from "@/lib/api/lookup";
import { onForeground, onNetworkReturn } from "@/lib/lifecycle";
import { removeSavedRows } from "./_lib/saveBatch";
import { retryTrayLookups, startTrayLookups } from "./_lib/trayLookups";

/** Finishes an interrupted batch save, and looks up tray rows on every screen. */
export function TrayRunner() {
  const { kept, photos } = useDevice();
  const { http } = useApi();
  const archive = useArchive();

  useEffect(() => {
    removeSavedRows(kept, archive).catch(showSaveFailure);
  }, [kept, archive]);

  useEffect(() => {
    const retryLookups = () =>
      void retryTrayLookups(kept).catch(showSaveFailure);
    const cleanups = [
      startTrayLookups({
        kept,
        fetchMatch: (code, type) => fetchLookup(http, code, type),
        downloadCover: (coverUrl) => photos.add(coverUrl),
        onStorageError: showSaveFailure,
      }),
      onNetworkReturn(retryLookups),
      onForeground(retryLookups),
    ];
    retryLookups();
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [kept, photos, http]);

  return null;
}
