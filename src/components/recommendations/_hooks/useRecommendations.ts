import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useApi } from "@/hooks/useApi";
import { useArchive, useArchiveRead } from "@/hooks/useArchive";
import { useDevice } from "@/hooks/useDevice";
import { useDefaultCurrency, useKept } from "@/hooks/useKept";
import { write } from "@/hooks/write";
import { useLanguage } from "@/i18n";
import { fetchSuggestions } from "@/lib/api/recommendations";
import type { Archive } from "@/lib/archive";
import { slot } from "@/lib/kept";
import { queryKeys } from "@/lib/query";
import type { Candidate } from "../_lib/candidates";
import {
  getDismissalKeys,
  listRecommendations,
  listTopTags,
} from "../_lib/listRecommendations";

const INITIAL_SERIES_LIMIT = 5;
const SERIES_PAGE_SIZE = 20;

const dismissedKeysSlot = slot(
  "dismissedRecommendations",
  z.array(z.string()),
  [],
);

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
    queryKey: queryKeys.recommendations(tags, language),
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

export function useRecommendationActions(candidate: Candidate) {
  const { t } = useTranslation();
  const { kept } = useDevice();
  const archive = useArchive();
  const isSaving = useRef(false);
  const { title } = candidate.item;

  async function addToWishlist() {
    if (isSaving.current) return;
    isSaving.current = true;
    const item = { ...candidate.item, id: randomUUID() };
    await write(
      () => archive.saveRecords({ items: [item] }),
      t("recommendations.added", { title }),
    );
    isSaving.current = false;
  }

  async function dismissCandidate() {
    const keys = getDismissalKeys(candidate);
    const listOtherKeys = () =>
      kept.get(dismissedKeysSlot).filter((key) => !keys.includes(key));
    await write(
      async () => {
        await kept.set(dismissedKeysSlot, [...listOtherKeys(), ...keys]);
        return () => kept.set(dismissedKeysSlot, listOtherKeys());
      },
      t("recommendations.dismissed", { title }),
    );
  }

  return { addToWishlist, dismissCandidate };
}
