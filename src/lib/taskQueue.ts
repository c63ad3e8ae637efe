/** Returns a function that runs tasks one at a time, in order. A failed task does not block later ones. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
