import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  assignField,
  listFieldOptions,
  listNonEmptyColumns,
} from "@/lib/transfer";
import { space, themedStyles } from "@/theme";
import {
  Button,
  Chip,
  Chips,
  Column,
  Icon,
  Sheet,
  Text,
  Touchable,
} from "@/ui";
import {
  formatSampleValues,
  getColumnLabel,
  getFieldLabel,
} from "../_lib/labels";
import type { MappingEditorProps } from "../_lib/types";

interface ColumnRowProps extends MappingEditorProps {
  columnIndex: number;
  isExpanded: boolean;
  onToggle(): void;
}

function ColumnRow({
  table,
  mapping,
  columnIndex,
  isExpanded,
  onToggle,
  onChange,
}: ColumnRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const samples = useMemo(
    () => formatSampleValues(table, columnIndex),
    [table, columnIndex],
  );
  const field = mapping.columns[columnIndex]?.field;
  const columnLabel = getColumnLabel(t, table, columnIndex);
  const fieldLabel = field
    ? getFieldLabel(t, field)
    : t("transfer.columns.omitted");
  const options = [
    null,
    ...listFieldOptions(mapping, table.headers[columnIndex] ?? ""),
  ];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${columnLabel}: ${fieldLabel}`}
        aria-expanded={isExpanded}
        accessibilityHint={samples}
        onPress={onToggle}
        style={styles.summary}
      >
        <Column grow gap="none">
          <Text variant="label" numberOfLines={2}>
            {columnLabel}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {samples}
          </Text>
        </Column>
        <Text
          variant={field ? "label" : "small"}
          color={field ? "accent" : "muted"}
          style={styles.field}
        >
          {fieldLabel}
        </Text>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
      </Touchable>
      {isExpanded && (
        <View style={styles.options}>
          <Chips role="radiogroup" label={columnLabel}>
            {options.map((option) => (
              <Chip
                key={option ?? "omit"}
                label={
                  option ? getFieldLabel(t, option) : t("transfer.columns.omit")
                }
                selected={option === field}
                onPress={() => {
                  onToggle();
                  if (option === field) return;
                  onChange(assignField(mapping, columnIndex, option));
                }}
              />
            ))}
          </Chips>
        </View>
      )}
    </View>
  );
}

export function ColumnsSheet({
  onClose,
  ...editorProps
}: MappingEditorProps & { onClose(): void }) {
  const { table } = editorProps;
  const { t } = useTranslation();
  const styles = useStyles();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const columnIndexes = useMemo(() => listNonEmptyColumns(table), [table]);
  return (
    <Sheet
      title={t("transfer.columns.title")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <View style={styles.list}>
        {columnIndexes.map((columnIndex) => {
          const isExpanded = columnIndex === expandedIndex;
          return (
            <ColumnRow
              key={columnIndex}
              {...editorProps}
              columnIndex={columnIndex}
              isExpanded={isExpanded}
              onToggle={() => setExpandedIndex(isExpanded ? null : columnIndex)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { marginVertical: -space.lg },
  row: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  summary: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.sm,
  },
  field: { maxWidth: "40%", textAlign: "right" },
  options: { paddingBottom: space.sm },
}));
