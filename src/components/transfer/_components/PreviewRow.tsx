import { useTranslation } from "react-i18next";
import {
  ConditionPill,
  ItemPrice,
  ItemSummary,
  WishlistPill,
} from "@/components/shelf";
import type { ParsedRow, Table } from "@/lib/transfer";
import { space, themedStyles } from "@/theme";
import { Column, IconDisc, Pill, Row, Text } from "@/ui";
import { abbreviateText } from "../_lib/labels";
import { DiagnosticText } from "./DiagnosticText";

export function PreviewRow({
  table,
  row: { item, title, skip, warnings },
}: {
  table: Table;
  row: ParsedRow;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!item) {
    return (
      <Row role="listitem" gap="md" style={styles.row}>
        <IconDisc icon="alert" tint="danger" />
        <Column grow gap="none">
          {title !== "" && (
            <Text variant="strong" numberOfLines={2}>
              {abbreviateText(title)}
            </Text>
          )}
          {skip && <DiagnosticText table={table} diagnostic={skip} />}
        </Column>
      </Row>
    );
  }
  return (
    <Column role="listitem" gap="sm" style={styles.row}>
      <ItemSummary item={item}>
        <Row wrap style={styles.facts}>
          <ItemPrice item={item} />
          {item.condition && <ConditionPill condition={item.condition} />}
          {item.status === "wishlist" && <WishlistPill />}
          {skip && <Pill label={t("transfer.diagnostics.importedBefore")} />}
        </Row>
      </ItemSummary>
      {warnings.map((warning, index) => (
        <DiagnosticText key={index} table={table} diagnostic={warning} />
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  facts: { rowGap: space.xs },
}));
