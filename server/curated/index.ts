import { readFile, stat } from "node:fs/promises";
import { z, type ZodType } from "zod";

async function readList<Entry>(path: string, schema: ZodType<Entry[]>) {
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(
      await readFile(path),
    );
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    const reason =
      cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`Cannot use ${path}: ${reason}`, { cause });
  }
}

/**
 * A JSON list that the curator edits while the server runs. A bad file stops
 * the server from starting; a bad edit is reported and the last good list stays.
 */
export async function openCuratedList<Entry>(
  path: string | undefined,
  schema: ZodType<Entry[]>,
  onBadEdit: (error: unknown) => void,
): Promise<() => Promise<Entry[]>> {
  if (!path) return async () => [];
  const versionNow = () =>
    stat(path).then(
      ({ mtimeMs, size }) => `${mtimeMs} ${size}`,
      () => "missing",
    );
  let version = await versionNow();
  let list = Promise.resolve(await readList(path, schema));

  return async () => {
    const current = await versionNow();
    if (current !== version) {
      const lastGood = list;
      version = current;
      list = readList(path, schema).catch((error: unknown) => {
        onBadEdit(error);
        return lastGood;
      });
    }
    return list;
  };
}
