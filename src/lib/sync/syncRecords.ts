import {
  parseLists,
  keyOf,
  splitIntoPages,
  toLists,
  type Bookmark,
  type SyncReply,
  type Version,
} from "@rafta/core/sync";
import type { RecordStore } from "@/lib/archive";
import { applyReply } from "./applyReply";
import { getCheckpoint, updateCheckpoint } from "./checkpoint";
import { SyncError } from "./errors";
import { importedInto } from "./imported";
import type { SyncContext } from "./types";

function getVersionKey(version: Version): string {
  return `${keyOf(version)}@${version.record.updatedAt}`;
}

function* listSendableRecords({ archive, stateStore }: SyncContext) {
  const { rejectedVersions } = stateStore.getState();
  const rejectedKeys = new Set(rejectedVersions.map(getVersionKey));
  for (const stored of archive.records.listDirtyRecords()) {
    const isRejected =
      rejectedKeys.size > 0 && rejectedKeys.has(getVersionKey(stored));
    if (!isRejected) yield stored;
  }
}

export function hasSendableRecords(context: SyncContext): boolean {
  return !listSendableRecords(context).next().done;
}

function markAllDirty(records: RecordStore) {
  return records.putRecords(() =>
    Array.from(records.listCleanRecords(), (stored) => ({
      ...stored,
      isDirty: true,
    })),
  );
}

/** Throws rather than skip a record, since the cursor would never return to it. */
function parseReceivedVersions(reply: SyncReply): Version[] {
  const { versions, rejected } = parseLists(reply);
  if (rejected.length > 0) throw new SyncError("appOutdated", rejected);
  return versions;
}

/** Adds `versions` to `rejectedVersions`, and drops those that were superseded. */
function updateRejectedVersions(context: SyncContext, versions: Version[]) {
  const isCurrent = ({ kind, record }: Version) =>
    context.archive.records.getRecord(kind, record.id)?.record.updatedAt ===
    record.updatedAt;
  context.stateStore.setState(({ rejectedVersions }) => ({
    rejectedVersions: [...rejectedVersions, ...versions].filter(isCurrent),
  }));
}

async function sendPage(
  { device, archive, syncApi, now }: SyncContext,
  { lastSyncAt, token }: Bookmark,
  page: Version[] = [],
) {
  const importedIds = await importedInto(device.services.storage, archive);
  const clearImportedIds = importedIds.checkpoint();
  const request = { lastSyncAt, token, ...toLists(page) };
  const reply = await syncApi.exchangePage(request);
  const clockOffsetMs = reply.serverTime - now();
  return { page, reply, clockOffsetMs, importedIds, clearImportedIds };
}

type Exchange = Awaited<ReturnType<typeof sendPage>>;

async function storeExchange(context: SyncContext, exchange: Exchange) {
  const { archive, stateStore } = context;
  const { page, reply } = exchange;
  await archive.records.setClockOffset(exchange.clockOffsetMs);
  if (reply.restored) {
    await updateCheckpoint(context, { lastSyncAt: null, token: null });
    return;
  }

  const isRejected = ({ kind, record }: Version) =>
    reply.rejected.some(
      (entry) => entry.kind === kind && entry.id === record.id,
    );
  // The token is stored before the records, so that a server restore which drops
  // them is always detected. The cursor is stored after them, so that none is skipped.
  await updateCheckpoint(context, { token: reply.token });
  const receivedVersions = parseReceivedVersions(reply);
  await applyReply(archive.records, exchange.importedIds, {
    confirmedVersions: page.filter((version) => !isRejected(version)),
    receivedVersions,
    serverTime: reply.serverTime,
  });
  await updateCheckpoint(context, { lastSyncAt: reply.lastSyncAt });
  if (!reply.more) await exchange.clearImportedIds();

  updateRejectedVersions(context, page.filter(isRejected));
  stateStore.setState(({ receivedCount }) => ({
    receivedCount: receivedCount + receivedVersions.length,
  }));
}

/**
 * Sends each dirty record once and pulls every change. Each request is in flight
 * while the previous reply is stored. Returns false if a server restore ended the pass.
 */
async function runSyncPass(context: SyncContext): Promise<boolean> {
  const checkpoint = getCheckpoint(context);
  // Without a cursor, no record is known to be on the server.
  if (checkpoint.lastSyncAt === null)
    await markAllDirty(context.archive.records);
  const pages = splitIntoPages(listSendableRecords(context));

  let exchange = await sendPage(context, checkpoint, pages.next().value);
  let nextPage = pages.next().value;
  while (!exchange.reply.restored && (exchange.reply.more || nextPage)) {
    const nextExchange = sendPage(context, exchange.reply, nextPage);
    // Prevents an unhandled rejection if the request fails before it is awaited.
    nextExchange.catch(() => undefined);
    await storeExchange(context, exchange);
    nextPage = pages.next().value;
    exchange = await nextExchange;
  }
  await storeExchange(context, exchange);
  return !exchange.reply.restored;
}

/** Pushes and pulls pages until neither side has changes. Safe to interrupt at any point. */
export async function syncRecords(context: SyncContext): Promise<void> {
  const checkpoint = getCheckpoint(context);
  const unreadableEntryCount = context.archive.unreadableEntries;
  if (checkpoint.unreadableEntryCount !== unreadableEntryCount) {
    // Pulling from the start recovers the records of an unreadable entry.
    const lastSyncAt = checkpoint.lastSyncAt === null ? null : 0;
    await updateCheckpoint(context, { lastSyncAt, unreadableEntryCount });
  }
  let isPullComplete = false;
  while (!isPullComplete || hasSendableRecords(context)) {
    isPullComplete = await runSyncPass(context);
  }
  await updateCheckpoint(context, { completedAt: context.now() });
}
