import { useEffect, useState } from "react";
import { useDefaultCurrency } from "@/hooks/useKept";
import {
  hasTitleSource,
  hasTypeSource,
  planImport,
  proposeMapping,
  setHasHeader,
  type ImportContext,
  type ImportPlan,
  type Mapping,
  type Table,
} from "@/lib/transfer";

/** Holds the editable mapping of `initialTable`, and plans the import again after each edit. */
export function useImportPlan(context: ImportContext, initialTable: Table) {
  const defaultCurrency = useDefaultCurrency();
  const [table, setTable] = useState(initialTable);
  const [mapping, setMapping] = useState(() =>
    proposeMapping(initialTable, defaultCurrency),
  );
  const [latest, setLatest] = useState<{
    mapping: Mapping;
    plan: ImportPlan;
  }>();
  const isComplete = hasTitleSource(mapping) && hasTypeSource(mapping);

  useEffect(() => {
    if (!isComplete) return;
    let isCurrent = true;
    void planImport(context, table, mapping).then((plan) => {
      if (isCurrent) setLatest({ mapping, plan });
    });
    return () => {
      isCurrent = false;
    };
  }, [context, table, mapping, isComplete]);

  function changeHasHeader(hasHeader: boolean) {
    const nextTable = setHasHeader(table, hasHeader);
    const { defaultType } = mapping;
    setTable(nextTable);
    setMapping({ ...proposeMapping(nextTable, defaultCurrency), defaultType });
  }

  return {
    table,
    mapping,
    setMapping,
    changeHasHeader,
    /** Undefined until rows have a title and a type. While `isPlanning`, the previous plan. */
    plan: isComplete ? latest?.plan : undefined,
    isPlanning: isComplete && latest?.mapping !== mapping,
  };
}
