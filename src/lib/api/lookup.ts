import type { ItemType } from "@rafta/core/item";
import { lookupResultSchema, type LookupResult } from "@rafta/core/lookup";
import type { AxiosInstance } from "axios";

const LOOKUP_TIMEOUT_MS = 8000;

/** Returns null for a `coverUrl` on another host, which would learn what the user scans. */
function resolveCoverUrl(coverUrl: string | null, baseUrl = ""): string | null {
  const apiUrl = baseUrl.replace(/\/$/, "");
  if (coverUrl?.startsWith("/")) return apiUrl + coverUrl;
  return coverUrl?.startsWith(`${apiUrl}/`) ? coverUrl : null;
}

/** Resolves to null if the catalogue lacks `code`. Rejects on a timeout, network error or server error. */
export async function fetchLookup(
  http: AxiosInstance,
  code: string,
  type: ItemType,
): Promise<LookupResult | null> {
  const response = await http.get<unknown>("/lookup", {
    params: { code, type },
    timeout: LOOKUP_TIMEOUT_MS,
    validateStatus: (status) => [200, 400, 404].includes(status),
  });
  if (response.status !== 200) return null;
  const result = lookupResultSchema.parse(response.data);
  return {
    ...result,
    coverUrl: resolveCoverUrl(result.coverUrl, http.defaults.baseURL),
  };
}
