import { numberOf, seriesKey, type Series } from "@rafta/core/item";
import {
  caseless,
  compareKeys,
  sortKey,
  type Language,
} from "@rafta/core/text";
import type { ItemTable } from "../storage/itemColumns";
import { getRecords } from "../storage/tables";
import type { Archive, Query, SeriesGroup } from "../types";
import type { LabelIndexes } from "./labels";
import { createListing } from "./listing";
import { memoizeByKey, memoizeByRevision } from "./memoize";

/** The live rows of one series, or of all items in no series. */
interface SeriesRows {
  key: string;
  series: Series | null;
  rows: readonly number[];
}

/** Sorts after every sort key. */
const LAST_KEY = "\uffff";

export function createSeriesReads(
  table: ItemTable,
  { getRowsByLabels, parseLabels }: LabelIndexes,
  findRows: (query: Query) => readonly number[],
  getLanguage: () => Language,
): Pick<
  Archive,
  "findSeriesGroups" | "findItemsInSeries" | "findSeriesByName"
> {
  const getKeyCache = memoizeByKey((language: Language) =>
    memoizeByKey((text: string) => sortKey(text, language)),
  );

  /** A series with several spellings takes that of its largest label set. */
  const getSeriesByKey = memoizeByRevision(table, () => {
    const seriesByKey = new Map<string, SeriesRows>();
    getRowsByLabels().forEach((rows, labels) => {
      const { series = null, seriesKey: key = "" } = parseLabels(labels) ?? {};
      const known = seriesByKey.get(key) ?? { key, series, rows: [] };
      if (rows.length > known.rows.length) known.series = series;
      known.rows = known.rows.concat(rows);
      seriesByKey.set(key, known);
    });
    return seriesByKey;
  });

  const listSeriesByName = memoizeByRevision(table, (language: Language) => {
    const getKey = getKeyCache(language);
    return Array.from(getSeriesByKey().values(), (seriesRows) => {
      const { series, key } = seriesRows;
      const nameKey = series ? `${getKey(series.name)}\t${key}` : LAST_KEY;
      return { seriesRows, nameKey };
    })
      .sort((a, b) => compareKeys(a.nameKey, b.nameKey))
      .map(({ seriesRows }) => seriesRows);
  });

  /** The sort is stable, so items without a number stay in the order of `rows`. */
  function sortByNumber(rows: readonly number[]): number[] {
    const getKey = getKeyCache(getLanguage());
    return rows
      .map((rowIndex) => {
        const [item] = getRecords(table, [rowIndex]);
        const number = item && numberOf(item);
        return { rowIndex, numberKey: number ? getKey(number) : LAST_KEY };
      })
      .sort((a, b) => compareKeys(a.numberKey, b.numberKey))
      .map(({ rowIndex }) => rowIndex);
  }

  /** `titleRanks` holds each matching row's position in title order from 1, and 0 for other rows. */
  function createGroup(
    { key, series, rows }: SeriesRows,
    titleRanks: Uint32Array,
  ): SeriesGroup {
    const matches = rows.filter((rowIndex) => titleRanks[rowIndex]);
    return {
      key,
      series,
      items: createListing(table, matches, () => {
        matches.sort((a, b) => titleRanks[a]! - titleRanks[b]!);
        return series ? sortByNumber(matches) : matches;
      }),
      listNumbers: (status) =>
        getRecords(table, series ? rows : [])
          .filter((item) => item.status === status)
          .flatMap((item) => numberOf(item) ?? []),
    };
  }

  return {
    findSeriesGroups(query) {
      const titleRanks = new Uint32Array(table.columns.id.length);
      findRows({ ...query, sort: undefined }).forEach((rowIndex, position) => {
        titleRanks[rowIndex] = position + 1;
      });
      const isMatch = (rowIndex: number) => titleRanks[rowIndex];
      const matchingSeries = listSeriesByName(getLanguage()).filter(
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

    findSeriesByName(type, name) {
      const keyPrefix = seriesKey({ type, name, maker: null });
      return [...getSeriesByKey().values()]
        .filter(({ key }) => key.startsWith(keyPrefix))
        .sort((a, b) => b.rows.length - a.rows.length)
        .flatMap(({ series }) => series ?? [])
        .filter((series) => caseless(series.name) === caseless(name));
    },
  };
}
