import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { CurrencySheet } from "@/components/shelf";
import {
  hasSeriesField,
  isDefaultCurrencyUsed,
  listOmittedColumns,
} from "@/lib/transfer";
import { Button, Chip, Choice, Column, Row, Section, Text } from "@/ui";
import { getColumnLabel } from "../_lib/labels";
import type { MappingEditorProps } from "../_lib/types";
import { ColumnsSheet } from "./ColumnsSheet";

interface Props extends MappingEditorProps {
  onChangeHasHeader(hasHeader: boolean): void;
}

export function ColumnsSection({ onChangeHasHeader, ...editorProps }: Props) {
  const { table, mapping, onChange } = editorProps;
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"columns" | "currency">();
  const omittedIndexes = useMemo(
    () => listOmittedColumns(table, mapping),
    [table, mapping],
  );
  const isCurrencyShown = useMemo(
    () => isDefaultCurrencyUsed(table, mapping),
    [table, mapping],
  );
  const omittedLabels = omittedIndexes.map((columnIndex) =>
    getColumnLabel(t, table, columnIndex),
  );
  const headerRow = table.leadingRows.at(-1);
  const hasRowsAboveHeader = table.hasHeader && table.leadingRows.length > 1;
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Section title={t("transfer.columns.title")}>
      <Text variant="small" color="muted">
        {omittedLabels.length > 0
          ? t("transfer.columns.omittedList", {
              columns: omittedLabels.join(", "),
            })
          : t("transfer.columns.allUsed")}
      </Text>
      <Column gap="xs">
        <Button
          kind="secondary"
          icon="options-outline"
          label={t("transfer.columns.change")}
          onPress={() => setOpenSheet("columns")}
        />
        {hasSeriesField(mapping.columns) && (
          <Choice
            kind="switch"
            label={t("transfer.columns.titleFromSeries")}
            checked={mapping.isTitleFromSeries}
            onChange={(isTitleFromSeries) =>
              onChange({ ...mapping, isTitleFromSeries })
            }
          />
        )}
        {headerRow && (
          <Choice
            kind="switch"
            label={t("transfer.columns.hasHeader", {
              row: headerRow.rowNumber,
            })}
            detail={
              hasRowsAboveHeader
                ? t("transfer.columns.rowsAboveHeader")
                : undefined
            }
            checked={table.hasHeader}
            onChange={onChangeHasHeader}
          />
        )}
        {isCurrencyShown && (
          <Row gap="md">
            <Text grow>{t("transfer.columns.currency")}</Text>
            <Chip
              label={mapping.defaultCurrency}
              aria-label={t("transfer.columns.changeCurrency", {
                currency: mapping.defaultCurrency,
              })}
              endIcon="chevron-down"
              onPress={() => setOpenSheet("currency")}
            />
          </Row>
        )}
      </Column>
      {openSheet === "columns" && (
        <ColumnsSheet {...editorProps} onClose={closeSheet} />
      )}
      {openSheet === "currency" && (
        <CurrencySheet
          value={mapping.defaultCurrency}
          onPick={(defaultCurrency) =>
            onChange({ ...mapping, defaultCurrency })
          }
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
