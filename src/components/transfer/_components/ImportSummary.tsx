import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Progress } from "@/lib/archive";
import type { ImportResult, Table } from "@/lib/transfer";
import { space } from "@/theme";
import {
  Button,
  Card,
  EmptyState,
  Notice,
  PagedList,
  Row,
  Screen,
  SectionHeading,
  showSnack,
  Text,
  useAnnouncement,
} from "@/ui";
import { listSummaryEntries } from "../_lib/summaryEntries";
import { DiagnosticText } from "./DiagnosticText";
import { ProgressButton } from "./ProgressButton";

interface Props {
  table: Table;
  result: ImportResult;
  onClose(): void;
}

function SummaryHeader({ result, onClose }: Omit<Props, "table">) {
  const { t } = useTranslation();
  const { addedCount, skipped, missingPhotoCount } = result;
  const addedText = t("transfer.summary.added", { count: addedCount });
  const skippedText = t("transfer.summary.skipped", { count: skipped.length });
  useAnnouncement(`${addedText}, ${skippedText}`);
  return (
    <>
      <EmptyState
        icon={addedCount > 0 ? "checkmark" : "remove"}
        tint={addedCount > 0 ? "success" : "neutral"}
        title={t(
          `transfer.summary.${addedCount > 0 ? "title" : "nothingAdded"}`,
        )}
      >
        <Row wrap gap="lg" style={styles.counts}>
          <Text variant="strong" color={addedCount > 0 ? "success" : "muted"}>
            {addedText}
          </Text>
          <Text variant="strong" color="muted">
            {skippedText}
          </Text>
        </Row>
        <SummaryActions result={result} onClose={onClose} />
      </EmptyState>
      {missingPhotoCount > 0 && (
        <Notice
          tint="warning"
          message={t("transfer.summary.missingPhotos", {
            count: missingPhotoCount,
          })}
        />
      )}
    </>
  );
}

/** Not in the footer, where the second tap of a double tap on Import would hit them. */
function SummaryActions({ result, onClose }: Omit<Props, "table">) {
  const { t } = useTranslation();

  async function undoImport(onProgress: Progress) {
    await result.undo(onProgress);
    showSnack({ message: t("common.undone") });
    onClose();
  }

  return (
    <>
      <Button
        label={t("transfer.summary.viewItems")}
        onPress={() => router.dismissTo("/")}
      />
      <Button
        kind="secondary"
        label={t("transfer.summary.importAnother")}
        onPress={onClose}
      />
      {result.addedCount > 0 && (
        <ProgressButton
          kind="quiet"
          icon="arrow-undo-outline"
          label={t("common.undo")}
          runWrite={undoImport}
        />
      )}
    </>
  );
}

export function ImportSummary({ table, result, onClose }: Props) {
  const { t } = useTranslation();
  const entries = useMemo(() => listSummaryEntries(result), [result]);
  return (
    <Screen fixed title={t("transfer.import.title")}>
      <PagedList
        rows={entries}
        getItemType={(entry) => typeof entry}
        ListHeaderComponent={
          <SummaryHeader result={result} onClose={onClose} />
        }
        renderItem={({ item: entry }) =>
          typeof entry === "string" ? (
            <View style={styles.heading}>
              <SectionHeading title={t(`transfer.summary.${entry}`)} />
            </View>
          ) : (
            <Card style={styles.diagnostic}>
              <DiagnosticText table={table} diagnostic={entry} />
            </Card>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  counts: { justifyContent: "center", rowGap: 0, marginBottom: space.md },
  heading: { paddingTop: space.md, paddingBottom: space.sm },
  diagnostic: { marginBottom: space.sm, paddingVertical: space.md },
});
