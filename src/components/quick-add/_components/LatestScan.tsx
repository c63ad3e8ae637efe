import { useTranslation } from "react-i18next";
import { useAnnouncement } from "@/ui";
import { useBatchPlan } from "../_hooks/useBatchPlan";
import { getRowBadge, getRowLabel } from "../_lib/describeRow";
import { TrayRowCard } from "./TrayRowCard";

/** The newest tray row, editable while the item is still in the user's hand. */
export function LatestScan({ onEdit }: { onEdit(rowId: string): void }) {
  const { t } = useTranslation();
  const plannedRow = useBatchPlan().plan.rows.at(-1);
  useAnnouncement(
    plannedRow && plannedRow.state !== "loading"
      ? `${getRowLabel(plannedRow)}. ${t(`quickAdd.badges.${getRowBadge(plannedRow)}`)}`
      : null,
  );
  if (!plannedRow) return null;
  return (
    <TrayRowCard
      key={plannedRow.row.id}
      plannedRow={plannedRow}
      onEdit={onEdit}
    />
  );
}
