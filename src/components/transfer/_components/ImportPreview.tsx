import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showSaveFailure } from "@/hooks/write";
import { runImport, type ImportResult, type Table } from "@/lib/transfer";
import { Button, ProgressBar, Screen, Spinner, Text } from "@/ui";
import { useImportContext } from "../_hooks/useImportContext";
import type { LoadedFile } from "../_hooks/useImportFile";
import { useImportPlan } from "../_hooks/useImportPlan";
import { useProgressTask } from "../_hooks/useProgressTask";
import { getBlockingMessage } from "../_lib/blockingMessage";
import { ColumnsSection } from "./ColumnsSection";
import { FileCard } from "./FileCard";
import { MappingQuestions } from "./MappingQuestions";
import { PreviewSection } from "./PreviewSection";

interface Props {
  file: LoadedFile;
  onChangeFile(): void;
  onImported(table: Table, result: ImportResult): void;
}

export function ImportPreview({ file, onChangeFile, onImported }: Props) {
  const { t } = useTranslation();
  const context = useImportContext(file.photoFileNames);
  const { table, mapping, setMapping, changeHasHeader, plan, isPlanning } =
    useImportPlan(context, file.table);
  const [isReimportEnabled, setIsReimportEnabled] = useState(false);
  const { progress, runTask } = useProgressTask(showSaveFailure);

  const ambiguities = plan?.ambiguities ?? [];
  const blockingMessage = getBlockingMessage(t, table, mapping, ambiguities);
  const { validCount = 0, importedBeforeCount = 0 } = plan ?? {};
  const itemCount = validCount - (isReimportEnabled ? 0 : importedBeforeCount);

  function confirmImport() {
    if (!plan) return;
    void runTask(async (onProgress) => {
      const createDuplicateId = isReimportEnabled ? randomUUID : undefined;
      const options = { createDuplicateId, onProgress };
      onImported(table, await runImport(context, plan, options));
    });
  }

  const editorProps = { table, mapping, onChange: setMapping };
  return (
    <Screen
      title={t("transfer.import.title")}
      footer={
        <>
          {blockingMessage && (
            <Text center variant="small" color="muted">
              {blockingMessage}
            </Text>
          )}
          {progress && (
            <ProgressBar label={t("transfer.import.running")} {...progress} />
          )}
          <Button
            label={
              isPlanning || blockingMessage
                ? t("transfer.import.title")
                : t("transfer.import.confirm", { count: itemCount })
            }
            busy={isPlanning || progress !== null}
            disabled={blockingMessage !== undefined}
            onPress={confirmImport}
          />
        </>
      }
    >
      <FileCard
        fileName={file.name}
        rowCount={table.rows.length}
        disabled={progress !== null}
        onChangeFile={onChangeFile}
      />
      <MappingQuestions {...editorProps} ambiguities={ambiguities} />
      <ColumnsSection {...editorProps} onChangeHasHeader={changeHasHeader} />
      {isPlanning && !plan && <Spinner fill />}
      {plan && (
        <PreviewSection
          table={table}
          plan={plan}
          isReimportEnabled={isReimportEnabled}
          onChangeReimport={setIsReimportEnabled}
        />
      )}
    </Screen>
  );
}
