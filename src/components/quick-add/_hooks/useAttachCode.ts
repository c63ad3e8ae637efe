import { formatCode, readCode } from "@rafta/core/codes";
import type { Item } from "@rafta/core/records";
import { useTranslation } from "react-i18next";
import { useArchive } from "@/hooks/useArchive";
import { runWrite } from "@/hooks/write";
import { ask } from "@/ui";

/** Returns a function that sets `code` on an item and resolves to whether it was saved. */
export function useAttachCode(code: string) {
  const { t } = useTranslation();
  const archive = useArchive();

  async function confirmReplacement({ title, code: oldCode }: Item) {
    if (!oldCode) return true;
    const answer = await ask({
      title: t("quickAdd.attach.replaceTitle"),
      message: t("quickAdd.attach.replaceMessage", {
        title,
        code: formatCode(oldCode),
      }),
      answers: [{ value: "replace", label: t("quickAdd.attach.replace") }],
    });
    return answer === "replace";
  }

  return async function attachCode(item: Item): Promise<boolean> {
    if (!(await confirmReplacement(item))) return false;
    const { codeType } = readCode(code);
    return runWrite(
      () => archive.updateItems([item.id], () => ({ code, codeType })),
      t("quickAdd.attach.done", { title: item.title }),
    );
  };
}
