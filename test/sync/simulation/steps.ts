import { randomUUID } from "node:crypto";
import type { Item } from "@rafta/core/records";
import type { TestServer } from "../../support/server";
import { backUpAccount, getServerRecords } from "../../support/syncState";
import { dropRequest, type SimulatedDevice } from "./simulatedDevice";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const CLOCK_SKEWS_MS = [0, HOUR_MS, -HOUR_MS, 365 * DAY_MS, -365 * DAY_MS];

export interface SimulationState {
  server: TestServer;
  accountId: string;
  devices: SimulatedDevice[];
  /** Each edit writes a unique note. These are the notes that no user edited or deleted since. */
  expectedNotes: Set<string | null>;
  /** Requests that timed out on a device and have yet to reach the server. */
  delayedRequests: (() => Promise<unknown>)[];
  restoreBackup: (() => Promise<void>) | null;
}

interface StepContext {
  state: SimulationState;
  device: SimulatedDevice;
  /** A random non-negative integer. */
  choice: number;
  /** Unique to the step. */
  note: string;
}

type Step = (context: StepContext) => unknown;

function chooseItem(items: Item[], choice: number): Item | undefined {
  const sortedItems = items.sort((a, b) => a.notes!.localeCompare(b.notes!));
  return sortedItems[choice % items.length];
}

/** Also restores `item` if it is deleted. */
async function replaceNote({ state, device, note }: StepContext, item?: Item) {
  if (!item) return;
  await device.client.archive.saveRecords({
    items: [{ ...item, notes: note }],
  });
  state.expectedNotes.delete(item.notes);
  state.expectedNotes.add(note);
}

const USER_STEPS = {
  async addItem({ state, device, note }) {
    await device.client.addItem({ notes: note });
    state.expectedNotes.add(note);
  },
  editItem(context) {
    const items = context.device.client.listLiveItems();
    return replaceNote(context, chooseItem(items, context.choice));
  },
  restoreItem(context) {
    const items = context.device.client.listDeletedItems();
    return replaceNote(context, chooseItem(items, context.choice));
  },
  async deleteItem({ state, device: { client }, choice }) {
    const item = chooseItem(client.listLiveItems(), choice);
    if (!item) return;
    await client.deleteItem(item.id);
    state.expectedNotes.delete(item.notes);
  },
  async purgeItem({ state, device: { client }, choice }) {
    const item = chooseItem(client.listDeletedItems(), choice);
    if (!item) return;
    await client.archive.purgeItems([item.id]);
    state.expectedNotes.delete(item.notes);
  },
  async addPhoto(context) {
    const { client } = context.device;
    const item = chooseItem(client.listLiveItems(), context.choice);
    if (!item) return;
    await client.addPhoto(item.id);
    await replaceNote(context, client.archive.getItem(item.id));
  },
  saveReminder({ device: { client }, note }) {
    const id = client.archive.listReminders()[0]?.id ?? randomUUID();
    const reminder = { id, itemId: null, note, fireAt: 0, done: false };
    return client.archive.saveRecords({ reminders: [reminder] });
  },
  deleteReminders({ device: { client } }) {
    const ids = client.archive.listReminders().map(({ id }) => id);
    return client.archive.deleteRecords("reminder", ids);
  },
  skewClock({ device, choice }) {
    device.clock.skewMs = CLOCK_SKEWS_MS[choice % CLOCK_SKEWS_MS.length]!;
  },
} satisfies Record<string, Step>;

const NETWORK_STEPS = {
  runSync: ({ device }) => device.runSync(),
  syncConcurrently: ({ state }) =>
    Promise.all(state.devices.map((device) => device.runSync())),
  holdRequest: ({ device }) => device.pauseSync("request"),
  holdReply: ({ device }) => device.pauseSync("reply"),
  resumeSync: ({ device }) => device.resumeSync(),
  crashApp: ({ device, choice }) => device.crashDuringSync(choice % 8),
  dropReply: ({ device }) =>
    device.runSync(async (request, sendRequest) => {
      await sendRequest();
      return dropRequest(request, sendRequest);
    }),
  repeatRequest: ({ device, choice }) =>
    device.runSync(async (_request, sendRequest) => {
      const responses = [await sendRequest(), await sendRequest()];
      return responses[choice % responses.length]!;
    }),
  delayRequest: ({ state, device }) =>
    device.runSync((request, sendRequest) => {
      state.delayedRequests.push(sendRequest);
      return dropRequest(request, sendRequest);
    }),
  deliverDelayedRequest: ({ state }) =>
    Promise.allSettled([state.delayedRequests.shift()?.()]),
} satisfies Record<string, Step>;

const SERVER_STEPS = {
  async backUpServer({ state }) {
    const { pool } = state.server.database;
    state.restoreBackup = await backUpAccount(pool, state.accountId);
  },
  restoreServer: ({ state }) => state.restoreBackup?.(),
  async purgeServer({ state: { server, accountId, expectedNotes } }) {
    const records = await getServerRecords(server.database.pool, accountId);
    for (const record of Object.values(records)) {
      const isExpiring = record.deletedAt !== null && "notes" in record;
      if (isExpiring) expectedNotes.delete(record.notes);
    }
    server.advanceClock(31 * DAY_MS);
    await server.runJob("purge");
  },
} satisfies Record<string, Step>;

export const STEPS = { ...USER_STEPS, ...NETWORK_STEPS, ...SERVER_STEPS };

/** The relative frequency of each step. */
export const STEP_WEIGHTS: Record<keyof typeof STEPS, number> = {
  addItem: 4,
  editItem: 28,
  restoreItem: 4,
  deleteItem: 4,
  purgeItem: 2,
  addPhoto: 3,
  saveReminder: 3,
  deleteReminders: 1,
  skewClock: 5,
  runSync: 12,
  syncConcurrently: 3,
  holdRequest: 3,
  holdReply: 4,
  resumeSync: 3,
  crashApp: 5,
  dropReply: 4,
  repeatRequest: 2,
  delayRequest: 3,
  deliverDelayedRequest: 3,
  backUpServer: 2,
  restoreServer: 2,
  purgeServer: 1,
};
