import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { useDevice } from "@/hooks/useDevice";
import { KEEP_LOCK, useExclusiveTask } from "@/hooks/useExclusiveTask";
import { runWrite } from "@/hooks/write";
import type { BatchPlan } from "../_lib/planBatch";
import { saveBatch } from "../_lib/saveBatch";

/** Saves the rows that are ready, then opens their list unless rows remain in the tray. */
export function useSaveBatch(plan: BatchPlan) {
  const { t } = useTranslation();
  const { kept } = useDevice();
  const archive = useArchive();
  const { isRunning: isSaving, runTask } = useExclusiveTask();
  const readyCount = plan.rows.filter(({ itemId }) => itemId !== null).length;

  async function saveReadyRows() {
    const isSaved = await runWrite(
      (progress) => saveBatch(kept, archive, plan, progress),
      t("quickAdd.review.added", { count: readyCount }),
    );
    if (isSaved && readyCount === plan.rows.length) {
      const hasOwnedRow = plan.rows.some(({ row }) => row.status === "owned");
      router.dismissTo(hasOwnedRow ? "/" : "/wishlist");
      return KEEP_LOCK;
    }
  }

  return { readyCount, isSaving, saveReadyRows: () => runTask(saveReadyRows) };
}
