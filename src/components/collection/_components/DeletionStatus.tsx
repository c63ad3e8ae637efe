import { RESTORE_DAYS, type Item } from "@rafta/core/records";
import { isConflictCopy } from "@rafta/core/sync";
import { differenceInDays } from "date-fns/differenceInDays";
import { useTranslation } from "react-i18next";
import { Pill, Row, Text } from "@/ui";

export function DeletionStatus({ item }: { item: Item }) {
  const { t } = useTranslation();
  const now = new Date();
  const elapsedDays = differenceInDays(now, item.deletedAt ?? now);
  const remainingDays = Math.max(1, RESTORE_DAYS - elapsedDays);
  return (
    <Row wrap gap="xs">
      {isConflictCopy(item) && (
        <Pill tint="warning" label={t("collection.deleted.conflictCopy")} />
      )}
      <Text variant="caption" color="muted">
        {t("collection.deleted.daysLeft", { count: remainingDays })}
      </Text>
    </Row>
  );
}
