import { useTranslation } from "react-i18next";
import { ConditionPill, ItemPrice } from "@/components/shelf";
import { space, themedStyles } from "@/theme";
import { Chip, Chips, Column, Row, Text } from "@/ui";
import { useTrayActions } from "../_hooks/useTrayActions";
import type { PlannedRow } from "../_lib/planBatch";

/** The same-code question for a row that repeats an item or an earlier row. */
export function DuplicateChoice({ plannedRow }: { plannedRow: PlannedRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setDuplicateAction } = useTrayActions();
  const { row, duplicate } = plannedRow;
  if (!duplicate) return null;
  const { item, isInTray, isCopy, isCopyAllowed } = duplicate;
  return (
    <Column gap="none" style={styles.section}>
      {!isInTray && (
        <Row wrap style={styles.existingItem}>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {t("quickAdd.duplicate.existing", { title: item.title })}
          </Text>
          <ItemPrice item={item} />
          {item.condition && <ConditionPill condition={item.condition} />}
        </Row>
      )}
      <Chips role="radiogroup" label={t("quickAdd.duplicate.label")}>
        <Chip
          label={t("item.sameCode.addCopy")}
          selected={isCopy}
          icon={isCopy ? "checkmark" : undefined}
          disabled={!isCopyAllowed}
          onPress={() => setDuplicateAction(row, "addCopy")}
        />
        <Chip
          label={t("item.sameCode.saveSeparately")}
          selected={!isCopy}
          icon={isCopy ? undefined : "checkmark"}
          onPress={() => setDuplicateAction(row, "saveSeparately")}
        />
      </Chips>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: {
    paddingTop: space.xs,
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  existingItem: { rowGap: 0, paddingVertical: space.xs },
}));
