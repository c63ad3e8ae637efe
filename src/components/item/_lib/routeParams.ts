import { ITEM_TYPES, STATUSES } from "@rafta/core/item";
import { z } from "zod";

const optionalText = z.string().optional().catch(undefined);

/** Search parameters of /item/new and /item/run. An invalid one counts as absent. */
export const routeParamsSchema = z.object({
  type: z.enum(ITEM_TYPES).optional().catch(undefined),
  status: z.enum(STATUSES).catch("owned"),
  code: optionalText,
  series: optionalText,
  number: optionalText,
  maker: optionalText,
  /** The id of the item to copy. */
  duplicate: z.uuid().optional().catch(undefined),
});
