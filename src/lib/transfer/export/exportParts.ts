import { STATUSES } from "@rafta/core/item";
import type { DecimalMark } from "@rafta/core/money";
import type { Item } from "@rafta/core/records";
import { lightFormat } from "date-fns/lightFormat";
import type { Archive } from "@/lib/archive";
import { flatMapInSlices } from "@/lib/timeSlicing";
import { FILE_LIMITS, type FileFormat } from "../fileFormat";
import { formatPhotoReference } from "../photoReferences";
import { createCsvSerializer, JSON_SERIALIZER } from "./serializers";

export const EXPORT_SCOPES = ["all", ...STATUSES] as const;
type ExportScope = (typeof EXPORT_SCOPES)[number];

export interface ExportOptions {
  format: FileFormat;
  scope: ExportScope;
}

/** One file of an export. `items` is a snapshot, so later edits cannot move an item between parts. */
export interface ExportPart {
  fileName: string;
  format: FileFormat;
  items: Item[];
}

/** The most UTF-8 bytes per UTF-16 code unit. It also covers what either format adds in escapes. */
const MAX_BYTES_PER_CHARACTER = 3;

function estimateMaxBytes(item: Item): number {
  return JSON.stringify(item).length * MAX_BYTES_PER_CHARACTER;
}

function listItemIds(archive: Archive, scope: ExportScope): string[] {
  const sort = { by: "added", descending: false } as const;
  const statuses = scope === "all" ? STATUSES : [scope];
  return statuses.flatMap((status) =>
    archive.findItems({ status, sort }).getIds(),
  );
}

/** Splits the items in `scope` into parts that are each within `FILE_LIMITS`. */
export async function planExport(
  archive: Archive,
  { format, scope }: ExportOptions,
): Promise<ExportPart[]> {
  const sizedItems = await flatMapInSlices(
    listItemIds(archive, scope),
    (id) => {
      const item = archive.getItem(id);
      // A sync can delete an item between two time slices.
      if (item?.deletedAt !== null) return [];
      return { item, maxBytes: estimateMaxBytes(item) };
    },
  );

  const groups: { items: Item[]; maxBytes: number }[] = [];
  for (const { item, maxBytes } of sizedItems) {
    const group = groups.at(-1);
    if (
      group &&
      group.items.length < FILE_LIMITS.rows &&
      group.maxBytes + maxBytes <= FILE_LIMITS.bytes
    ) {
      group.items.push(item);
      group.maxBytes += maxBytes;
    } else {
      groups.push({ items: [item], maxBytes });
    }
  }

  const scopeName = scope === "owned" ? "collection" : scope;
  const baseName = `rafta-${scopeName}-${lightFormat(Date.now(), "yyyy-MM-dd")}`;
  return groups.map(({ items }, index) => {
    const suffix = groups.length > 1 ? `-${index + 1}-of-${groups.length}` : "";
    return { fileName: `${baseName}${suffix}.${format}`, format, items };
  });
}

/** Returns the file for `part`, in the form that `documents.share` takes. */
export async function serializePart(
  archive: Archive,
  part: ExportPart,
  userId: string | null,
  csvDecimalMark: DecimalMark = ".",
) {
  const { mimeType, formatEntry, formatFile } =
    part.format === "csv"
      ? createCsvSerializer(csvDecimalMark)
      : JSON_SERIALIZER;
  const lines = await flatMapInSlices(part.items, (item) =>
    formatEntry({
      ...item,
      userId,
      createdAt: new Date(item.createdAt).toISOString(),
      updatedAt: new Date(item.updatedAt).toISOString(),
      images: item.photoIds.map((id) => formatPhotoReference(archive, id)),
    }),
  );
  return { name: part.fileName, mimeType, text: formatFile(lines) };
}
