import { itemFieldsSchema } from "@rafta/core/item";
import { TOP_TAGS, type Suggestion } from "@rafta/core/recommendations";
import type { Language } from "@rafta/core/text";
import type { Archive } from "@/lib/archive";
import {
  createSeriesCandidate,
  createTagCandidate,
  type Candidate,
} from "./candidates";
import { getDismissalKeys } from "./dismissals";
import { isInArchive } from "./matching";

interface Options {
  suggestions: readonly Suggestion[];
  dismissedKeys: readonly string[];
  language: Language;
  currency: string;
  /** The maximum length of `bySeries`. Later series are not read. */
  seriesLimit: number;
}

export function listTopTags(archive: Archive): string[] {
  return (
    archive
      .listUsedValues("tags", { limit: TOP_TAGS })
      .map(({ value }) => value)
      // The request separates tags with commas, and an imported tag can contain one.
      .filter((tag) => !tag.includes(","))
  );
}

/** Excludes candidates that are owned, on the wishlist, dismissed or duplicates of an earlier one. */
export function listRecommendations(archive: Archive, options: Options) {
  const { suggestions, language, currency, seriesLimit } = options;
  const excludedKeys = new Set(options.dismissedKeys);

  function addIfEligible(list: Candidate[], candidate: Candidate) {
    const keys = getDismissalKeys(candidate);
    if (keys.some((key) => excludedKeys.has(key))) return;
    if (!itemFieldsSchema.safeParse(candidate.item).success) return;
    if (isInArchive(archive, candidate.item)) return;
    for (const key of keys) excludedKeys.add(key);
    list.push(candidate);
  }

  const bySeries: Candidate[] = [];
  const groups = archive.findSeriesGroups({
    status: "owned",
    types: ["comic", "manga"],
  });
  for (
    let index = 0;
    index < groups.length && bySeries.length <= seriesLimit;
    index++
  ) {
    const [group] = groups.slice(index, index + 1);
    const candidate = group && createSeriesCandidate(group, language, currency);
    if (candidate) addIfEligible(bySeries, candidate);
  }

  const byTag: Candidate[] = [];
  for (const suggestion of suggestions) {
    addIfEligible(byTag, createTagCandidate(suggestion, currency));
  }

  return {
    bySeries: bySeries.slice(0, seriesLimit),
    hasMoreSeries: bySeries.length > seriesLimit,
    byTag,
  };
}
