import type { Account } from "@rafta/core/accounts";
import { useTranslation } from "react-i18next";
import { SyncStatus, useSignOutConfirmation } from "@/components/sync";
import { useApi } from "@/hooks/useApi";
import { Button, Card, Column, showSnack, Text } from "@/ui";
import { AccountSummary } from "./AccountSummary";

export function SignedInView({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { session } = useApi();
  const confirmSignOut = useSignOutConfirmation();

  async function signOut() {
    if (!(await confirmSignOut())) return;
    try {
      await session.signOut();
    } catch {
      showSnack({ failure: true, message: t("account.signOut.failed") });
    }
  }

  return (
    <>
      <Card>
        <AccountSummary account={account} />
      </Card>
      <SyncStatus />
      <Column gap="sm">
        <Button
          kind="secondary"
          icon="log-out-outline"
          label={t("account.signOut.submit")}
          onPress={signOut}
        />
        <Text center variant="caption" color="muted">
          {t("account.signOut.hint")}
        </Text>
      </Column>
    </>
  );
}
