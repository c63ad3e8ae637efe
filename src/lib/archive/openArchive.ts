import type { Language } from "@rafta/core/text";
import { createTaskQueue } from "@/lib/taskQueue";
import { ItemOrders } from "./reads/ItemOrders";
import { createItemReads } from "./reads/itemReads";
import { EntryStore } from "./storage/EntryStore";
import { ROW_STATE } from "./storage/Table";
import {
  createTables,
  findRows,
  getRecordById,
  getRecords,
  getStoredRecordById,
  iterateStoredRecords,
  RECORD_KINDS,
  type Tables,
} from "./storage/tables";
import type {
  Archive,
  ArchiveOptions,
  Progress,
  StoredRecord,
  Undo,
} from "./types";
import { createClock } from "./writes/clock";
import { commitRecords } from "./writes/commit";
import {
  captureUndoSteps,
  createEditPlanner,
  type EditPlanner,
} from "./writes/edits";

/** Longer than the pause between two pages of a sync. */
const SNAPSHOT_DEBOUNCE_MS = 2000;

type Plan = (
  edits: EditPlanner,
) => readonly StoredRecord[] | Promise<StoredRecord[]>;

async function loadState(options: ArchiveOptions, language: Language) {
  const entryStore = new EntryStore(options.storage, options.name);
  const values = await entryStore.readValues();
  const tables = createTables(entryStore, values);
  const orders = new ItemOrders(tables.item, entryStore, values, language);
  const clock = createClock(options, entryStore, values);
  // Releases the stored text, now that it is parsed.
  values.clear();
  return {
    entryStore,
    tables: tables as Tables,
    orders,
    clock,
    reads: createItemReads(tables.item, orders),
  };
}

function listReminders({ item, reminder }: Tables) {
  const isLiveItem = (id: string) =>
    getRecordById(item, id)?.deletedAt === null;
  return getRecords(reminder, findRows(reminder.columns.state, ROW_STATE.live))
    .filter(({ itemId }) => itemId === null || isLiveItem(itemId))
    .sort((a, b) => a.fireAt - b.fireAt);
}

function* iterateByDirtyFlag({ photo, item, reminder }: Tables, flag: 0 | 1) {
  yield* iterateStoredRecords(item, findRows(item.columns.dirty, flag));
  yield* iterateStoredRecords(photo, findRows(photo.columns.dirty, flag));
  yield* iterateStoredRecords(reminder, findRows(reminder.columns.dirty, flag));
}

/** Rejects with an `ArchiveError` if storage fails or holds a newer format. */
export async function openArchive(options: ArchiveOptions): Promise<Archive> {
  let state = await loadState(options, options.language);
  let revision = 0;
  let snapshotTimer: ReturnType<typeof setTimeout> | undefined;
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();

  function notifyListeners() {
    for (const listener of [...listeners]) listener();
  }

  function writeOrderSnapshots() {
    if (snapshotTimer) clearTimeout(snapshotTimer);
    return enqueueTask(() => state.orders.writeDueSnapshots());
  }

  function scheduleSnapshots() {
    if (snapshotTimer) clearTimeout(snapshotTimer);
    if (!state.orders.hasDueSnapshots()) return;
    snapshotTimer = setTimeout(writeOrderSnapshots, SNAPSHOT_DEBOUNCE_MS);
  }

  function enqueueWrite(plan: Plan, progress?: Progress): Promise<Undo> {
    return enqueueTask(async () => {
      const writtenState = state;
      const { tables, clock } = state;
      const edits = createEditPlanner(tables, clock, progress);
      const records = await plan(edits);
      const undoSteps = captureUndoSteps(tables, records);
      const previousRevisions = sumOverTables((table) => table.revision);
      function onApplied() {
        // A change of dirty flags alone leaves the tables' revisions as they are.
        const revisions = sumOverTables((table) => table.revision);
        if (revisions !== previousRevisions) revision++;
        notifyListeners();
      }
      await commitRecords(tables, records, onApplied, progress);
      scheduleSnapshots();
      return async (undoProgress) => {
        // An erase replaces the state and leaves nothing to undo.
        const planUndo: Plan = (undoEdits) =>
          state === writtenState ? undoEdits.planUndo(undoSteps) : [];
        await enqueueWrite(planUndo, undoProgress);
      };
    });
  }

  function sumOverTables(getCount: (table: Tables[keyof Tables]) => number) {
    const counts = RECORD_KINDS.map((kind) => getCount(state.tables[kind]));
    return counts.reduce((sum, count) => sum + count);
  }

  scheduleSnapshots();
  return {
    name: options.name,
    get unreadableEntries() {
      return sumOverTables((table) => table.unreadableChunks.size);
    },

    records: {
      getRecord: (kind, id) => getStoredRecordById(state.tables[kind], id),
      listRecords(kind) {
        const table = state.tables[kind];
        return iterateStoredRecords(table, table.columns.id.keys());
      },
      listDirtyRecords: () => iterateByDirtyFlag(state.tables, 1),
      listCleanRecords: () => iterateByDirtyFlag(state.tables, 0),
      countDirtyRecords: () => sumOverTables((table) => table.dirtyCount),
      createEditStamps: (id, previous) =>
        state.clock.createEditStamps(id, previous),
      setClockOffset: (milliseconds) =>
        enqueueTask(() => state.clock.setOffset(milliseconds)),
      putRecords: enqueueWrite,
    },

    getRevision: () => revision,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setLanguage(language) {
      if (language === state.orders.language) return;
      state.orders.setLanguage(language);
      // Listeners are notified once the new order is cheap to read.
      void enqueueTask(async () => {
        await state.orders.prepareTitleKeys();
        revision++;
        notifyListeners();
        scheduleSnapshots();
      });
    },

    getItem: (id) => state.reads.getItem(id),
    getPhoto: (id) => getRecordById(state.tables.photo, id),
    listReminders: () => listReminders(state.tables),
    findItems: (query) => state.reads.findItems(query),
    findSeriesGroups: (query) => state.reads.findSeriesGroups(query),
    listDeletedItems: () => state.reads.listDeletedItems(),
    getSummary: () => state.reads.getSummary(),
    countItems: (status) => state.reads.countItems(status),
    findItemsInSeries: (series) => state.reads.findItemsInSeries(series),
    findSeriesByName: (type, name) => state.reads.findSeriesByName(type, name),
    findItemsByProduct: (code) => state.reads.findItemsByProduct(code),
    findItemsInProductRange: (from, to) =>
      state.reads.findItemsInProductRange(from, to),
    listUsedValues: (field, filter) =>
      state.reads.listUsedValues(field, filter),
    findItemsByTitle: (title) => state.reads.findItemsByTitle(title),
    listItemsWithPhotos: () => state.reads.listItemsWithPhotos(),

    saveRecords: (changes, progress) =>
      enqueueWrite((edits) => edits.planSave(changes), progress),
    updateItems: (ids, change, progress) =>
      enqueueWrite((edits) => edits.planUpdate(ids, change), progress),
    deleteRecords: (kind, ids, progress) =>
      enqueueWrite((edits) => edits.planDelete(kind, ids), progress),
    restoreItems: (ids, progress) =>
      enqueueWrite((edits) => edits.planRestore(ids), progress),
    async purgeItems(ids) {
      await enqueueWrite((edits) => edits.planPurge(ids));
    },
    async purgeExpiredRecords() {
      await enqueueWrite((edits) => edits.planExpiry());
    },
    warmUpIndexes: () => state.reads.warmUpIndexes(),
    writeOrderSnapshots,
    eraseAllRecords: () =>
      enqueueTask(async () => {
        try {
          await state.entryStore.removeAllValues();
        } finally {
          state = await loadState(options, state.orders.language);
          revision++;
          notifyListeners();
        }
      }),
  };
}
