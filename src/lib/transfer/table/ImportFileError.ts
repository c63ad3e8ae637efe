export type ImportFileErrorCode =
  | "readFailed"
  | "tooLarge"
  | "tooManyRows"
  | "tooManyColumns"
  | "workbook"
  | "notUtf8"
  | "noRows"
  | "malformedQuotes"
  | "malformedJson"
  | "unknownJson"
  | "newerVersion";

/** The whole file is rejected. */
export class ImportFileError extends Error {
  constructor(
    readonly code: ImportFileErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`Import file rejected with code "${code}".`);
  }
}
