import type { CodePurpose } from "@rafta/core/accounts";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/hooks/useAccount";
import { useApi } from "@/hooks/useApi";
import { useLanguage } from "@/i18n";
import { Screen } from "@/ui";
import { CodeConfirmationForm } from "./_components/CodeConfirmationForm";
import { CodeRequestForm } from "./_components/CodeRequestForm";
import { ResendCodeButton } from "./_components/ResendCodeButton";

/** Sign-up and password reset share two steps: request a code, then submit it with a password. */
function EmailCodeScreen({ purpose }: { purpose: CodePurpose }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { session } = useApi();
  const { status } = useAccount();
  const params = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(params.email ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    if (status === "signedIn") router.dismissTo("/account");
  }, [status]);

  async function requestCode(recipient: string) {
    await session.requestCode(purpose, { email: recipient, language });
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen title={t(`account.${purpose}.title`)}>
      {isCodeSent ? (
        <>
          <CodeConfirmationForm
            purpose={purpose}
            email={email}
            onChangeEmail={() => setIsCodeSent(false)}
          />
          <ResendCodeButton resendCode={() => requestCode(email)} />
        </>
      ) : (
        <CodeRequestForm
          purpose={purpose}
          defaultEmail={email}
          requestCode={requestCode}
        />
      )}
    </Screen>
  );
}

export function SignUpScreen() {
  return <EmailCodeScreen purpose="signup" />;
}

export function PasswordResetScreen() {
  return <EmailCodeScreen purpose="reset" />;
}
