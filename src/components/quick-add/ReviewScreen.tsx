import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTagValidator } from "@/components/item";
import { useKept } from "@/hooks/useKept";
import { Button, EmptyState, IconButton, Screen, Spinner, Text } from "@/ui";
import { BatchFieldsSheet } from "./_components/BatchFieldsSheet";
import { EditRowSheet } from "./_components/EditRowSheet";
import { ReviewHeader } from "./_components/ReviewHeader";
import { ReviewList } from "./_components/ReviewList";
import { useBatchPlan } from "./_hooks/useBatchPlan";
import { useSaveBatch } from "./_hooks/useSaveBatch";
import { useTrayActions } from "./_hooks/useTrayActions";
import { batchInputSlot } from "./_lib/tray";

export function ReviewScreen() {
  const { t } = useTranslation();
  const { plan, price, currency, priceError } = useBatchPlan();
  const { readyCount, isSaving, saveReadyRows } = useSaveBatch(plan);
  const { removeWithUndo } = useTrayActions();
  const [{ tags }] = useKept(batchInputSlot);
  const tagError = useTagValidator()(tags);
  const [editedRowId, setEditedRowId] = useState<string | null>(null);
  const [isBatchSheetOpen, setIsBatchSheetOpen] = useState(false);

  if (plan.rows.length === 0) {
    return (
      <Screen title={t("quickAdd.review.title")}>
        {isSaving ? (
          <Spinner fill />
        ) : (
          <EmptyState
            icon="file-tray-outline"
            title={t("quickAdd.review.emptyTitle")}
            message={t("quickAdd.review.emptyMessage")}
          >
            <Button
              icon="add"
              label={t("common.tabs.add")}
              onPress={() => router.dismissTo("/add")}
            />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const untitledCount = plan.rows.length - readyCount;
  const openBatchSheet = () => setIsBatchSheetOpen(true);
  return (
    <Screen
      fixed
      title={t("quickAdd.review.title")}
      actions={
        <IconButton
          icon="trash-outline"
          color="onFill"
          label={t("quickAdd.tray.clear")}
          onPress={() => removeWithUndo(plan.rows.map(({ row }) => row.id))}
        />
      }
      footer={
        <>
          {untitledCount > 0 && (
            <Text center variant="caption" color="muted">
              {t("quickAdd.review.untitled", { count: untitledCount })}
            </Text>
          )}
          <Button
            label={t("quickAdd.review.add", { count: readyCount })}
            disabled={readyCount === 0}
            busy={isSaving}
            onPress={priceError || tagError ? openBatchSheet : saveReadyRows}
          />
        </>
      }
    >
      <ReviewList
        rows={plan.rows}
        onEditRow={setEditedRowId}
        header={
          <ReviewHeader
            price={price}
            currency={currency}
            onEditBatchFields={openBatchSheet}
          />
        }
      />
      {editedRowId && (
        <EditRowSheet
          rowId={editedRowId}
          onClose={() => setEditedRowId(null)}
        />
      )}
      {isBatchSheetOpen && (
        <BatchFieldsSheet
          currency={currency}
          priceError={priceError}
          onClose={() => setIsBatchSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
