import { useSyncExternalStore } from "react";
import type { SessionState } from "@/lib/session";
import { useApi } from "./useApi";

export function useAccount(): SessionState {
  const { session } = useApi();
  return useSyncExternalStore(session.subscribe, session.getState);
}
