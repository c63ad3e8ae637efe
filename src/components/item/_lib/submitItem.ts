import { runWrite } from "@/hooks/write";
import { i18n } from "@/i18n";
import type { Archive } from "@/lib/archive";
import {
  findSameCodeItem,
  saveAsCopy,
  saveItem,
  type Submission,
} from "./saveItem";
import { askSameCode } from "./askSameCode";

/**
 * Saves `submission`, after the same-code question if it applies. Resolves to
 * the id of the stored item, or to null if the user cancels or the write fails.
 */
export async function submitItem(
  archive: Archive,
  submission: Submission,
  successMessage: string,
  onUndone?: () => void,
): Promise<string | null> {
  const existing = findSameCodeItem(archive, submission);
  const answer = existing && (await askSameCode(existing, submission.fields));
  if (answer === null) return null;
  if (existing && answer === "addCopy") {
    const count = existing.quantity + submission.fields.quantity;
    const isSaved = await runWrite(
      () => saveAsCopy(archive, submission, existing),
      i18n.t("item.form.copyAdded", { count }),
      onUndone,
    );
    return isSaved ? existing.id : null;
  }
  const isSaved = await runWrite(
    () => saveItem(archive, submission),
    successMessage,
    onUndone,
  );
  return isSaved ? submission.itemId : null;
}
