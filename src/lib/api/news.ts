import { newsSchema, type NewsItem } from "@rafta/core/news";
import type { Language } from "@rafta/core/text";
import type { AxiosInstance } from "axios";

export async function fetchNews(
  http: AxiosInstance,
  language: Language,
): Promise<NewsItem[]> {
  const { data } = await http.get<unknown>("/news", { params: { language } });
  return newsSchema.parse(data);
}
