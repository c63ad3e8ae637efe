import { useTranslation } from "react-i18next";
import type { ImportPlan, Table } from "@/lib/transfer";
import { Choice, Column, Pill, Row, Section, Text } from "@/ui";
import { PreviewRow } from "./PreviewRow";

const PREVIEW_ROW_COUNT = 20;

interface Props {
  table: Table;
  plan: ImportPlan;
  isReimportEnabled: boolean;
  onChangeReimport(isEnabled: boolean): void;
}

export function PreviewSection({
  table,
  plan,
  isReimportEnabled,
  onChangeReimport,
}: Props) {
  const { t } = useTranslation();
  const { rows, validCount, invalidCount, importedBeforeCount } = plan;
  const warningCount = rows.reduce((sum, row) => sum + row.warnings.length, 0);
  const hiddenRowCount = rows.length - PREVIEW_ROW_COUNT;
  return (
    <Section title={t("transfer.preview.title")}>
      <Row wrap>
        <Pill
          tint="success"
          label={t("transfer.preview.valid", { count: validCount })}
        />
        <Pill
          tint={invalidCount > 0 ? "danger" : "neutral"}
          label={t("transfer.preview.invalid", { count: invalidCount })}
        />
        {warningCount > 0 && (
          <Pill
            tint="warning"
            label={t("transfer.preview.warnings", { count: warningCount })}
          />
        )}
        {importedBeforeCount > 0 && (
          <Pill
            tint="info"
            label={t("transfer.preview.importedBefore", {
              count: importedBeforeCount,
            })}
          />
        )}
      </Row>
      {importedBeforeCount > 0 && (
        <Choice
          kind="switch"
          label={t("transfer.preview.importAgain")}
          detail={t("transfer.preview.importAgainDetail")}
          checked={isReimportEnabled}
          onChange={onChangeReimport}
        />
      )}
      <Column role="list">
        {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
          <PreviewRow key={row.rowNumber} table={table} row={row} />
        ))}
      </Column>
      {hiddenRowCount > 0 && (
        <Text center variant="small" color="muted">
          {t("transfer.preview.moreRows", { count: hiddenRowCount })}
        </Text>
      )}
    </Section>
  );
}
