import {
  ITEM_TYPES,
  STATUSES,
  type ItemType,
  type Status,
} from "@rafta/core/item";
import { useLocalSearchParams } from "expo-router";
import { z } from "zod";
import { useKept } from "@/hooks/useKept";
import { lastItemTypeSlot } from "@/lib/lastItemType";

export type AddTarget = { type: ItemType; status: Status };

/** The route's `type` and `status` parameters, defaulting to the last used type and `owned`. */
export function useAddTarget(): AddTarget {
  const params = useLocalSearchParams();
  const [lastType] = useKept(lastItemTypeSlot);
  return {
    type: z.enum(ITEM_TYPES).catch(lastType).parse(params.type),
    status: z.enum(STATUSES).catch("owned").parse(params.status),
  };
}
