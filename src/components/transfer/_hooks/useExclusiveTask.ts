import { useRef, useState } from "react";

/** `runTask` ignores calls made while an earlier task is running. */
export function useExclusiveTask(onError: (error: unknown) => void) {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<void>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await task().catch(onError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { isRunning, runTask };
}
