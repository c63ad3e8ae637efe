import { z } from "zod";
import { ITEM_LIMITS, ITEM_TYPES } from "../item";

export const lookupQuerySchema = z.object({
  /** In any spelling, with its add-on when that is known. */
  code: z.string().min(1).max(ITEM_LIMITS.line),
  /** What the person is adding. It never hides a match of another type. */
  type: z.enum(ITEM_TYPES).optional(),
});
export type LookupQuery = z.infer<typeof lookupQuerySchema>;

const text = z.string().nullable().default(null);

/**
 * When a code names only a comic's series, `title` is the series' name and
 * `number` and `releaseDate` are null.
 */
export const lookupResultSchema = z.object({
  code: z.string(),
  title: z.string().min(1),
  /** The brand, for figures, cards and model cars. */
  publisher: text,
  /** `1993`, `1993-05` or `1993-05-12`. */
  releaseDate: text,
  coverUrl: text,
  source: z.string(),
  /** Null when the source does not say, as with a library's books. */
  type: z.enum(ITEM_TYPES).nullable().default(null),
  /** The set, for cards. */
  series: text,
  /** As printed, so it may be `3-4` or `½`. */
  number: text,
});
export type LookupResult = z.infer<typeof lookupResultSchema>;
