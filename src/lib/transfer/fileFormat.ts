export const FILE_FORMATS = ["csv", "json"] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export const FILE_LIMITS = {
  rows: 5000,
  columns: 500,
  bytes: 25_000_000,
} as const;

export const JSON_VERSION = 1;

/** Separates the elements of `tags` and `images` within one cell. */
export const LIST_SEPARATOR = ";";
