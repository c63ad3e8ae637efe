import type { ItemType } from "@rafta/core/item";
import type { LookupResult } from "@rafta/core/lookup";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { fetchLookup } from "@/lib/api/lookup";
import { queryKeys } from "@/lib/query";
import { useApi } from "./useApi";

const STALE_TIME_MS = 5 * 60_000;

type LookupState =
  | { status: "matched"; result: LookupResult }
  | { status: "idle" | "loading" | "notFound" | "unreachable"; result: null };

/**
 * Looks `code` up in the server's catalogue, or stays idle if it is null. A
 * failed request is retried when the network returns.
 */
export function useLookup(code: string | null, type: ItemType): LookupState {
  const { http } = useApi();
  // `type` is only a hint to the server, so changing it alone sends no new request.
  const [request, setRequest] = useState({ code, type });
  if (request.code !== code) setRequest({ code, type });

  const { data, isError } = useQuery({
    queryKey: queryKeys.lookup(code ?? "", request.type),
    queryFn: code ? () => fetchLookup(http, code, request.type) : skipToken,
    staleTime: STALE_TIME_MS,
  });
  if (!code) return { status: "idle", result: null };
  if (data) return { status: "matched", result: data };
  if (data === null) return { status: "notFound", result: null };
  return { status: isError ? "unreachable" : "loading", result: null };
}
