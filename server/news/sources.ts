import { ITEM_TYPES } from "@rafta/core/item";
import { webAddressSchema } from "@rafta/core/news";
import { LANGUAGES } from "@rafta/core/text";
import { z } from "zod";

/** The format of NEWS_SOURCES_FILE. */
export const sourcesSchema = z.array(
  z.strictObject({
    name: z.string().trim().min(1).max(80),
    url: webAddressSchema,
    language: z.enum(LANGUAGES),
    types: z.array(z.enum(ITEM_TYPES)).min(1),
  }),
);
export type NewsSource = z.infer<typeof sourcesSchema>[number];
