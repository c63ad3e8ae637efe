import type { Account } from "@rafta/core/accounts";
import { useTranslation } from "react-i18next";
import { Button, Card, Choice, Notice } from "@/ui";
import type { useDeletionForm } from "../_hooks/useDeletionForm";
import { AccountSummary } from "./AccountSummary";
import { PasswordField } from "./PasswordField";

interface Props {
  account: Account;
  form: ReturnType<typeof useDeletionForm>;
}

export function DeletionForm({ account, form }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tint="warning" message={t("account.deletion.warning")} />
      <Card>
        <AccountSummary account={account} />
        <PasswordField
          control={form.control}
          name="password"
          label={t("account.password")}
          enterKeyHint="done"
        />
        <Choice
          kind="checkbox"
          label={t("account.deletion.eraseDevice")}
          detail={t("account.deletion.eraseDetail")}
          checked={form.shouldErase}
          disabled={form.isSubmitting}
          onChange={form.setShouldErase}
        />
        {form.requestError ? (
          <Notice tint="danger" message={form.requestError} />
        ) : null}
        <Button
          kind="danger"
          label={t("account.deletion.title")}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Card>
    </>
  );
}
