import { i18n } from "@/i18n";
import { ArchiveError, type Progress, type Undo } from "@/lib/archive";
import { showSnack } from "@/ui";

/** A write shows its progress only once it has taken this long. */
const PATIENCE_MS = 300;

export function showSaveFailure(error: unknown) {
  const refused = error instanceof ArchiveError && error.reason === "invalid";
  showSnack({
    failure: true,
    message: i18n.t(refused ? "common.saveRefused" : "common.saveFailed"),
  });
}

/**
 * Runs a write with its feedback: progress if it is slow, the failure if it
 * fails, and else `doneMessage` with Undo. Resolves to whether it was stored.
 */
export async function write(
  run: (progress: Progress) => Promise<Undo | void>,
  doneMessage?: string,
): Promise<boolean> {
  const started = Date.now();
  let showedProgress = false;
  try {
    const undo = await run((done, total) => {
      if (Date.now() - started < PATIENCE_MS) return;
      showedProgress = true;
      showSnack({
        message: i18n.t("common.saving"),
        progress: { done, total },
      });
    });
    if (doneMessage) {
      showSnack({
        message: doneMessage,
        action: undo
          ? {
              label: i18n.t("common.undo"),
              onPress: () => void write(undo, i18n.t("common.undone")),
            }
          : undefined,
      });
    } else if (showedProgress) showSnack(null);
    return true;
  } catch (error) {
    showSaveFailure(error);
    return false;
  }
}
