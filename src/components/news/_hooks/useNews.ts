import { useQuery } from "@tanstack/react-query";
import { useApi } from "@/hooks/useApi";
import { useLanguage } from "@/i18n";
import { fetchNews } from "@/lib/api/news";
import { queryKeys } from "@/lib/query";

/** The news in the app's language. The last response is persisted for offline use. */
export function useNews() {
  const { http } = useApi();
  const language = useLanguage();
  return useQuery({
    queryKey: queryKeys.news(language),
    queryFn: () => fetchNews(http, language),
    gcTime: Infinity,
    meta: { saved: true },
  });
}
