import { seriesKey, type Series } from "@rafta/core/item";
import { memoizeByKey } from "@rafta/core/memoize";
import { compareKeys, sortKey, type Language } from "@rafta/core/text";
import { flatMapInSlices } from "@/lib/timeSlicing";
import { CATEGORIES } from "../storage/categories";
import type { ItemTable } from "../storage/itemColumns";
import { getRecords } from "../storage/tables";
import type { Archive, Query, SeriesGroup } from "../types";
import type { LabelIndexes } from "./labels";
import { createListing } from "./listing";
import { memoizeByRevision } from "./memoizeByRevision";

/** The live rows of one series, or of all items in no series. */
interface SeriesRows {
  key: string;
  series: Series | null;
  rows: readonly number[];
}

/** Sorts after every sort key. */
const LAST_KEY = "\uffff";

function getNameKey({ type, name }: Omit<Series, "maker">): string {
  return seriesKey({ type, name, maker: null });
}

export function createSeriesReads(
  table: ItemTable,
  { getRowsByLabels, parseLabels, labelChanges }: LabelIndexes,
  findRows: (query: Query) => Uint32Array,
  getLanguage: () => Language,
): Pick<
  Archive,
  "findSeriesGroups" | "findItemsInSeries" | "findSeriesByName"
> & { warmUpSeries(): Promise<void> } {
  const getKeyCache = memoizeByKey((language: Language) =>
    memoizeByKey((text: string) => sortKey(text, language)),
  );

  /** A series with several spellings takes that of its largest label set. */
  const getSeriesByKey = memoizeByRevision(labelChanges, () => {
    const seriesByKey = new Map<string, SeriesRows>();
    getRowsByLabels().forEach((rows, labels) => {
      const { series = null, seriesKey: key = "" } = parseLabels(labels) ?? {};
      const known = seriesByKey.get(key) ?? { key, series, rows: [] };
      if (rows.size > known.rows.length) known.series = series;
      known.rows = known.rows.concat([...rows]);
      seriesByKey.set(key, known);
    });
    return seriesByKey;
  });

  const getSeriesByName = memoizeByRevision(labelChanges, () => {
    const seriesByName = new Map<string, SeriesRows[]>();
    getSeriesByKey().forEach((seriesRows) => {
      if (!seriesRows.series) return;
      const key = getNameKey(seriesRows.series);
      seriesByName.set(key, [...(seriesByName.get(key) ?? []), seriesRows]);
    });
    return seriesByName;
  });

  const listSortedSeries = memoizeByRevision(
    labelChanges,
    (language: Language) => {
      const getKey = getKeyCache(language);
      return Array.from(getSeriesByKey().values(), (seriesRows) => {
        const { series, key } = seriesRows;
        const orderKey = series ? `${getKey(series.name)}\t${key}` : LAST_KEY;
        return { seriesRows, orderKey };
      })
        .sort((a, b) => compareKeys(a.orderKey, b.orderKey))
        .map(({ seriesRows }) => seriesRows);
    },
  );

  function compareNumbers(a: number, b: number): number {
    const getKey = getKeyCache(getLanguage());
    const { number } = table.columns;
    return compareKeys(
      number[a] ? getKey(number[a]) : LAST_KEY,
      number[b] ? getKey(number[b]) : LAST_KEY,
    );
  }

  /** `titleRanks` holds each matching row's position in title order from 1, and 0 for other rows. */
  function createGroup(
    { key, series, rows }: SeriesRows,
    titleRanks: Uint32Array,
  ): SeriesGroup {
    const { category, number } = table.columns;
    const matches = rows.filter((rowIndex) => titleRanks[rowIndex]);
    const compareRows = (a: number, b: number) =>
      (series ? compareNumbers(a, b) : 0) || titleRanks[a]! - titleRanks[b]!;
    return {
      key,
      series,
      items: createListing(table, new Uint32Array(matches), (unsortedRows) =>
        unsortedRows.sort(compareRows),
      ),
      listNumbers: (status) =>
        (series ? rows : [])
          .filter((row) => CATEGORIES[category[row]!]?.status === status)
          .map((row) => number[row]!)
          .filter(Boolean),
    };
  }

  return {
    async warmUpSeries() {
      const getKey = getKeyCache(getLanguage());
      await flatMapInSlices([...getSeriesByKey().values()], ({ series }) =>
        series ? getKey(series.name) : [],
      );
      listSortedSeries(getLanguage());
      getSeriesByName();
    },

    findSeriesGroups(query) {
      const titleRanks = new Uint32Array(table.columns.id.length);
      const matches = findRows({ ...query, sort: undefined });
      for (let position = 0; position < matches.length; position++) {
        titleRanks[matches[position]!] = position + 1;
      }
      const isMatch = (rowIndex: number) => titleRanks[rowIndex];
      const matchingSeries = listSortedSeries(getLanguage()).filter(
        ({ rows }) => rows.some(isMatch),
      );
      const getGroup = memoizeByKey((seriesRows: SeriesRows) =>
        createGroup(seriesRows, titleRanks),
      );
      return {
        length: matchingSeries.length,
        slice: (start, end) => matchingSeries.slice(start, end).map(getGroup),
      };
    },

    findItemsInSeries: (series) =>
      getRecords(table, getSeriesByKey().get(seriesKey(series))?.rows ?? []),

    findSeriesByName: (type, name) =>
      [...(getSeriesByName().get(getNameKey({ type, name })) ?? [])]
        .sort((a, b) => b.rows.length - a.rows.length)
        .flatMap(({ series }) => series ?? []),
  };
}
