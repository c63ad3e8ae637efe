import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { ImportFileError, readTable, type Table } from "@/lib/transfer";
import { useServices } from "@/services/context";

export interface LoadedFile {
  name: string;
  table: Table;
  /** The photo files on the device when the file was loaded. */
  photoFileNames: ReadonlySet<string>;
}

type ImportFileState =
  | { status: "idle" | "loading" }
  | { status: "failed"; error: ImportFileError }
  | ({ status: "loaded" } & LoadedFile);

async function pickDocument() {
  const result = await getDocumentAsync({
    // Android providers label CSV as text/csv, text/comma-separated-values or
    // application/vnd.ms-excel, and a filter disables every file it misses.
    type: "*/*",
    // Android would copy the whole file on the main thread before its size is checked.
    copyToCacheDirectory: false,
    base64: false,
  });
  return result.assets?.[0];
}

export function useImportFile() {
  const { documents, photoFiles } = useServices();
  const [file, setFile] = useState<ImportFileState>({ status: "idle" });

  // The picker rejects a second call while it is open.
  const { runTask } = useExclusiveTask();

  function closeFile() {
    setFile({ status: "idle" });
  }

  /** Cancelling the picker keeps the loaded file and its mapping. */
  async function pickAndLoadFile() {
    try {
      const asset = await pickDocument();
      if (!asset) return;
      setFile({ status: "loading" });
      const { name, size, uri } = asset;
      const readBytes = () => documents.read(uri);
      const table = await readTable({ name, size, readBytes });
      const photoFileNames = new Set(await photoFiles.names());
      setFile({ status: "loaded", name, table, photoFileNames });
    } catch (cause) {
      const error =
        cause instanceof ImportFileError
          ? cause
          : new ImportFileError("readFailed");
      setFile({ status: "failed", error });
    }
  }

  return { file, chooseFile: () => runTask(pickAndLoadFile), closeFile };
}
