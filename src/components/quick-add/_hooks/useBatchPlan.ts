import { useCallback, useMemo } from "react";
import { usePriceParser } from "@/components/item";
import { useArchive, useArchiveRead } from "@/hooks/useArchive";
import { useKept } from "@/hooks/useKept";
import type { Archive } from "@/lib/archive";
import { planBatch } from "../_lib/planBatch";
import { resolveRows } from "../_lib/resolveRows";
import { batchInputSlot, traySlot } from "../_lib/tray";
import { useNewItemSettings } from "./useNewItemSettings";

/** The plan for the current tray. It has no price while `priceError` is set. */
export function useBatchPlan() {
  const archive = useArchive();
  const settings = useNewItemSettings();
  const parsePrice = usePriceParser();
  const [trayRows] = useKept(traySlot);
  const [input] = useKept(batchInputSlot);

  const resolvedRows = useArchiveRead(
    useCallback(
      (source: Archive) => resolveRows(trayRows, source, settings),
      [trayRows, settings],
    ),
  );

  const { condition, tags } = input;
  const selectedCurrency = input.currency ?? settings.currency;
  const parsedPrice = parsePrice(input.priceText, selectedCurrency);
  const price = parsedPrice.ok ? parsedPrice.amount : null;
  const currency = parsedPrice.ok ? parsedPrice.currency : selectedCurrency;
  const plan = useMemo(
    () =>
      planBatch(resolvedRows, archive, { condition, price, currency, tags }),
    [resolvedRows, archive, condition, price, currency, tags],
  );
  return {
    plan,
    price,
    currency,
    priceError: parsedPrice.ok ? undefined : parsedPrice.error,
  };
}
