import { useEffect } from "react";
import { create } from "zustand";

/** Snackbars and dialogs show in the topmost sheet, since iOS presents a modal only from inside the last one. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useTopSheet(): string | undefined {
  return useOpenSheets(({ ids }) => ids.at(-1));
}

export function useOpenSheet(id: string) {
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOpenSheets.setState(({ ids }) => ({
        ids: ids.filter((other) => other !== id),
      }));
  }, [id]);
}
