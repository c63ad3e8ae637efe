import { useQuery } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { useApi } from "@/hooks/useApi";
import { useArchiveRead } from "@/hooks/useArchive";
import { useDefaultCurrency, useKept } from "@/hooks/useKept";
import { useLanguage } from "@/i18n";
import { fetchSuggestions } from "@/lib/api/recommendations";
import type { Archive } from "@/lib/archive";
import { queryKeys } from "@/lib/query";
import { dismissedKeysSlot } from "../_lib/dismissals";
import { listRecommendations, listTopTags } from "../_lib/listRecommendations";

const INITIAL_SERIES_LIMIT = 5;
const SERIES_PAGE_SIZE = 20;

export function useRecommendations() {
  const { http } = useApi();
  const language = useLanguage();
  const currency = useDefaultCurrency();
  const [dismissedKeys] = useKept(dismissedKeysSlot);
  const [seriesLimit, setSeriesLimit] = useState(INITIAL_SERIES_LIMIT);
  const tags = useArchiveRead(listTopTags);
  const {
    data: suggestions,
    isError,
    isPending,
    isEnabled,
    refetch,
  } = useQuery({
    queryKey: queryKeys.recommendations(tags),
    queryFn: () => fetchSuggestions(http, tags),
    enabled: tags.length > 0,
  });
  const recommendations = useArchiveRead(
    useCallback(
      (archive: Archive) =>
        listRecommendations(archive, {
          suggestions: suggestions ?? [],
          dismissedKeys,
          language,
          currency,
          seriesLimit,
        }),
      [suggestions, dismissedKeys, language, currency, seriesLimit],
    ),
  );
  return {
    ...recommendations,
    isLoading: isEnabled && isPending,
    isError,
    refetchSuggestions: () => void refetch(),
    showMoreSeries: () => setSeriesLimit(seriesLimit + SERIES_PAGE_SIZE),
  };
}
