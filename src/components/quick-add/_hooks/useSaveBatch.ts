import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { useDevice } from "@/hooks/useDevice";
import { runWrite } from "@/hooks/write";
import type { BatchPlan } from "../_lib/planBatch";
import { saveBatch } from "../_lib/saveBatch";

/** Saves the rows that are ready, then opens their list unless rows remain in the tray. */
export function useSaveBatch(plan: BatchPlan) {
  const { t } = useTranslation();
  const { kept } = useDevice();
  const archive = useArchive();
  const [isSaving, setIsSaving] = useState(false);
  // State alone would let a second tap through before the next render.
  const isSavingRef = useRef(false);
  const readyCount = plan.rows.filter(({ itemId }) => itemId !== null).length;

  async function saveReadyRows() {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setIsSaving(true);
    const isSaved = await runWrite(
      (progress) => saveBatch(kept, archive, plan, progress),
      t("quickAdd.review.added", { count: readyCount }),
    );
    if (isSaved && readyCount === plan.rows.length) {
      const hasOwnedRow = plan.rows.some(({ row }) => row.status === "owned");
      router.dismissTo(hasOwnedRow ? "/" : "/wishlist");
      return;
    }
    isSavingRef.current = false;
    setIsSaving(false);
  }

  return { readyCount, isSaving, saveReadyRows };
}
