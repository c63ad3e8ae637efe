import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, type FormFieldProps } from "@/ui";

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values, Values>, "label">,
) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t("account.email")}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  );
}
