import { useCallback, useSyncExternalStore } from "react";
import type { Slot } from "@/lib/kept";
import { defaultCurrencySlot } from "@/lib/settings";
import { useDevice } from "./useDevice";
import { showSaveFailure } from "./write";

/** Like `useState`, for a value that outlives the app. A failed write is shown. */
export function useKept<T>(slot: Slot<T>): [T, (value: T) => void] {
  const { kept } = useDevice();
  const value = useSyncExternalStore(kept.subscribe, () => kept.get(slot));
  const set = useCallback(
    (next: T) => void kept.set(slot, next).catch(showSaveFailure),
    [kept, slot],
  );
  return [value, set];
}

export function useDefaultCurrency(): string {
  return useKept(defaultCurrencySlot)[0];
}
