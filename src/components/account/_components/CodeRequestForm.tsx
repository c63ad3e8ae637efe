import { codeRequestSchema, type CodePurpose } from "@rafta/core/accounts";
import { useTranslation } from "react-i18next";
import { Button, Card, Notice } from "@/ui";
import { useAccountForm } from "../_hooks/useAccountForm";
import { EmailField } from "./EmailField";
import { FormIntro } from "./FormIntro";

const emailFormSchema = codeRequestSchema.pick({ email: true });

interface Props {
  purpose: CodePurpose;
  defaultEmail: string;
  requestCode(email: string): Promise<void>;
}

export function CodeRequestForm({ purpose, defaultEmail, requestCode }: Props) {
  const { t } = useTranslation();
  const form = useAccountForm({
    schema: emailFormSchema,
    defaultValues: { email: defaultEmail },
    sendRequest: ({ email }) => requestCode(email),
  });

  return (
    <>
      <FormIntro
        icon={purpose === "signup" ? "person-add-outline" : "key-outline"}
        heading={t(`account.${purpose}.heading`)}
        description={t(`account.${purpose}.description`)}
      />
      <Card>
        <EmailField
          autoFocus
          control={form.control}
          name="email"
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
        {form.requestError ? (
          <Notice tint="danger" message={form.requestError} />
        ) : null}
        <Button
          label={t("account.code.send")}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Card>
    </>
  );
}
