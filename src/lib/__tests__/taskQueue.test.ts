import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { createTaskQueue } from "../taskQueue";

test("a task starts only after the previous one has finished", async () => {
  const enqueueTask = createTaskQueue();
  const events = [];
  void enqueueTask(async () => {
    await setImmediate();
    events.push("first");
  });
  await enqueueTask(async () => events.push("second"));
  expect(events).toEqual(["first", "second"]);
});

test("a failed task rejects only its own promise", async () => {
  const enqueueTask = createTaskQueue();
  const failedTask = enqueueTask(() => Promise.reject(new Error("Task error")));
  const nextTask = enqueueTask(async () => "result");
  await expect(failedTask).rejects.toThrow("Task error");
  expect(await nextTask).toBe("result");
});
