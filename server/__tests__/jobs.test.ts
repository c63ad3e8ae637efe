import { once } from "node:events";
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";
import { createTestDatabase } from "../../test/support/database";
import { createJobs } from "../jobs";

const WAIT_OPTIONS = { timeout: 20_000 };

let database;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

function createScheduler(name, run) {
  const scheduler = createJobs(database.pool, { error: vi.fn() });
  scheduler.add({ name, everyMs: 1, run });
  onTestFinished(scheduler.stop);
  return scheduler;
}

function waitForCalls(mock, callCount) {
  return vi.waitUntil(() => mock.mock.calls.length >= callCount, WAIT_OPTIONS);
}

it("skips a job that another scheduler is running", async () => {
  const runUntilShutdown = vi.fn((signal) => once(signal, "abort"));
  createScheduler("exclusive", runUntilShutdown).start();
  await waitForCalls(runUntilShutdown, 1);

  const runDuplicate = vi.fn();
  await createScheduler("exclusive", runDuplicate).run("exclusive");
  expect(runDuplicate).not.toHaveBeenCalled();
});

it("runs a job again after it throws", async () => {
  const runJob = vi.fn().mockRejectedValue(new Error("Job error"));
  createScheduler("failing", runJob).start();
  await expect(waitForCalls(runJob, 2)).resolves.toBe(true);
});

it("aborts a running job on stop and waits for it to finish", async () => {
  const runJob = vi.fn(async (signal) => {
    await once(signal, "abort");
    await database.pool.query("select 1");
  });
  const scheduler = createScheduler("abortable", runJob);
  scheduler.start();
  await waitForCalls(runJob, 1);
  await scheduler.stop();
  expect(runJob).toHaveResolvedTimes(1);
});

it("releases the lock before a run resolves", async () => {
  const runJob = vi.fn();
  const scheduler = createScheduler("consecutive", runJob);
  for (let index = 0; index < 20; index++) await scheduler.run("consecutive");
  expect(runJob).toHaveBeenCalledTimes(20);
});
