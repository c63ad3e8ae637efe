import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { useDevice } from "@/hooks/useDevice";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { runWrite } from "@/hooks/write";
import type { Candidate } from "../_lib/candidates";
import { dismissedKeysSlot, getDismissalKeys } from "../_lib/dismissals";

export function useRecommendationActions(candidate: Candidate) {
  const { t } = useTranslation();
  const { kept } = useDevice();
  const archive = useArchive();
  const { runTask } = useExclusiveTask();
  const { title } = candidate.item;

  async function saveCandidate() {
    const item = { ...candidate.item, id: randomUUID() };
    await runWrite(
      () => archive.saveRecords({ items: [item] }),
      t("recommendations.added", { title }),
    );
  }

  async function dismissCandidate() {
    const keys = getDismissalKeys(candidate);
    const listOtherKeys = () =>
      kept.get(dismissedKeysSlot).filter((key) => !keys.includes(key));
    await runWrite(
      async () => {
        await kept.set(dismissedKeysSlot, [...listOtherKeys(), ...keys]);
        return () => kept.set(dismissedKeysSlot, listOtherKeys());
      },
      t("recommendations.dismissed", { title }),
    );
  }

  return { addToWishlist: () => runTask(saveCandidate), dismissCandidate };
}
