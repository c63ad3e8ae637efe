import type { ItemFields } from "@rafta/core/item";
import {
  itemSchema,
  photoSchema,
  reminderSchema,
  RESTORE_DAYS,
  type Item,
  type RecordKind,
  type Stamps,
} from "@rafta/core/records";
import { fingerprint, isTombstone, tombstoneOf } from "@rafta/core/sync";
import { flatMapInSlices } from "@/lib/timeSlicing";
import { ArchiveError } from "../ArchiveError";
import { decodeRecord } from "../storage/recordCodec";
import { ROW_STATE, type Table } from "../storage/Table";
import {
  findRows,
  getRecords,
  getStoredRecordById,
  type Tables,
} from "../storage/tables";
import type { Changes, Progress, StoredRecord } from "../types";
import type { Clock } from "./clock";

const SCHEMAS = {
  item: itemSchema,
  photo: photoSchema,
  reminder: reminderSchema,
};

const RESTORE_PERIOD_MS = RESTORE_DAYS * 24 * 60 * 60 * 1000;

function markDirty(kind: RecordKind, record: Stamps): StoredRecord {
  return { kind, record, isDirty: true } as StoredRecord;
}

function validateRecord(kind: RecordKind, record: Stamps): StoredRecord {
  const { data, error } = SCHEMAS[kind].safeParse(record);
  if (!error) return markDirty(kind, data);
  const [issue] = error.issues;
  throw new ArchiveError(
    "invalid",
    `Invalid ${kind} ${record.id}: ${issue?.path.join(".")}: ${issue?.message}`,
    error,
  );
}

function hasChanges(item: Item, changes: Partial<ItemFields>): boolean {
  return (Object.keys(changes) as (keyof ItemFields)[]).some(
    (field) => JSON.stringify(changes[field]) !== JSON.stringify(item[field]),
  );
}

/** Whether two versions have equal fields and are both live or both deleted. */
function hasSameContent(a: Stamps, b: Stamps): boolean {
  if ((a.deletedAt === null) !== (b.deletedAt === null)) return false;
  const { updatedAt, deletedAt, edits } = b;
  return fingerprint({ ...a, updatedAt, deletedAt, edits }) === fingerprint(b);
}

interface UndoStep {
  kind: RecordKind;
  written: Stamps;
  /** The encoded version that `written` replaced, if there was one. */
  previousText: string | undefined;
}

/** Call before `records` are committed. Photos are never undone, because a deleted item still lists them. */
export function captureUndoSteps(
  tables: Tables,
  records: readonly StoredRecord[],
): UndoStep[] {
  return records
    .filter(({ kind }) => kind !== "photo")
    .map(({ kind, record }) => ({
      kind,
      written: record,
      previousText: tables[kind].getEncodedRecord(record.id),
    }));
}

export type EditPlanner = ReturnType<typeof createEditPlanner>;

/** Builds the records that each kind of write stores. Nothing here changes the tables. */
export function createEditPlanner(
  tables: Tables,
  clock: Clock,
  progress?: Progress,
) {
  /** While a long plan is built, progress is reported with nothing stored yet. */
  function mapInputs<Input, Output>(
    inputs: readonly Input[],
    transform: (input: Input) => Output | Output[],
  ) {
    return flatMapInSlices(inputs, transform, () =>
      progress?.(0, inputs.length),
    );
  }

  function getVersion(kind: RecordKind, id: string) {
    return getStoredRecordById(tables[kind] as Table<RecordKind>, id)?.record;
  }

  function getItem(id: string): Item | undefined {
    const record = getStoredRecordById(tables.item, id)?.record;
    return record && !isTombstone(record) ? record : undefined;
  }

  function stampEdit(content: { id: string }, previous?: Stamps): Stamps {
    return { ...content, ...clock.createEditStamps(content.id, previous) };
  }

  /** Purges the deleted items among `ids`, and their reminders. */
  async function planPurge(ids: readonly string[]) {
    const items = await mapInputs(ids, (id) => {
      const item = getItem(id);
      if (!item || item.deletedAt === null) return [];
      return markDirty("item", tombstoneOf(item));
    });
    const purgedIds = new Set(items.map(({ record }) => record.id));
    const reminderRows = tables.reminder.columns.id.keys();
    const reminders = getRecords(tables.reminder, reminderRows)
      .filter(({ itemId }) => itemId !== null && purgedIds.has(itemId))
      .map((reminder) => markDirty("reminder", tombstoneOf(reminder)));
    return items.concat(reminders);
  }

  function listExpiredRecords(kind: "item" | "reminder") {
    const table = tables[kind];
    const cutoff = clock.getTime() - RESTORE_PERIOD_MS;
    const deletedRows = [...findRows(table.columns.state, ROW_STATE.deleted)];
    return mapInputs<number, Stamps>(deletedRows, (rowIndex) => {
      const record = table.peekRecord(rowIndex);
      return record && (record.deletedAt ?? cutoff) < cutoff ? record : [];
    });
  }

  return {
    planPurge,

    planSave({ items = [], photos = [], reminders = [] }: Changes) {
      const inputs = [
        ...items.map((content) => ({ kind: "item" as const, content })),
        ...photos.map((content) => ({ kind: "photo" as const, content })),
        ...reminders.map((content) => ({ kind: "reminder" as const, content })),
      ];
      return mapInputs(inputs, ({ kind, content }) =>
        validateRecord(kind, stampEdit(content, getVersion(kind, content.id))),
      );
    },

    planUpdate: (
      ids: readonly string[],
      getChanges: (item: Item) => Partial<ItemFields>,
    ) =>
      mapInputs(ids, (id) => {
        const item = getItem(id);
        if (item?.deletedAt !== null) return [];
        const changes = getChanges(item);
        if (!hasChanges(item, changes)) return [];
        const content = { ...item, ...changes, id };
        return validateRecord("item", stampEdit(content, item));
      }),

    planDelete(kind: RecordKind, ids: readonly string[]) {
      const deletedAt = clock.getTime();
      return mapInputs(ids, (id) => {
        const record = getVersion(kind, id);
        if (record?.deletedAt !== null) return [];
        return markDirty(kind, { ...stampEdit(record, record), deletedAt });
      });
    },

    planRestore: (ids: readonly string[]) =>
      mapInputs(ids, (id) => {
        const item = getItem(id);
        if (!item || item.deletedAt === null) return [];
        return markDirty("item", stampEdit(item, item));
      }),

    async planExpiry() {
      const items = await listExpiredRecords("item");
      const reminders = await listExpiredRecords("reminder");
      return [
        ...(await planPurge(items.map(({ id }) => id))),
        ...reminders.map((each) => markDirty("reminder", tombstoneOf(each))),
      ];
    },

    /** Reverts the records that have not changed since. */
    planUndo: (steps: readonly UndoStep[]) =>
      mapInputs(steps, ({ kind, written, previousText }) => {
        const current = getVersion(kind, written.id);
        if (!current || isTombstone(current)) return [];
        if (!hasSameContent(current, written)) return [];
        const previous =
          previousText && decodeRecord(kind, written.id, previousText);
        const reverted =
          previous && !isTombstone(previous)
            ? previous
            : { ...current, deletedAt: clock.getTime() };
        const { deletedAt } = reverted;
        return markDirty(kind, {
          ...stampEdit(reverted, current),
          deletedAt,
        });
      }),
  };
}
