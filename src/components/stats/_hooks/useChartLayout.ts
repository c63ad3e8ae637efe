import { useMemo } from "react";
import { useArchive } from "@/hooks/useArchive";
import { useDefaultCurrency, useKept } from "@/hooks/useKept";
import { computeChartLayout, type ChartLayout } from "../_lib/chartLayout";
import { getSnapshotSlots, upsertSnapshot } from "../_lib/snapshots";

/** Null until the open archive has a snapshot in the default currency. */
export function useChartLayout(): ChartLayout | null {
  const slots = getSnapshotSlots(useArchive().name);
  const currency = useDefaultCurrency();
  const [history] = useKept(slots.history);
  const [latest] = useKept(slots.latest);
  return useMemo(
    () =>
      latest && computeChartLayout(upsertSnapshot(history, latest), currency),
    [history, latest, currency],
  );
}
