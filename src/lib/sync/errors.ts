import { getErrorCode, type ApiErrorCode } from "@/lib/api/client";
import { ArchiveError } from "@/lib/archive";
import { PhotoError } from "@/lib/photos/photoStore";

type LocalErrorCode = "storageFailed" | "appOutdated";
export type SyncErrorCode = ApiErrorCode | LocalErrorCode;

export class SyncError extends Error {
  constructor(
    readonly code: LocalErrorCode,
    cause: unknown,
  ) {
    super(`Sync failed with code ${code}.`, { cause });
  }
}

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof SyncError) return error.code;
  if (error instanceof ArchiveError || error instanceof PhotoError) {
    return "storageFailed";
  }
  return getErrorCode(error);
}
