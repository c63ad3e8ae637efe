import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Progress } from "@/lib/archive";
import { runImport, type ImportResult, type Table } from "@/lib/transfer";
import { Screen, Spinner, Text } from "@/ui";
import { useImportContext } from "../_hooks/useImportContext";
import type { LoadedFile } from "../_hooks/useImportFile";
import { useImportPlan } from "../_hooks/useImportPlan";
import { getBlockingMessage } from "../_lib/blockingMessage";
import { ColumnsSection } from "./ColumnsSection";
import { FileCard } from "./FileCard";
import { MappingQuestions } from "./MappingQuestions";
import { PreviewSection } from "./PreviewSection";
import { ProgressButton } from "./ProgressButton";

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

  const ambiguities = plan?.ambiguities ?? [];
  const blockingMessage = getBlockingMessage(t, table, mapping, ambiguities);
  const { validCount = 0, importedBeforeCount = 0 } = plan ?? {};
  const itemCount = validCount - (isReimportEnabled ? 0 : importedBeforeCount);

  async function confirmImport(onProgress: Progress) {
    if (!plan) return;
    const createDuplicateId = isReimportEnabled ? randomUUID : undefined;
    const options = { createDuplicateId, onProgress };
    onImported(table, await runImport(context, plan, options));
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
          <ProgressButton
            label={
              isPlanning || blockingMessage
                ? t("transfer.import.title")
                : t("transfer.import.confirm", { count: itemCount })
            }
            busy={isPlanning}
            disabled={blockingMessage !== undefined}
            runWrite={confirmImport}
          />
        </>
      }
    >
      <FileCard
        fileName={file.name}
        rowCount={table.rows.length}
        onChangeFile={onChangeFile}
      />
      <MappingQuestions {...editorProps} ambiguities={ambiguities} />
      <ColumnsSection {...editorProps} onChangeHasHeader={changeHasHeader} />
      {isPlanning && !plan && <Spinner fill />}
      {plan && !blockingMessage && (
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
