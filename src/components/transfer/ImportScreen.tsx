import { useState } from "react";
import type { ImportResult, Table } from "@/lib/transfer";
import { ImportIntro } from "./_components/ImportIntro";
import { ImportPreview } from "./_components/ImportPreview";
import { ImportSummary } from "./_components/ImportSummary";
import { useImportFile } from "./_hooks/useImportFile";

export function ImportScreen() {
  const { file, chooseFile, closeFile } = useImportFile();
  const [summary, setSummary] = useState<{
    table: Table;
    result: ImportResult;
  }>();

  if (summary) {
    return <ImportSummary {...summary} onClose={() => setSummary(undefined)} />;
  }
  if (file.status === "loaded") {
    return (
      <ImportPreview
        file={file}
        onChangeFile={chooseFile}
        onImported={(table, result) => {
          setSummary({ table, result });
          closeFile();
        }}
      />
    );
  }
  return (
    <ImportIntro
      isLoading={file.status === "loading"}
      error={file.status === "failed" ? file.error : undefined}
      onChooseFile={chooseFile}
    />
  );
}
