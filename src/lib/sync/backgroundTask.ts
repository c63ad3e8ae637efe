const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;

export function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export function waitForDelay(delayMs: number, signal: AbortSignal) {
  return new Promise<void>((resolve) => {
    function finishWaiting() {
      clearTimeout(timer);
      signal.removeEventListener("abort", finishWaiting);
      resolve();
    }
    const timer = setTimeout(finishWaiting, signal.aborted ? 0 : delayMs);
    signal.addEventListener("abort", finishWaiting);
  });
}

/** Runs `work` on request, one run at a time, and retries a failed run with backoff. */
export function createBackgroundTask(
  signal: AbortSignal,
  work: () => Promise<void>,
) {
  let lastRun = Promise.resolve(true);
  let isRunQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener("abort", () => clearTimeout(retryTimer));

  async function runWork(): Promise<boolean> {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (signal.aborted) return false;
    try {
      await work();
      failureCount = 0;
      return true;
    } catch {
      failureCount += 1;
      if (!signal.aborted) {
        retryTimer = setTimeout(requestRun, getBackoffMs(failureCount));
      }
      return false;
    }
  }

  /** Resolves to whether a run that started after this call succeeded. Never rejects. */
  function requestRun(): Promise<boolean> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runWork);
    }
    return lastRun;
  }

  return { requestRun, waitUntilIdle: () => lastRun };
}
