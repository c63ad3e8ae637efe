import { z } from "zod";
import { ITEM_TYPES } from "../item";
import { LANGUAGES } from "../text";

export const HEADLINE_LIMIT = 300;

/** The only kind of address that the app will open or the server will fetch. */
export const webAddressSchema = z
  .string()
  .max(2000)
  .regex(/^https?:\/\/[^\s/]\S*$/i, "must be an http or https address");

export const newsQuerySchema = z.object({
  language: z.enum(LANGUAGES).optional(),
});

const newsItemSchema = z.object({
  id: z.string(),
  title: z.string().min(1).max(HEADLINE_LIMIT),
  source: z.string(),
  url: webAddressSchema,
  publishedAt: z.int(),
  types: z.array(z.enum(ITEM_TYPES)),
  imageUrl: webAddressSchema.nullable(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

/** Newest first. */
export const newsSchema = z.array(newsItemSchema);
