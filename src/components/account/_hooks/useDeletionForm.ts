import { deletionSchema, type Account } from "@rafta/core/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccountDeletion } from "@/components/sync";
import { useApi } from "@/hooks/useApi";
import { ask } from "@/ui";
import { useAccountForm } from "./useAccountForm";

/** The state of the device's data after the server has deleted the account. */
export type DeletionResult = "kept" | "erased" | "eraseFailed";

export function useDeletionForm(signedInAccount: Account | null) {
  const { t } = useTranslation();
  const { session } = useApi();
  const { prepareDeletion, finishDeletion } = useAccountDeletion();
  const [shouldErase, setShouldErase] = useState(false);
  const [result, setResult] = useState<DeletionResult | null>(null);

  // The session can end before the deletion is finished, such as after a lost response.
  const [attemptedAccount, setAttemptedAccount] = useState<Account | null>(
    null,
  );
  const account = signedInAccount ?? attemptedAccount;

  function confirmDeletion() {
    return ask({
      title: t("account.deletion.confirmTitle"),
      message: shouldErase
        ? t("account.deletion.confirmErase")
        : t("account.deletion.confirmKeep"),
      answers: [
        { value: true, label: t("account.deletion.confirm"), kind: "danger" },
      ],
    });
  }

  async function deleteAccount({ password }: { password: string }) {
    if (!account || !(await confirmDeletion())) return;
    const isAlreadyDeleted =
      attemptedAccount !== null && (await session.isAccountDeleted(account.id));
    if (!isAlreadyDeleted && !(await prepareDeletion(shouldErase))) return;
    setAttemptedAccount(account);
    await session.deleteAccount(account.id, password);
    try {
      await finishDeletion(shouldErase);
      setResult(shouldErase ? "erased" : "kept");
    } catch {
      setResult(shouldErase ? "eraseFailed" : "kept");
    }
  }

  const form = useAccountForm({
    schema: deletionSchema,
    defaultValues: { password: "" },
    sendRequest: deleteAccount,
    fieldError: {
      code: "wrongPassword",
      field: "password",
      message: t("account.errors.wrongPassword"),
    },
  });

  return { ...form, account, shouldErase, setShouldErase, result };
}
