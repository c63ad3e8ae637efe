import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Row } from "@/ui";
import { useSelectionActions } from "../../_hooks/useSelectionActions";
import { BulkEditSheet } from "./BulkEditSheet";

export function SelectionFooter() {
  const { t } = useTranslation();
  const { selectedCount, deleteSelectedItems } = useSelectionActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row wrap>
      <Button
        grow
        kind="secondary"
        icon="trash-outline"
        label={t("common.delete")}
        disabled={selectedCount === 0}
        onPress={() => void deleteSelectedItems()}
      />
      <Button
        grow
        icon="create-outline"
        label={t("collection.bulk.open")}
        disabled={selectedCount === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <BulkEditSheet onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}
