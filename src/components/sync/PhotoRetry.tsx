import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/ui";
import { useActiveSync } from "./_lib/activeSync";
import { getErrorMessageKey } from "./_lib/errorMessages";

/** Renders nothing unless the upload of one of `photoIds` has failed. */
export function PhotoRetry({ photoIds }: { photoIds: readonly string[] }) {
  const { t } = useTranslation();
  const engine = useActiveSync((sync) => sync?.engine);
  const failedUploads = useActiveSync((sync) => sync?.failedUploads);
  const errorCodes = photoIds.flatMap((id) => failedUploads?.get(id) ?? []);
  const lastErrorCode = errorCodes.at(-1);
  if (!engine || !lastErrorCode) return null;
  return (
    <Notice
      tint="warning"
      message={t("sync.uploadFailed", {
        count: errorCodes.length,
        reason: t(getErrorMessageKey(lastErrorCode)),
      })}
    >
      <Button
        compact
        kind="secondary"
        icon="refresh"
        label={t("sync.retryUpload")}
        onPress={() => void engine.retryUploads(photoIds)}
      />
    </Notice>
  );
}
