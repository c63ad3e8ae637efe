import { useMemo } from "react";
import { useArchive } from "@/hooks/useArchive";
import { useLanguage } from "@/i18n";
import type { ImportContext } from "@/lib/transfer";
import { useServices } from "@/services/context";

export function useImportContext(
  photoFileNames: ReadonlySet<string>,
): ImportContext {
  const archive = useArchive();
  const { storage } = useServices();
  const language = useLanguage();
  return useMemo(
    () => ({ archive, storage, photoFileNames, language }),
    [archive, storage, photoFileNames, language],
  );
}
