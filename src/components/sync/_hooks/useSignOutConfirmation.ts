import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { ask } from "@/ui";
import { useActiveSync } from "../_lib/activeSync";

/** Returns a function that resolves to whether to sign out. It asks only if the backup is incomplete. */
export function useSignOutConfirmation() {
  const { t } = useTranslation();
  const archive = useArchive();
  return async function confirmSignOut(): Promise<boolean> {
    const sync = useActiveSync.getState();
    const photoCount = sync
      ? sync.pendingUploadCount + sync.failedUploads.size
      : 0;
    if (archive.records.countDirtyRecords() + photoCount === 0) return true;
    const answer = await ask({
      title: t("sync.signOut.title"),
      message: t("sync.signOut.message"),
      answers: [{ value: "signOut", label: t("sync.signOut.confirm") }],
    });
    return answer === "signOut";
  };
}
