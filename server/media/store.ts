import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { Refusal } from "../refusals";

/** Photo files by account and key, both UUIDs. */
export interface MediaStore {
  read(accountId: string, key: string): Promise<Buffer | null>;
  size(accountId: string, key: string): Promise<number | null>;
  /** Stores the whole file or nothing. */
  write(accountId: string, key: string, bytes: Buffer): Promise<void>;
  remove(accountId: string, key: string): Promise<void>;
  removeAll(accountId: string): Promise<void>;
}

function hasCode(error: unknown, ...codes: unknown[]): boolean {
  return (
    error instanceof Error && "code" in error && codes.includes(error.code)
  );
}

function nullIfMissing(error: unknown): null {
  if (hasCode(error, "ENOENT")) return null;
  throw error;
}

export function directoryStore(root: string): MediaStore {
  const pathOf = (accountId: string, key: string) =>
    join(root, accountId, `${key}.jpg`);

  return {
    read: (...name) => readFile(pathOf(...name)).catch(nullIfMissing),
    size: (...name) =>
      stat(pathOf(...name)).then(({ size }) => size, nullIfMissing),
    async write(accountId, key, bytes) {
      const draft = join(root, accountId, `${randomUUID()}.part`);
      try {
        await mkdir(join(root, accountId), { recursive: true, mode: 0o700 });
        await writeFile(draft, bytes, { flush: true });
        await rename(draft, pathOf(accountId, key));
      } catch (error) {
        await rm(draft, { force: true });
        if (!hasCode(error, "ENOSPC", "EDQUOT")) throw error;
        throw new Refusal("diskFull", "The server has no room for photos.");
      }
    },
    remove: (...name) => rm(pathOf(...name), { force: true }),
    removeAll: (accountId) =>
      rm(join(root, accountId), { recursive: true, force: true }),
  };
}
