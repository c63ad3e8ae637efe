import { useIsFocused } from "expo-router";
import {
  createContext,
  use,
  useCallback,
  useMemo,
  useSyncExternalStore,
} from "react";
import type { Archive } from "@/lib/archive";

export const ArchiveContext = createContext<Archive | null>(null);

export function useArchive(): Archive {
  const archive = use(ArchiveContext);
  if (!archive) throw new Error("The archive is not open yet.");
  return archive;
}

/**
 * Reads again whenever the archive or `read` changes, so keep `read` stable.
 * A screen that is not in front catches up when it returns.
 */
export function useArchiveRead<T>(
  read: (archive: Archive, revision: number) => T,
): T {
  const archive = useArchive();
  const inFront = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => archive.subscribe(() => inFront && listener()),
    [archive, inFront],
  );
  const revision = useSyncExternalStore(subscribe, () => archive.getRevision());
  return useMemo(() => read(archive, revision), [archive, read, revision]);
}
