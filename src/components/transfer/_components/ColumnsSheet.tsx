import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  assignField,
  listFieldOptions,
  listNonEmptyColumns,
} from "@/lib/transfer";
import { space, themedStyles } from "@/theme";
import { Button, Choice, Column, Icon, Sheet, Text, Touchable } from "@/ui";
import {
  formatSampleValues,
  getColumnLabel,
  getFieldLabel,
} from "../_lib/labels";
import type { MappingEditorProps } from "../_lib/types";

interface Props extends MappingEditorProps {
  onClose(): void;
}

function FieldSheet({
  table,
  mapping,
  columnIndex,
  onChange,
  onClose,
}: Props & { columnIndex: number }) {
  const { t } = useTranslation();
  const title = getColumnLabel(t, table, columnIndex);
  const fields = listFieldOptions(mapping, table.headers[columnIndex] ?? "");
  const currentField = mapping.columns[columnIndex]?.field;
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {[null, ...fields].map((field) => (
          <Choice
            key={field ?? "omit"}
            kind="radio"
            label={field ? getFieldLabel(t, field) : t("transfer.columns.omit")}
            checked={field === currentField}
            onChange={() => {
              onClose();
              if (field === currentField) return;
              onChange(assignField(mapping, columnIndex, field));
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function ColumnsSheet({ onClose, ...editorProps }: Props) {
  const { table, mapping } = editorProps;
  const { t } = useTranslation();
  const styles = useStyles();
  const [editedIndex, setEditedIndex] = useState<number>();
  const columns = useMemo(
    () =>
      listNonEmptyColumns(table).map((columnIndex) => ({
        columnIndex,
        samples: formatSampleValues(table, columnIndex),
      })),
    [table],
  );
  return (
    <Sheet
      title={t("transfer.columns.title")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <View style={styles.list}>
        {columns.map(({ columnIndex, samples }) => {
          const field = mapping.columns[columnIndex]?.field;
          const columnLabel = getColumnLabel(t, table, columnIndex);
          const fieldLabel = field
            ? getFieldLabel(t, field)
            : t("transfer.columns.omitted");
          return (
            <Touchable
              key={columnIndex}
              aria-label={`${columnLabel}: ${fieldLabel}`}
              accessibilityHint={samples}
              onPress={() => setEditedIndex(columnIndex)}
              style={styles.row}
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
              <Icon name="chevron-forward" size={18} />
            </Touchable>
          );
        })}
      </View>
      {editedIndex !== undefined && (
        <FieldSheet
          {...editorProps}
          columnIndex={editedIndex}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { marginVertical: -space.md },
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  field: { maxWidth: "40%", textAlign: "right" },
}));
