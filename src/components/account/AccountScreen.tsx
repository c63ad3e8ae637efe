import { useTranslation } from "react-i18next";
import { useAccount } from "@/hooks/useAccount";
import { Notice, Screen, Spinner } from "@/ui";
import { FormIntro } from "./_components/FormIntro";
import { SignedInView } from "./_components/SignedInView";
import { SignInForm } from "./_components/SignInForm";

function AccountContent() {
  const { t } = useTranslation();
  const { status, account } = useAccount();
  if (status === "loading") return <Spinner fill />;
  if (status === "signedIn") return <SignedInView account={account} />;
  return (
    <>
      {status === "revoked" ? (
        <Notice tint="warning" message={t("account.signIn.revoked")} />
      ) : (
        <FormIntro
          icon="cloud-upload-outline"
          heading={t("account.signIn.heading")}
          description={t("account.signIn.description")}
        />
      )}
      <SignInForm />
    </>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("account.title")}>
      <AccountContent />
    </Screen>
  );
}
