import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDevice } from "@/hooks/useDevice";
import { showSaveFailure } from "@/hooks/write";
import type { BillingService } from "@/services/types";
import { Button, Column, showSnack } from "@/ui";
import {
  purchasePro,
  restorePurchase,
  type BillingResult,
} from "../_lib/entitlement";

interface Props {
  billing: BillingService;
  canPurchase: boolean;
}

export function BillingActions({ billing, canPurchase }: Props) {
  const { t } = useTranslation();
  const { kept } = useDevice();

  function showResult(result: BillingResult) {
    if (result === "cancelled") return;
    showSnack({
      message: t(`pro.results.${result}`),
      failure: result === "unreachable",
    });
  }

  const purchase = useMutation({
    mutationFn: () => purchasePro(billing, kept),
    onSuccess: showResult,
    onError: showSaveFailure,
  });
  const restore = useMutation({
    mutationFn: () => restorePurchase(billing, kept),
    onSuccess: showResult,
    onError: showSaveFailure,
  });

  return (
    <Column gap="sm">
      {canPurchase && (
        <Button
          label={t("pro.purchase")}
          busy={purchase.isPending}
          disabled={restore.isPending}
          onPress={() => purchase.mutate()}
        />
      )}
      <Button
        kind={canPurchase ? "secondary" : "primary"}
        label={t("pro.restore")}
        busy={restore.isPending}
        disabled={purchase.isPending}
        onPress={() => restore.mutate()}
      />
    </Column>
  );
}
