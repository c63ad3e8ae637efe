import { syncReplySchema, type SyncRequest } from "@rafta/core/sync";
import type { AxiosInstance } from "axios";

/** Long enough for a 1 MB page at 100 kbit/s. */
const SYNC_TIMEOUT_MS = 90_000;

export function createSyncApi(
  http: AxiosInstance,
  scope: { accountId: string; signal?: AbortSignal },
) {
  const config = { ...scope, timeout: SYNC_TIMEOUT_MS };
  return {
    async exchangePage(request: SyncRequest) {
      const response = await http.post<unknown>("/sync", request, config);
      return syncReplySchema.parse(response.data);
    },
  };
}

export type SyncApi = ReturnType<typeof createSyncApi>;
