import {
  suggestionsSchema,
  type Suggestion,
} from "@rafta/core/recommendations";
import type { AxiosInstance } from "axios";

export async function fetchSuggestions(
  http: AxiosInstance,
  tags: readonly string[],
): Promise<Suggestion[]> {
  const { data } = await http.get<unknown>("/recommendations", {
    params: { tags: tags.join(",") },
  });
  return suggestionsSchema.parse(data);
}
