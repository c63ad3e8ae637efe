import type { SyncErrorCode } from "@/lib/sync";

export function getErrorMessageKey(errorCode: SyncErrorCode) {
  switch (errorCode) {
    case "unreachable":
    case "storageFailed":
    case "appOutdated":
    case "quotaFull":
    case "diskFull":
      return `sync.errors.${errorCode}` as const;
    default:
      return "sync.errors.failed";
  }
}
