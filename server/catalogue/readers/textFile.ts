import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { pipeline, type Readable } from "node:stream";
import { createGunzip } from "node:zlib";

/** Receives the fraction of the file that has been read, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Yields the UTF-8 text of `path` in chunks, decompressed when it ends in `.gz`. */
export async function* readTextChunks(
  path: string,
  onProgress?: ProgressListener,
): AsyncGenerator<string> {
  const { size } = await stat(path);
  const file = createReadStream(path);
  // An error in either stream is thrown by the iteration below.
  const bytes: Readable = /\.gz$/i.test(path)
    ? pipeline(file, createGunzip(), () => {})
    : file;
  const decoder = new TextDecoder("utf-8", { fatal: true });
  try {
    for await (const chunk of bytes) {
      onProgress?.(file.bytesRead / size);
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === "ERR_ENCODING_INVALID_ENCODED_DATA") {
      throw new Error(
        'The file is not UTF-8. In a spreadsheet, save it as "CSV UTF-8".',
      );
    }
    if (code?.startsWith("Z_")) {
      throw new Error(`The gzip file is truncated or corrupt (${message}).`);
    }
    throw error;
  }
}
