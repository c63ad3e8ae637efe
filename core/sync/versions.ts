import type { Item, RecordKind, Records, Stamps, Tombstone } from "../records";
import { compareKeys } from "../text";

/** One state of one record. */
export type Version<K extends RecordKind = RecordKind> = {
  [P in K]: { kind: P; record: Records[P] | Tombstone };
}[K];

export function isTombstone(record: Stamps): record is Tombstone {
  return "purged" in record;
}

/** A purge is not an edit: it keeps the stamps, so that a later edit still beats the delete. */
export function tombstoneOf(record: Stamps): Tombstone {
  const { id, createdAt, updatedAt, edits } = record;
  const deletedAt = record.deletedAt ?? updatedAt;
  return { id, createdAt, updatedAt, deletedAt, edits, purged: true };
}

export function keyOf({ kind, record }: Version): string {
  return `${kind}/${record.id}`;
}

/** The item in a version, live or recently deleted. */
export function itemIn(version: Version | undefined): Item | null {
  return version?.kind === "item" && !isTombstone(version.record)
    ? version.record
    : null;
}

/** Equal exactly for equal records, whatever order their keys are in. */
export function fingerprint(record: Stamps): string {
  const keys = [...Object.keys(record), ...Object.keys(record.edits)];
  return JSON.stringify(record, keys.sort());
}

function tieRank(record: Stamps): number {
  if (isTombstone(record)) return 3;
  if (record.deletedAt !== null) return 2;
  // An imported row has no history, and gives way to the edit it was exported from.
  return Object.keys(record.edits).length > 0 ? 1 : 0;
}

/** The order of a record's versions, the same on every device. Zero only for equal ones. */
export function compareVersions(a: Stamps, b: Stamps): number {
  if (a === b) return 0;
  const order = a.updatedAt - b.updatedAt || tieRank(a) - tieRank(b);
  if (order !== 0) return order;
  return compareKeys(fingerprint(a), fingerprint(b));
}
