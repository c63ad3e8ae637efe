import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, IconButton, type FormFieldProps } from "@/ui";

export function PasswordField<Values extends FieldValues>(
  props: FormFieldProps<Values, Values>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      end={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          color="muted"
          label={t(isVisible ? "account.hidePassword" : "account.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
