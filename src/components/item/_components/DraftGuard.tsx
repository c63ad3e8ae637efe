import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { i18n } from "@/i18n";
import { ask, Notice } from "@/ui";
import type { DraftHandle } from "../_hooks/useDraft";

interface Props<Draft> {
  handle: DraftHandle<Draft>;
  /** Null while the form has no unsaved changes. */
  draft: Draft | null;
}

function confirmDiscard(): Promise<true | null> {
  Keyboard.dismiss();
  return ask({
    title: i18n.t("item.draft.discardTitle"),
    message: i18n.t("item.draft.discardMessage"),
    answers: [
      { value: true, label: i18n.t("item.draft.discard"), kind: "danger" },
    ],
    cancelLabel: i18n.t("item.draft.keepEditing"),
  });
}

/**
 * Persists `draft` on every change and asks before the screen closes with one.
 * Unmounting keeps the draft, because Android unmounts a destroyed activity.
 */
export function DraftGuard<Draft>({ handle, draft }: Props<Draft>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  useEffect(() => {
    handle.store(draft).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }, [handle, draft]);

  usePreventRemove(draft !== null, async ({ data }) => {
    if (!handle.isClosed() && !(await confirmDiscard())) return;
    await handle.close();
    navigation.dispatch(data.action);
  });

  return (
    hasWriteFailed && (
      <Notice tint="warning" message={t("item.draft.writeFailed")} />
    )
  );
}
