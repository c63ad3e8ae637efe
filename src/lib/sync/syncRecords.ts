import {
  firstPage,
  fromLists,
  keyOf,
  toLists,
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
    if (!rejectedKeys.has(getVersionKey(stored))) yield stored;
  }
}

export function hasSendableRecords(context: SyncContext): boolean {
  return !listSendableRecords(context).next().done;
}

function markAllDirty(records: RecordStore) {
  return records.putRecords(() =>
    [
      ...records.listRecords("item"),
      ...records.listRecords("photo"),
      ...records.listRecords("reminder"),
    ]
      .filter(({ isDirty }) => !isDirty)
      .map((stored) => ({ ...stored, isDirty: true })),
  );
}

/** Throws rather than skip a record, since the cursor would never return to it. */
function parseReceivedVersions(reply: SyncReply): Version[] {
  const { versions, rejected } = fromLists(reply);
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

/** Makes one request and stores its reply. Returns whether the server has more changes. */
async function syncPage(context: SyncContext): Promise<boolean> {
  const { device, archive, syncApi, stateStore, now } = context;
  const { lastSyncAt, token } = getCheckpoint(context);
  // Without a cursor, no record is known to be on the server.
  if (lastSyncAt === null) await markAllDirty(archive.records);
  const importedIds = await importedInto(device.services.storage, archive);
  const clearImportedIds = importedIds.checkpoint();
  const page = firstPage(listSendableRecords(context));

  const request = { lastSyncAt, token, ...toLists(page) };
  const reply = await syncApi.exchangePage(request);
  await archive.records.setClockOffset(reply.serverTime - now());
  if (reply.restored) {
    await updateCheckpoint(context, { lastSyncAt: null, token: null });
    return true;
  }

  const receivedVersions = parseReceivedVersions(reply);
  const isRejected = ({ kind, record }: Version) =>
    reply.rejected.some(
      (entry) => entry.kind === kind && entry.id === record.id,
    );
  // The token is stored before the records, so that a server restore which drops
  // them is always detected. The cursor is stored after them, so that none is skipped.
  await updateCheckpoint(context, { token: reply.token });
  await applyReply(archive.records, importedIds, {
    confirmedVersions: page.filter((version) => !isRejected(version)),
    receivedVersions,
    serverTime: reply.serverTime,
  });
  await updateCheckpoint(context, { lastSyncAt: reply.lastSyncAt });
  if (!reply.more) await clearImportedIds();

  updateRejectedVersions(context, page.filter(isRejected));
  stateStore.setState(({ receivedCount }) => ({
    receivedCount: receivedCount + receivedVersions.length,
  }));
  return reply.more;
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
  let hasServerChanges = true;
  while (hasServerChanges || hasSendableRecords(context)) {
    hasServerChanges = await syncPage(context);
  }
  await updateCheckpoint(context, { completedAt: context.now() });
}
