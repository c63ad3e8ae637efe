import { createApi, type Api } from "@/lib/session";
import { useServices } from "@/services/context";
import type { Services } from "@/services/types";

/** Cached outside React: a second instance would reuse a rotated refresh token and revoke the session. */
const apiByServices = new WeakMap<Services, Api>();

function getApi(services: Services): Api {
  const api = apiByServices.get(services) ?? createApi(services);
  apiByServices.set(services, api);
  return api;
}

export function useApi(): Api {
  return getApi(useServices());
}
