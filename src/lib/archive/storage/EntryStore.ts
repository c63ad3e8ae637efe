import { z } from "zod";
import { parseJson } from "@/lib/parseJson";
import type { KeyValueStore } from "@/services/types";
import { ArchiveError } from "../ArchiveError";

const FORMAT_VERSION = 1;

/** Under 1 MB at three UTF-8 bytes per code unit. Android cannot read an entry over 2 MB. */
const MAX_ENTRY_LENGTH = 320_000;

const PART_KEY = /^(.+)\/part\/(\d+)$/;

/** The lines of each stored value by name. An unreadable value has none. */
export type StoredValues = ReadonlyMap<string, string[]>;

const versionSchema = z.object({ version: z.int() });
const headerSchema = z.object({ length: z.int(), parts: z.array(z.int()) });

function throwStorageError(cause: unknown): never {
  throw new ArchiveError("storageFailed", `Storage failed: ${cause}`, cause);
}

/** Splits between code points, because storage encodes each entry as UTF-8. */
function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_ENTRY_LENGTH;
    if (/[\udc00-\udfff]/.test(text.charAt(end))) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** One bad entry fails a whole read, so the fallback reads key by key and gives empty text for each failure. */
async function readEntries(storage: KeyValueStore, keys: readonly string[]) {
  const readEntry = (key: string) =>
    storage.read([key]).then(
      ([text]) => text,
      () => null,
    );
  const texts = await storage
    .read(keys)
    .catch(() => Promise.all(keys.map(readEntry)));
  return new Map(keys.map((key, index) => [key, texts[index] ?? ""]));
}

/**
 * One archive's named values, each a list of lines: versioned, of any size,
 * and written atomically. A long value overflows into part entries with unused
 * numbers. The main entry lists them and is written last, which commits it.
 */
export class EntryStore {
  private readonly prefix: string;
  /** Per value name, every part number in storage, including those of interrupted writes. */
  private readonly storedParts = new Map<string, number[]>();

  constructor(
    private readonly storage: KeyValueStore,
    archiveName: string,
  ) {
    this.prefix = `archive/${encodeURIComponent(archiveName)}/`;
  }

  async readValues(): Promise<Map<string, string[]>> {
    const entries = await readEntries(this.storage, await this.listKeys());
    const values = new Map<string, string[]>();
    for (const key of entries.keys()) {
      const name = key.slice(this.prefix.length);
      const [, ownerName, partNumber] = PART_KEY.exec(name) ?? [];
      if (ownerName) this.getStoredParts(ownerName).push(Number(partNumber));
      else values.set(name, this.parseValue(name, entries));
    }
    return values;
  }

  async writeValue(name: string, lines: readonly string[]): Promise<void> {
    const body = lines.join("\n");
    const [firstText, ...partTexts] = splitText(body);
    const storedParts = this.getStoredParts(name);
    const parts: number[] = [];
    for (const text of partTexts) {
      const partNumber = Math.max(0, ...storedParts) + 1;
      await this.writeEntry(this.getPartKey(name, partNumber), text);
      storedParts.push(partNumber);
      parts.push(partNumber);
    }
    const header = JSON.stringify({
      version: FORMAT_VERSION,
      length: body.length,
      parts,
    });
    await this.writeEntry(this.prefix + name, `${header}\n${firstText}`);
    await this.removeUnusedParts(name, parts);
  }

  async removeValue(name: string): Promise<void> {
    await this.removeEntries([this.prefix + name]);
    await this.removeUnusedParts(name, []);
  }

  async removeAllValues(): Promise<void> {
    const keys = await this.listKeys();
    // A main entry sorts before its parts, so an interruption leaves no value incomplete.
    await this.removeEntries(keys.sort());
  }

  private async listKeys(): Promise<string[]> {
    const keys = await this.storage.keys().catch(throwStorageError);
    return keys.filter((key) => key.startsWith(this.prefix));
  }

  private async writeEntry(key: string, text: string): Promise<void> {
    await this.storage.write(key, text).catch(throwStorageError);
  }

  private async removeEntries(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.storage.remove(keys).catch(throwStorageError);
  }

  private getPartKey(name: string, partNumber: number): string {
    return `${this.prefix}${name}/part/${partNumber}`;
  }

  private getStoredParts(name: string): number[] {
    const parts = this.storedParts.get(name) ?? [];
    this.storedParts.set(name, parts);
    return parts;
  }

  private parseValue(name: string, entries: Map<string, string>): string[] {
    const text = entries.get(this.prefix + name) ?? "";
    const [headerText = ""] = text.split("\n", 1);
    const header = parseJson(headerText);
    const version = versionSchema.safeParse(header).data?.version ?? 0;
    if (version > FORMAT_VERSION) {
      throw new ArchiveError(
        "newerVersion",
        `Entry "${name}" has format version ${version}; the newest supported is ${FORMAT_VERSION}.`,
      );
    }
    const { length, parts = [] } = headerSchema.safeParse(header).data ?? {};
    const partKeys = parts.map((number) => this.getPartKey(name, number));
    const fullText = text + partKeys.map((key) => entries.get(key)).join("");
    const bodyLength = fullText.length - `${headerText}\n`.length;
    return bodyLength === length ? fullText.split("\n").slice(1) : [];
  }

  /** The value is already committed, so a failure here only defers the removal to its next write. */
  private async removeUnusedParts(name: string, usedParts: number[]) {
    const keys = this.getStoredParts(name)
      .filter((partNumber) => !usedParts.includes(partNumber))
      .map((partNumber) => this.getPartKey(name, partNumber));
    const [removal] = await Promise.allSettled([this.removeEntries(keys)]);
    if (removal.status === "fulfilled") this.storedParts.set(name, usedParts);
  }
}
