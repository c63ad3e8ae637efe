import {
  CODE_DIGITS,
  CODE_MINUTES,
  codeAnswerSchema,
  PASSWORD_LENGTH,
  type CodePurpose,
} from "@rafta/core/accounts";
import { useTranslation } from "react-i18next";
import { useApi } from "@/hooks/useApi";
import { Button, Card, FormField, IconButton, Notice, showSnack } from "@/ui";
import { useAccountForm } from "../_hooks/useAccountForm";
import { EmailField } from "./EmailField";
import { FormIntro } from "./FormIntro";
import { PasswordField } from "./PasswordField";

interface Props {
  purpose: CodePurpose;
  email: string;
  onChangeEmail(): void;
}

export function CodeConfirmationForm({ purpose, email, onChangeEmail }: Props) {
  const { t } = useTranslation();
  const { session } = useApi();
  const form = useAccountForm({
    schema: codeAnswerSchema,
    defaultValues: { email, code: "", password: "" },
    async sendRequest(confirmation) {
      await session.confirmCode(purpose, confirmation);
      showSnack({ message: t(`account.${purpose}.success`) });
    },
    fieldError: {
      code: "wrongCode",
      field: "code",
      message: t("account.errors.wrongCode"),
    },
  });

  return (
    <>
      <FormIntro
        icon="mail-open-outline"
        heading={t("account.code.heading")}
        description={t("account.code.description")}
      />
      <Card>
        <EmailField
          readOnly
          control={form.control}
          name="email"
          end={
            <IconButton
              icon="create-outline"
              color="accent"
              label={t("account.code.changeEmail")}
              onPress={onChangeEmail}
            />
          }
        />
        <FormField
          autoFocus
          control={form.control}
          name="code"
          label={t("account.code.label")}
          hint={t("account.code.hint", {
            digits: CODE_DIGITS,
            minutes: CODE_MINUTES,
          })}
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t(`account.${purpose}.passwordLabel`)}
          hint={t("account.passwordHint", PASSWORD_LENGTH)}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
        {form.requestError ? (
          <Notice tint="danger" message={form.requestError} />
        ) : null}
        <Button
          label={t(`account.${purpose}.submit`)}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Card>
    </>
  );
}
