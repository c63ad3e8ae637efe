import { numberOf } from "@rafta/core/item";
import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { v5 as createUuidV5 } from "uuid";
import { useArchive } from "@/hooks/useArchive";
import { KEEP_LOCK, useExclusiveTask } from "@/hooks/useExclusiveTask";
import { useDefaultCurrency, useKept } from "@/hooks/useKept";
import { runWrite } from "@/hooks/write";
import { lastItemTypeSlot } from "@/lib/lastItemType";
import { runDraftsSlot } from "../_lib/drafts";
import { listSeriesMakers } from "../_lib/listSeriesMakers";
import { routeParamsSchema } from "../_lib/routeParams";
import {
  getRunSeries,
  NUMBERED_TYPES,
  planRun,
  RUN_INPUTS,
  type RunInputName,
  type RunValues,
} from "../_lib/run";
import { useDraft } from "./useDraft";
import { useLocale } from "./useLocale";

export type RunForm = ReturnType<typeof useRunForm>;

export function useRunForm() {
  const params = routeParamsSchema.parse(useLocalSearchParams());
  const archive = useArchive();
  const locale = useLocale();
  const currency = useDefaultCurrency();
  const [, setLastItemType] = useKept(lastItemTypeSlot);
  const draftHandle = useDraft(runDraftsSlot, "/item/run");
  const { isRunning: isSubmitting, runTask } = useExclusiveTask();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [idNamespace] = useState(randomUUID);
  const inputsRef = useRef<Partial<Record<RunInputName, TextInput | null>>>({});

  function createInitialValues(): RunValues {
    const type =
      NUMBERED_TYPES.find((numbered) => numbered === params.type) ?? "comic";
    const seriesName = params.series ?? "";
    return {
      type,
      status: params.status,
      seriesName,
      numbers: params.number ?? "",
      maker:
        params.maker || (listSeriesMakers(archive, type, seriesName)[0] ?? ""),
      condition: null,
      price: "",
      priceMode: "each",
      currency,
      tags: [],
      selection: {},
    };
  }
  const [values, setValues] = useState(
    () => draftHandle.restored ?? createInitialValues(),
  );

  // Not subscribed to the archive: the preview must not deselect the run while it is being saved.
  const { type, seriesName, maker } = values;
  const seriesItems = useMemo(
    () => archive.findItemsInSeries(getRunSeries({ type, seriesName, maker })),
    [archive, type, seriesName, maker],
  );
  const plan = useMemo(
    () => planRun(values, seriesItems, locale),
    [values, seriesItems, locale],
  );

  const focusInput = (name: RunInputName) => inputsRef.current[name]?.focus();

  function getInputProps(name: RunInputName) {
    return {
      ref(input: TextInput | null) {
        inputsRef.current[name] = input;
      },
      error: hasSubmitted ? plan.errors[name] : undefined,
    };
  }

  async function saveRun() {
    // Ids are stable, so a retry after a partly failed write adds nothing twice.
    const items = plan.items.map((fields) => ({
      ...fields,
      id: createUuidV5(numberOf(fields) ?? "", idNamespace),
    }));
    const isSaved = await runWrite(
      (progress) => archive.saveRecords({ items }, progress),
      locale.t("item.run.added", { count: items.length }),
    );
    if (!isSaved) return;
    setLastItemType(type);
    await draftHandle.close();
    router.dismissTo(values.status === "owned" ? "/" : "/wishlist");
    return KEEP_LOCK;
  }

  function submitRun() {
    setHasSubmitted(true);
    const invalidInput = RUN_INPUTS.find((name) => plan.errors[name]);
    if (invalidInput) focusInput(invalidInput);
    else void runTask(saveRun);
  }

  return {
    values,
    plan,
    draftHandle,
    isSubmitting,
    focusInput,
    getInputProps,
    submitRun,
    updateValues: (changes: Partial<RunValues>) =>
      setValues((current) => ({ ...current, ...changes })),
  };
}
