import { useRef, useState } from "react";

/** A task that closes its screen returns this, so that taps during the transition are ignored too. */
export const KEEP_LOCK = "keepLock";

/** `runTask` ignores calls made while an earlier task is running. */
export function useExclusiveTask() {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  function setLocked(isLocked: boolean) {
    isLockedRef.current = isLocked;
    setIsRunning(isLocked);
  }

  async function runTask(task: () => Promise<typeof KEEP_LOCK | void>) {
    if (isLockedRef.current) return;
    setLocked(true);
    try {
      setLocked((await task()) === KEEP_LOCK);
    } catch (error) {
      setLocked(false);
      throw error;
    }
  }

  return { isRunning, runTask };
}
