import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { blankItem, STATUSES, type ItemType } from "@rafta/core/item";
import type { DecimalMark } from "@rafta/core/money";
import { itemSchema, type Item } from "@rafta/core/records";
import { openArchive } from "@/lib/archive";
import { memoryStorage } from "../../../../test/standIns/memoryStorage";
import {
  planExport,
  planImport,
  proposeMapping,
  readTable,
  runImport,
  serializePart,
  type ExportOptions,
  type Mapping,
  type Table,
} from "..";

type FileContent = string | Uint8Array;

interface ImportChoices {
  type?: ItemType;
  editMapping?(mapping: Mapping, table: Table): Mapping;
  createDuplicateId?(): string;
}

/** No fixture uses it, so a test can tell it from a currency that a file specifies. */
export const DEFAULT_CURRENCY = "CHF";

export function readFixture(path: string) {
  return readFileSync(new URL(`fixtures/${path}`, import.meta.url));
}

export function parseFile(content: FileContent, name = "list.csv") {
  const bytes = Buffer.from(content);
  return readTable({ name, size: bytes.length, readBytes: async () => bytes });
}

/** Omits the stamps that an import may change. */
export function omitEditStamps({ updatedAt, edits, ...fields }: Item) {
  return fields;
}

/** A real archive on in-memory storage, with the steps of the import and export screens. */
export async function createTestDevice(items: Partial<Item>[] = []) {
  const storage = memoryStorage();
  const archive = await openArchive({
    storage,
    name: "local",
    deviceId: randomUUID(),
    language: "en",
  });
  await archive.saveRecords({
    items: items.map((item) => ({
      ...blankItem("comic", "USD"),
      id: randomUUID(),
      title: "Untitled",
      ...item,
    })),
  });
  const photoFileNames = new Set<string>();
  const context = { archive, storage, photoFileNames, language: "en" } as const;

  async function planFile(content: FileContent, choices: ImportChoices = {}) {
    const table = await parseFile(content);
    const proposal = proposeMapping(table, DEFAULT_CURRENCY);
    proposal.defaultType = choices.type ?? null;
    const mapping = choices.editMapping?.(proposal, table) ?? proposal;
    return { table, mapping, plan: await planImport(context, table, mapping) };
  }

  async function importFile(content: FileContent, choices: ImportChoices = {}) {
    const planned = await planFile(content, choices);
    return { ...planned, ...(await runImport(context, planned.plan, choices)) };
  }

  async function exportFiles(
    format: ExportOptions["format"],
    scope: ExportOptions["scope"] = "all",
    userId: string | null = null,
  ) {
    const parts = await planExport(archive, { format, scope });
    return Promise.all(
      parts.map((part) => serializePart(archive, part, userId)),
    );
  }

  async function exportText(
    format: ExportOptions["format"],
    decimalMark?: DecimalMark,
  ) {
    const [part] = await planExport(archive, { format, scope: "all" });
    return (await serializePart(archive, part!, null, decimalMark)).text;
  }

  /** Live items, oldest first. Throws if one violates the item schema. */
  function listItems() {
    return STATUSES.flatMap((status) => archive.findItems({ status }).getIds())
      .map((id) => itemSchema.parse(archive.getItem(id)))
      .sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id));
  }

  async function deleteAllItems() {
    const ids = listItems().map(({ id }) => id);
    await archive.deleteRecords("item", ids);
    return ids;
  }

  return {
    ...context,
    planFile,
    importFile,
    exportFiles,
    exportText,
    listItems,
    deleteAllItems,
  };
}

export async function importIntoEmptyArchive(
  content: FileContent,
  choices?: ImportChoices,
) {
  const device = await createTestDevice();
  const result = await device.importFile(content, choices);
  return { ...result, items: device.listItems() };
}
