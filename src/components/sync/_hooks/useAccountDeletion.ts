import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { entitlementSlot } from "@/components/pro";
import { useArchive } from "@/hooks/useArchive";
import { useDevice } from "@/hooks/useDevice";
import {
  defaultCurrencySlot,
  deviceIdSlot,
  languageSlot,
} from "@/lib/settings";
import {
  eraseDevice,
  getSyncErrorCode,
  markOwnerDeleted,
  type SyncErrorCode,
} from "@/lib/sync";
import { showSnack } from "@/ui";
import { stopActiveEngine, useActiveSync } from "../_lib/activeSync";
import { getErrorMessageKey } from "../_lib/errorMessages";

const RETAINED_SLOTS = [
  deviceIdSlot,
  languageSlot,
  defaultCurrencySlot,
  entitlementSlot,
];

/** The device's steps before and after the server deletes the account. */
export function useAccountDeletion() {
  const { t } = useTranslation();
  const device = useDevice();
  const archive = useArchive();
  const queryClient = useQueryClient();

  /** Returns null once every record and photo is on the device. */
  async function downloadAccountData(): Promise<SyncErrorCode | null> {
    const engine = useActiveSync.getState()?.engine;
    if (!engine) return "signedOut";
    if (!(await engine.requestSync())) {
      return engine.stateStore.getState().syncError ?? "failed";
    }
    try {
      await engine.downloadAllPhotos((done, total) =>
        showSnack({
          message: t("sync.deletion.downloading"),
          progress: { done, total },
        }),
      );
      return null;
    } catch (error) {
      return getSyncErrorCode(error);
    }
  }

  return {
    /** Resolves to whether the account can be deleted without losing data, and shows any failure. */
    async prepareDeletion(shouldEraseDevice: boolean): Promise<boolean> {
      if (shouldEraseDevice) return true;
      const errorCode = await downloadAccountData();
      if (errorCode) {
        const reason = t(getErrorMessageKey(errorCode));
        const message = t("sync.deletion.blocked", { reason });
        showSnack({ failure: true, message });
        return false;
      }
      showSnack(null);
      return true;
    },

    async finishDeletion(shouldEraseDevice: boolean): Promise<void> {
      await stopActiveEngine();
      if (!shouldEraseDevice) return markOwnerDeleted(device, archive);
      await eraseDevice(device, RETAINED_SLOTS);
      queryClient.clear();
    },
  };
}
