import { isSeriesCode } from "@rafta/core/codes";
import type { LookupQuery, LookupResult } from "@rafta/core/lookup";
import type { CatalogueEntry } from "./tables";

/** Below 1, so that one misfiled issue does not hide a long series. */
const MIN_SERIES_AGREEMENT = 0.9;

/** The series of `issues` without any issue's details, or null when they disagree. */
function findCommonSeries(issues: CatalogueEntry[]): CatalogueEntry | null {
  // Sources spell a series differently, so only the highest priority counts.
  const priority = Math.max(...issues.map((issue) => issue.priority));
  const preferredIssues = issues.filter((issue) => issue.priority === priority);
  const countBySeries = new Map<string, number>();
  for (const issue of preferredIssues) {
    if (issue.series === null) continue;
    const count = (countBySeries.get(issue.series) ?? 0) + 1;
    if (count >= MIN_SERIES_AGREEMENT * preferredIssues.length) {
      return { ...issue, title: issue.series, number: null, releaseDate: null };
    }
    countBySeries.set(issue.series, count);
  }
  return null;
}

/**
 * Of one GTIN's `entries`, the one that has `addOn`, else their common series.
 * A code that every issue carries never matches a single issue.
 */
export function selectLookupResult(
  query: LookupQuery,
  addOn: string,
  entries: CatalogueEntry[],
): LookupResult | null {
  const isSeriesMatch = (entry: CatalogueEntry) =>
    entry.series !== null && isSeriesCode(query.code, entry.type ?? query.type);
  const isIssue = (entry: CatalogueEntry) =>
    entry.addOn !== "" || entry.type === "comic" || isSeriesMatch(entry);

  const match =
    entries.find((entry) => entry.addOn === addOn && !isSeriesMatch(entry)) ??
    findCommonSeries(entries.filter(isIssue));
  return (
    match && {
      code: query.code,
      title: match.title,
      publisher: match.publisher,
      releaseDate: match.releaseDate,
      coverUrl: null,
      source: match.source,
      type: match.type,
      series: match.series,
      number: match.number,
    }
  );
}
