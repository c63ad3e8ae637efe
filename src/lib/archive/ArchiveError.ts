export class ArchiveError extends Error {
  override readonly name = "ArchiveError";

  constructor(
    readonly reason: "storageFailed" | "newerVersion" | "invalid",
    message: string = reason,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}
