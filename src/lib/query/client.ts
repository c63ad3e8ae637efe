import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientProviderProps } from "@tanstack/react-query-persist-client";
import type { KeyValueStore } from "@/services/types";

/** A serialized axios error contains the request headers, including the access token. */
function omitErrors(key: string, value: unknown) {
  return key === "error" || key === "fetchFailureReason" ? null : value;
}

/** Queries with `meta: { saved: true }` are kept on the device, for offline use. */
export function createQueries(
  storage: KeyValueStore,
): Pick<PersistQueryClientProviderProps, "client" | "persistOptions"> {
  return {
    client: new QueryClient({
      defaultOptions: {
        // The phone's word on being offline is only a cue to retry, never a reason to refuse.
        queries: {
          networkMode: "always",
          refetchOnReconnect: true,
          retry: false,
        },
        mutations: { networkMode: "always" },
      },
    }),
    persistOptions: {
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) =>
          meta?.saved === true && state.data !== undefined,
      },
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      persister: createAsyncStoragePersister({
        key: "savedQueries",
        serialize: (client) => JSON.stringify(client, omitErrors),
        storage: {
          getItem: async (key) => (await storage.read([key]))[0],
          setItem: (key, value) => storage.write(key, value),
          removeItem: (key) => storage.remove([key]),
        },
      }),
    },
  };
}
