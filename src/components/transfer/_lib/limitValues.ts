import { FILE_LIMITS } from "@/lib/transfer";

/** `FILE_LIMITS` as interpolation values for messages. */
export const LIMIT_VALUES = {
  rows: FILE_LIMITS.rows,
  columns: FILE_LIMITS.columns,
  megabytes: FILE_LIMITS.bytes / 1_000_000,
};
