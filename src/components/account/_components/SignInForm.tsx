import { credentialsSchema } from "@rafta/core/accounts";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useApi } from "@/hooks/useApi";
import { space } from "@/theme";
import { Button, Card, Notice, Row, Text } from "@/ui";
import { useAccountForm } from "../_hooks/useAccountForm";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

export function SignInForm() {
  const { t } = useTranslation();
  const { session } = useApi();
  const form = useAccountForm({
    schema: credentialsSchema,
    defaultValues: { email: "", password: "" },
    sendRequest: session.signIn,
    fieldError: {
      code: "wrongPassword",
      field: "password",
      message: t("account.errors.wrongCredentials"),
    },
  });

  function navigateWithEmail(pathname: "/sign-up" | "/reset-password") {
    router.navigate({ pathname, params: { email: form.getValues("email") } });
  }

  return (
    <>
      <Card>
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t("account.password")}
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
        {form.requestError ? (
          <Notice tint="danger" message={form.requestError} />
        ) : null}
        <Button
          label={t("account.signIn.submit")}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Button
          compact
          kind="quiet"
          label={t("account.signIn.forgotPassword")}
          onPress={() => navigateWithEmail("/reset-password")}
          style={styles.resetLink}
        />
      </Card>
      <Row wrap gap="none" style={styles.signUpRow}>
        <Text variant="small" color="muted">
          {t("account.signIn.noAccount")}
        </Text>
        <Button
          compact
          kind="quiet"
          label={t("account.signup.title")}
          onPress={() => navigateWithEmail("/sign-up")}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  resetLink: { marginTop: -space.xs, marginBottom: -space.sm },
  signUpRow: { justifyContent: "center" },
});
