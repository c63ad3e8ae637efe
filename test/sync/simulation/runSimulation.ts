import assert from "node:assert/strict";
import { keyOf } from "@rafta/core/sync";
import fc from "fast-check";
import { startTestServer, type TestServer } from "../../support/server";
import { getArchiveRecords, getServerRecords } from "../../support/syncState";
import { createSimulatedDevice } from "./simulatedDevice";
import { STEP_WEIGHTS, STEPS, type SimulationState } from "./steps";

const DEVICE_IDS = ["a", "b", "c"];
const INITIAL_NOTES = ["initial 1", "initial 2"];
const STEP_COUNT = 80;
/** A restore, a re-upload and its download each take one round to propagate. */
const FINAL_ROUND_COUNT = 3;

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name as keyof typeof STEPS),
    })),
  ),
  deviceIndex: fc.nat(DEVICE_IDS.length - 1),
  choice: fc.nat(),
  // Zero produces edits with equal timestamps.
  elapsedMs: fc.constantFrom(0, 1, 1000),
});

/** The server's clock advances only by simulation steps. */
export function startSimulationServer() {
  return startTestServer({ now: () => Date.UTC(2027, 0, 1) });
}

async function synchronizeDevices({ devices }: SimulationState) {
  for (const device of devices) await device.resumeSync();
  for (let round = 0; round < FINAL_ROUND_COUNT; round += 1) {
    for (const { client } of devices) {
      client.network.interceptor = null;
      await client.syncAll();
    }
  }
}

async function assertConverged(
  { server, accountId, devices, expectedNotes }: SimulationState,
  latestEditTimes: Map<string, number>,
) {
  const serverRecords = await getServerRecords(server.database.pool, accountId);
  for (const [key, updatedAt] of latestEditTimes) {
    const finalTime = serverRecords[key]?.updatedAt ?? -1;
    assert.ok(finalTime >= updatedAt, `The latest edit of ${key} did not win.`);
  }
  for (const { client } of devices) {
    assert.deepEqual(getArchiveRecords(client.archive), serverRecords);
    assert.equal(client.archive.records.countDirtyRecords(), 0);

    const items = [...client.listLiveItems(), ...client.listDeletedItems()];
    const notes = new Set(items.map((item) => item.notes));
    const lostNotes = [...expectedNotes].filter((note) => !notes.has(note));
    assert.deepEqual(lostNotes, []);

    await client.engine.downloadAllPhotos();
    for (const photoId of items.flatMap(({ photoIds }) => photoIds)) {
      const hasPhoto = await client.device.photos.has(photoId);
      assert.ok(hasPhoto, `Photo ${photoId} is missing.`);
    }
  }
}

/** Runs three devices through random steps. Throws unless they converge with no lost edit. */
export async function runSimulation(server: TestServer, seed: number) {
  const user = await server.signUp();
  const devices = await Promise.all(
    DEVICE_IDS.map((id) => createSimulatedDevice(server, user, id)),
  );
  const state: SimulationState = {
    server,
    accountId: user.account.id,
    devices,
    expectedNotes: new Set(INITIAL_NOTES),
    delayedRequests: [],
    restoreBackup: null,
  };
  const latestEditTimes = new Map<string, number>();
  const steps = fc.sample(stepArbitrary, {
    seed,
    numRuns: STEP_COUNT,
    unbiased: true,
  });
  try {
    for (const notes of INITIAL_NOTES)
      await devices[0]!.client.addItem({ notes });
    for (const device of devices) await device.runSync();
    for (const [index, step] of steps.entries()) {
      const device = devices[step.deviceIndex]!;
      const note = `step ${index}`;
      server.advanceClock(step.elapsedMs);
      await STEPS[step.name]({ state, device, choice: step.choice, note });
      for (const stored of device.client.archive.records.listDirtyRecords()) {
        const previousTime = latestEditTimes.get(keyOf(stored)) ?? 0;
        const latestTime = Math.max(previousTime, stored.record.updatedAt);
        latestEditTimes.set(keyOf(stored), latestTime);
      }
    }
    await synchronizeDevices(state);
    await assertConverged(state, latestEditTimes);
  } finally {
    for (const device of devices) {
      await device.resumeSync();
      await device.client.engine.stopEngine();
    }
  }
}
