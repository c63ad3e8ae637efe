import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useDevice } from "@/hooks/useDevice";
import { itemDraftsSlot, runDraftsSlot } from "./_lib/drafts";

/** At launch, reopens each form that had unsaved changes when the app was killed. */
export function DraftRunner() {
  const { kept } = useDevice();
  const pathname = usePathname();
  const reopenDrafts = useEffectEvent(() => {
    const drafts = { ...kept.get(itemDraftsSlot), ...kept.get(runDraftsSlot) };
    for (const href of Object.keys(drafts)) {
      const isAlreadyOpen = href.split("?")[0] === pathname;
      if (!isAlreadyOpen) router.push(href);
    }
  });
  useEffect(() => reopenDrafts(), []);
  return null;
}
