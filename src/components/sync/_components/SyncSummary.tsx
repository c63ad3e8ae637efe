import { formatRelative } from "date-fns/formatRelative";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { useKept } from "@/hooks/useKept";
import { useLanguage } from "@/i18n";
import { getCheckpointSlot, type SyncState } from "@/lib/sync";
import { Column, IconDisc, Row, Text } from "@/ui";

const DATE_LOCALES = { en: enGB, tr };

const STATUS_ICONS = {
  syncing: { icon: "sync", tint: "info" },
  incomplete: { icon: "cloud-upload-outline", tint: "warning" },
  complete: { icon: "cloud-done-outline", tint: "success" },
} as const;

function getStatus(state: SyncState, dirtyCount: number) {
  if (state.isSyncing) return "syncing";
  const photoCount = state.pendingUploadCount + state.failedUploads.size;
  const hasError = state.syncError !== null || state.downloadError !== null;
  return hasError || dirtyCount + photoCount > 0 ? "incomplete" : "complete";
}

export function SyncSummary({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  const locale = DATE_LOCALES[useLanguage()];
  const archive = useArchive();
  const [{ completedAt }] = useKept(getCheckpointSlot(archive.name));
  const dirtyCount = useSyncExternalStore(
    archive.subscribe,
    archive.records.countDirtyRecords,
  );
  const { isSyncing, receivedCount, pendingUploadCount } = state;
  const status = getStatus(state, dirtyCount);
  const details = [
    dirtyCount > 0 && t("sync.changesWaiting", { count: dirtyCount }),
    pendingUploadCount > 0 &&
      t("sync.photosWaiting", { count: pendingUploadCount }),
    isSyncing &&
      receivedCount > 0 &&
      t("sync.changesReceived", { count: receivedCount }),
    completedAt === null
      ? t("sync.neverSynced")
      : t("sync.lastSync", {
          time: formatRelative(completedAt, new Date(), { locale }),
        }),
  ].filter((detail) => detail !== false);
  return (
    <Row top gap="md">
      <IconDisc size={44} {...STATUS_ICONS[status]} />
      <Column grow gap="none">
        <Text role="status" variant="strong">
          {t(`sync.status.${status}`)}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="small" color="muted">
            {detail}
          </Text>
        ))}
      </Column>
    </Row>
  );
}
