import {
  seriesKey,
  seriesOf,
  TYPE_LAYOUTS,
  type ItemFields,
  type Series,
} from "@rafta/core/item";
import { memoizeByKey } from "@rafta/core/memoize";
import { parseJson } from "@/lib/parseJson";
import { flatMapInSlices } from "@/lib/timeSlicing";
import {
  LABEL_FIELDS,
  splitList,
  type ItemTable,
} from "../storage/itemColumns";
import { createInvertedIndex } from "./invertedIndex";

interface Labels {
  fields: Pick<ItemFields, (typeof LABEL_FIELDS)[number]>;
  series: Series | null;
  /** Empty for items in no series. */
  seriesKey: string;
}

/** Returns null if `text` is corrupt. */
function parseLabels(text: string): Labels | null {
  const values = parseJson(text);
  if (!Array.isArray(values)) return null;
  const fields = Object.fromEntries(
    LABEL_FIELDS.map((field, index) => [field, values[index]]),
  ) as ItemFields;
  if (!(fields.type in TYPE_LAYOUTS)) return null;
  const series = seriesOf(fields);
  return { fields, series, seriesKey: series ? seriesKey(series) : "" };
}

/** The live rows per tag and per distinct `labels` value. */
export function createLabelIndexes(table: ItemTable) {
  const labelChanges = { revision: 0 };
  table.addObserver({
    columnNames: ["labels"],
    addRows: () => labelChanges.revision++,
  });
  const labelIndex = createInvertedIndex(table, "labels", (labels) => [labels]);
  const tagIndex = createInvertedIndex(table, "tags", splitList);
  const parseLabelsOnce = memoizeByKey(parseLabels);
  return {
    labelChanges,
    parseLabels: parseLabelsOnce,
    getRowsByLabels: labelIndex.getRowsByKey,
    getRowsByTag: tagIndex.getRowsByKey,

    async warmUpIndexes() {
      await labelIndex.buildInSlices();
      const distinctLabels = [...labelIndex.getRowsByKey().keys()];
      await flatMapInSlices(distinctLabels, parseLabelsOnce);
      await tagIndex.buildInSlices();
    },
  };
}

export type LabelIndexes = ReturnType<typeof createLabelIndexes>;
