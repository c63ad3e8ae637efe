import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button, showSnack } from "@/ui";
import { getRequestErrorMessage } from "../_lib/errorMessages";

interface Props {
  resendCode(): Promise<void>;
}

export function ResendCodeButton({ resendCode }: Props) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: resendCode,
    onSuccess: () => showSnack({ message: t("account.code.resent") }),
    onError: (error) =>
      showSnack({ failure: true, message: getRequestErrorMessage(error) }),
  });
  return (
    <Button
      compact
      kind="quiet"
      label={t("account.code.resend")}
      busy={isPending}
      onPress={() => mutate()}
    />
  );
}
