import { i18n } from "@/i18n";
import { ArchiveError, type Progress, type Undo } from "@/lib/archive";
import { showSnack } from "@/ui";

/** Progress is shown only for writes that take longer than this. */
const PROGRESS_DELAY_MS = 300;

export function showSaveFailure(error: unknown) {
  const refused = error instanceof ArchiveError && error.reason === "invalid";
  showSnack({
    failure: true,
    message: i18n.t(refused ? "common.saveRefused" : "common.saveFailed"),
  });
}

function createUndoAction(undo: Undo, onUndone?: () => void) {
  return {
    label: i18n.t("common.undo"),
    async onPress() {
      if (await runWrite(undo, i18n.t("common.undone"))) onUndone?.();
    },
  };
}

/**
 * Runs `operation` and reports it in the snackbar: progress if it is slow, the
 * error if it rejects, and otherwise `successMessage` with Undo. A function
 * `successMessage` is called after `operation`. Resolves to whether it succeeded.
 */
export async function runWrite(
  operation: (onProgress: Progress) => Promise<Undo | void>,
  successMessage?: string | (() => string),
  onUndone?: () => void,
): Promise<boolean> {
  const startTime = Date.now();
  let isProgressVisible = false;

  function showProgress(done: number, total: number) {
    if (Date.now() - startTime < PROGRESS_DELAY_MS) return;
    isProgressVisible = true;
    showSnack({ message: i18n.t("common.saving"), progress: { done, total } });
  }

  try {
    const undo = await operation(showProgress);
    const message =
      typeof successMessage === "function" ? successMessage() : successMessage;
    const action = undo ? createUndoAction(undo, onUndone) : undefined;
    if (message) showSnack({ message, action });
    else if (isProgressVisible) showSnack(null);
    return true;
  } catch (error) {
    showSaveFailure(error);
    return false;
  }
}
