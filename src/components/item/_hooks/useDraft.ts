import { useEffect, useMemo, useRef, useState } from "react";
import { useDevice } from "@/hooks/useDevice";
import { i18n } from "@/i18n";
import { showSnack } from "@/ui";
import type { DraftsSlot } from "../_lib/drafts";

export interface DraftHandle<Draft> {
  /** The draft that an earlier launch left under this href. */
  restored: Draft | undefined;
  /** Stores `draft`, or removes the stored one if `draft` is null. Does nothing after `close`. */
  store(draft: Draft | null): Promise<void>;
  /** Removes the stored draft and lets the screen close without a confirmation. */
  close(): Promise<void>;
  isClosed(): boolean;
  hasStoredDraft(): boolean;
}

/** Gives access to the persisted draft of the form that `href` opens. */
export function useDraft<Draft>(
  slot: DraftsSlot<Draft>,
  href: string,
): DraftHandle<Draft> {
  const { kept } = useDevice();
  const [restored] = useState(() => kept.get(slot)[href]);
  const isClosedRef = useRef(false);
  useEffect(() => {
    if (restored) showSnack({ message: i18n.t("item.draft.restored") });
  }, [restored]);
  return useMemo(() => {
    async function writeDraft(draft: Draft | null) {
      const { [href]: stored, ...otherDrafts } = kept.get(slot);
      if (draft) await kept.set(slot, { ...otherDrafts, [href]: draft });
      else if (stored) await kept.set(slot, otherDrafts);
    }
    return {
      restored,
      isClosed: () => isClosedRef.current,
      hasStoredDraft: () => href in kept.get(slot),
      async store(draft) {
        if (!isClosedRef.current) await writeDraft(draft);
      },
      async close() {
        isClosedRef.current = true;
        // If the removal fails, the form only reopens once more at the next launch.
        await Promise.allSettled([writeDraft(null)]);
      },
    };
  }, [href, kept, restored, slot]);
}
