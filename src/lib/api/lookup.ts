import type { ItemType } from "@rafta/core/item";
import { lookupResultSchema, type LookupResult } from "@rafta/core/lookup";
import type { AxiosInstance } from "axios";

const PATIENCE_MS = 8000;

/** Fetching a cover from another host would tell that host what the person scans. */
function ownCover(coverUrl: string | null, baseUrl = ""): string | null {
  const server = baseUrl.replace(/\/$/, "");
  if (coverUrl?.startsWith("/")) return server + coverUrl;
  return coverUrl?.startsWith(`${server}/`) ? coverUrl : null;
}

/** Null when the catalogue lacks the code. Rejects when the server gives no answer. */
export async function lookUp(
  http: AxiosInstance,
  code: string,
  type: ItemType,
  signal?: AbortSignal,
): Promise<LookupResult | null> {
  const { status, data } = await http.get<unknown>("/lookup", {
    params: { code, type },
    timeout: PATIENCE_MS,
    validateStatus: (answer) => [200, 400, 404].includes(answer),
    signal,
  });
  if (status !== 200) return null;
  const result = lookupResultSchema.parse(data);
  return {
    ...result,
    coverUrl: ownCover(result.coverUrl, http.defaults.baseURL),
  };
}
