import { z } from "zod";
import { itemFieldsSchema } from "../item";

/** Suggestions are asked for this many of a collector's most used tags. */
export const TOP_TAGS = 3;

const field = itemFieldsSchema.shape;

/** It carries a tag rather than a sentence, so the app words the reason in its own language. */
export const suggestionSchema = z.object({
  id: z.string().min(1).max(100),
  title: field.title,
  type: field.type,
  series: field.series,
  /** The issue, volume or card number. */
  number: field.issueNumber,
  /** The publisher or brand. */
  maker: field.publisher,
  code: field.code,
  /** The asked-for tag that it answers, spelt as it was asked. */
  tag: z.string(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestionsSchema = z.array(suggestionSchema);
