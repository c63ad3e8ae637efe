import { create } from "zustand";
import type { SyncEngine, SyncState } from "@/lib/sync";

/** The running engine and its state. Null unless the open archive's owner is signed in. */
export const useActiveSync = create<
  (SyncState & { engine: SyncEngine }) | null
>(() => null);

let lastShutdown = Promise.resolve();

/** Starts `engine` and publishes its state. Returns a function that stops it. */
export function activateEngine(engine: SyncEngine): () => void {
  function publishState(state: SyncState) {
    useActiveSync.setState({ ...state, engine }, true);
  }
  publishState(engine.stateStore.getState());
  const unsubscribe = engine.stateStore.subscribe(publishState);
  engine.startAutoSync();
  return () => {
    unsubscribe();
    useActiveSync.setState(null, true);
    lastShutdown = engine.stopEngine();
  };
}

/** Resolves once no engine can write to the device. */
export async function stopActiveEngine(): Promise<void> {
  await useActiveSync.getState()?.engine.stopEngine();
  await lastShutdown;
}
