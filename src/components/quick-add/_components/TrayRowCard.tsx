import { formatCode, readCode } from "@rafta/core/codes";
import { makerOf } from "@rafta/core/item";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ItemCover } from "@/components/shelf";
import { space, type TintName } from "@/theme";
import {
  Card,
  Column,
  IconButton,
  Pill,
  Row,
  Text,
  Touchable,
  type IconName,
} from "@/ui";
import { useTrayActions } from "../_hooks/useTrayActions";
import { getRowBadge, getRowLabel, type RowBadge } from "../_lib/describeRow";
import type { PlannedRow } from "../_lib/planBatch";
import { IssueInput } from "./IssueInput";

const BADGE_STYLES: Record<RowBadge, { tint: TintName; icon: IconName }> = {
  matched: { tint: "success", icon: "checkmark-circle" },
  suggested: { tint: "info", icon: "bulb" },
  edited: { tint: "success", icon: "pencil" },
  loading: { tint: "neutral", icon: "search" },
  needsIssue: { tint: "warning", icon: "alert-circle" },
  needsTitle: { tint: "warning", icon: "alert-circle" },
  owned: { tint: "brand", icon: "library" },
  wishlist: { tint: "brand", icon: "heart" },
  repeated: { tint: "brand", icon: "repeat" },
};

interface Props {
  plannedRow: PlannedRow;
  onEdit(rowId: string): void;
  children?: ReactNode;
}

export function TrayRowCard({ plannedRow, onEdit, children }: Props) {
  const { t } = useTranslation();
  const { removeWithUndo } = useTrayActions();
  const { row, fields, hasIssueInput } = plannedRow;
  const label = getRowLabel(plannedRow);
  const badge = getRowBadge(plannedRow);
  const code = formatCode(row.code);
  const details = [
    row.status === "wishlist" && t("common.tabs.wishlist"),
    makerOf(fields) ?? t(`common.types.${fields.type}`),
    label !== code && code,
  ];
  return (
    <Card testID="tray-row" style={styles.card}>
      <Row gap="none">
        <Touchable
          accessibilityHint={t("quickAdd.tray.editHint")}
          onPress={() => onEdit(row.id)}
          style={styles.summary}
        >
          <ItemCover item={fields} style={styles.cover} />
          <Column grow gap="none">
            <Text variant="strong" numberOfLines={2}>
              {label}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {details.filter(Boolean).join(" · ")}
            </Text>
            <Row wrap gap="xs" style={styles.badges}>
              <Pill
                label={t(`quickAdd.badges.${badge}`)}
                {...BADGE_STYLES[badge]}
              />
              {readCode(row.code).kind === "invalid" && (
                <Pill
                  tint="warning"
                  icon="warning"
                  label={t("quickAdd.badges.invalidCode")}
                />
              )}
            </Row>
          </Column>
        </Touchable>
        <IconButton
          icon="close"
          color="muted"
          label={t("quickAdd.tray.remove", { title: label })}
          onPress={() => removeWithUndo([row.id])}
        />
      </Row>
      {hasIssueInput && <IssueInput plannedRow={plannedRow} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.sm },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  cover: { width: 48 },
  badges: { marginTop: space.xs },
});
