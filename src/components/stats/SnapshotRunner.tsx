import { useEffect } from "react";
import { useArchive } from "@/hooks/useArchive";
import { useDevice } from "@/hooks/useDevice";
import { useDefaultCurrency } from "@/hooks/useKept";
import { i18n } from "@/i18n";
import { onForeground } from "@/lib/lifecycle";
import { showSnack } from "@/ui";
import { saveSnapshot } from "./_lib/snapshots";

function showSnapshotFailure() {
  showSnack({ failure: true, message: i18n.t("stats.snapshotFailed") });
}

/** Saves the day's value snapshot on launch, on foreground and after each write. */
export function SnapshotRunner() {
  const { kept } = useDevice();
  const archive = useArchive();
  const currency = useDefaultCurrency();

  useEffect(() => {
    const updateSnapshot = () =>
      void saveSnapshot(kept, archive, currency).catch(showSnapshotFailure);
    updateSnapshot();
    const unsubscribeArchive = archive.subscribe(updateSnapshot);
    const unsubscribeForeground = onForeground(updateSnapshot);
    return () => {
      unsubscribeArchive();
      unsubscribeForeground();
    };
  }, [kept, archive, currency]);

  return null;
}
