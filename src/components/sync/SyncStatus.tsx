import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { useKept } from "@/hooks/useKept";
import { archiveOwnersSlot } from "@/lib/sync";
import { Button, Notice, Section } from "@/ui";
import { OtherArchive } from "./_components/OtherArchive";
import { RejectedRecords } from "./_components/RejectedRecords";
import { SyncSummary } from "./_components/SyncSummary";
import { useActiveSync } from "./_lib/activeSync";
import { getErrorMessageKey } from "./_lib/errorMessages";
import { PhotoRetry } from "./PhotoRetry";

export function SyncStatus() {
  const { t } = useTranslation();
  const archive = useArchive();
  const [owners] = useKept(archiveOwnersSlot);
  const sync = useActiveSync();
  if (!sync) return null;
  const errorCode = sync.syncError ?? sync.downloadError;
  return (
    <>
      <Section title={t("sync.title")}>
        <SyncSummary />
        {errorCode && (
          <Notice tint="warning" message={t(getErrorMessageKey(errorCode))} />
        )}
        <RejectedRecords versions={sync.rejectedVersions} />
        <PhotoRetry photoIds={[...sync.failedUploads.keys()]} />
        <Button
          icon="sync"
          label={t("sync.syncNow")}
          busy={sync.isSyncing}
          onPress={() => void sync.engine.requestSync()}
        />
      </Section>
      {owners
        .filter(({ archiveName }) => archiveName !== archive.name)
        .map((owner) => (
          <OtherArchive key={owner.archiveName} owner={owner} />
        ))}
    </>
  );
}
