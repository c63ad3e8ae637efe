import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/hooks/useAccount";
import {
  Button,
  EmptyState,
  goBack,
  Screen,
  Spinner,
  useAnnouncement,
} from "@/ui";
import { DeletionForm } from "./_components/DeletionForm";
import { useDeletionForm, type DeletionResult } from "./_hooks/useDeletionForm";

function DeletedState({ result }: { result: DeletionResult }) {
  const { t } = useTranslation();
  const hasFailed = result === "eraseFailed";
  useAnnouncement(t("account.deletion.successTitle"));
  return (
    <EmptyState
      icon={hasFailed ? "warning-outline" : "checkmark"}
      tint={hasFailed ? "warning" : "success"}
      title={t("account.deletion.successTitle")}
      message={t(`account.deletion.${result}`)}
    >
      <Button label={t("common.done")} onPress={goBack} />
    </EmptyState>
  );
}

function SignedOutState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="person-outline"
      title={t("account.deletion.signedOutTitle")}
      message={t("account.deletion.signedOutMessage")}
    >
      <Button
        label={t("account.signIn.submit")}
        onPress={() => router.navigate("/account")}
      />
    </EmptyState>
  );
}

function DeletionContent() {
  const { status, account } = useAccount();
  const form = useDeletionForm(account);
  if (form.result) return <DeletedState result={form.result} />;
  if (form.account) return <DeletionForm account={form.account} form={form} />;
  if (status === "loading") return <Spinner fill />;
  return <SignedOutState />;
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("account.deletion.title")}>
      <DeletionContent />
    </Screen>
  );
}
