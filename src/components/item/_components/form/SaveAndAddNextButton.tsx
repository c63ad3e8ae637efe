import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui";

const DOUBLE_TAP_TIMEOUT_MS = 400;

interface Props {
  disabled: boolean;
  onPress(): void;
}

/** Starts disabled, so that the second tap of a double tap does not save the next item too. */
export function SaveAndAddNextButton({ disabled, onPress }: Props) {
  const { t } = useTranslation();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      compact
      grow
      kind="secondary"
      label={t("item.form.saveAndAddNext")}
      disabled={disabled || !isReady}
      onPress={onPress}
    />
  );
}
