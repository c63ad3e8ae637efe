import { useRef, useState } from "react";
import type { Progress } from "@/lib/archive";

interface ProgressState {
  done: number;
  total: number;
}

/** Runs one task at a time. `progress` is null while none is running. */
export function useProgressTask(onError: (error: unknown) => void) {
  const [progress, setProgress] = useState<ProgressState | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runTask(task: (onProgress: Progress) => Promise<void>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setProgress({ done: 0, total: 1 });
    await task((done, total) => setProgress({ done, total })).catch(onError);
    isRunningRef.current = false;
    setProgress(null);
  }

  return { progress, runTask };
}
