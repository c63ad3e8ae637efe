import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Diagnostic, Table } from "@/lib/transfer";
import { Text } from "@/ui";
import { abbreviateText, getColumnLabel } from "../_lib/labels";

function getReasonColor(reason: Diagnostic["reason"]) {
  if (reason === "missingTitle" || reason === "invalidType") return "danger";
  return reason === "importedBefore" ? "muted" : "warning";
}

/** "Row 7 · Price · “abc”", above the reason. */
export function DiagnosticText({
  table,
  diagnostic: { reason, rowNumber, columnIndex, value },
}: {
  table: Table;
  diagnostic: Diagnostic;
}) {
  const { t } = useTranslation();
  const location = [
    t("transfer.diagnostics.row", { row: rowNumber }),
    columnIndex !== null && getColumnLabel(t, table, columnIndex),
    value && `“${abbreviateText(value)}”`,
  ];
  return (
    <View accessible>
      <Text variant="small" numberOfLines={3}>
        {location.filter(Boolean).join(" · ")}
      </Text>
      <Text variant="label" color={getReasonColor(reason)}>
        {t(`transfer.diagnostics.${reason}`)}
      </Text>
    </View>
  );
}
