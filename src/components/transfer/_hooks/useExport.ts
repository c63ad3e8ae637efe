import { useLocales } from "expo-localization";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/hooks/useAccount";
import { useArchive } from "@/hooks/useArchive";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import {
  planExport,
  serializePart,
  type ExportOptions,
  type ExportPart,
} from "@/lib/transfer";
import { useServices } from "@/services/context";
import { showSnack } from "@/ui";

const DEFAULT_OPTIONS: ExportOptions = { format: "csv", scope: "all" };

/**
 * Each part is shared by its own tap and can be shared again, because neither
 * platform reports whether the share sheet was completed or cancelled.
 */
export function useExport() {
  const { t } = useTranslation();
  const archive = useArchive();
  const { documents } = useServices();
  const userId = useAccount().account?.id ?? null;
  const decimalMark = useLocales()[0].decimalSeparator === "," ? "," : ".";
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  /** Empty unless a multi-part export has started. */
  const [parts, setParts] = useState<ExportPart[]>([]);
  const [sharedIndexes, setSharedIndexes] = useState<number[]>([]);
  const { isRunning, runTask } = useExclusiveTask();

  function changeOptions(changes: Partial<ExportOptions>) {
    setOptions({ ...options, ...changes });
    setParts([]);
    setSharedIndexes([]);
  }

  async function exportPart(partIndex: number) {
    const allParts =
      parts.length > 0 ? parts : await planExport(archive, options);
    const part = allParts[partIndex];
    if (!part) return;
    const file = await serializePart(archive, part, userId, decimalMark);
    await documents.share(file);
    if (allParts.length === 1) return;
    setParts(allParts);
    setSharedIndexes([...sharedIndexes, partIndex]);
  }

  function sharePart(partIndex: number) {
    runTask(() => exportPart(partIndex)).catch(() =>
      showSnack({ failure: true, message: t("transfer.export.failed") }),
    );
  }

  return {
    options,
    changeOptions,
    parts,
    sharedIndexes,
    isBusy: isRunning,
    sharePart,
  };
}
