import { itemFieldsSchema } from "@rafta/core/item";
import { suggestionSchema } from "@rafta/core/recommendations";
import { caseless } from "@rafta/core/text";
import { z } from "zod";

const { id, title, type, series, number, maker, code } = suggestionSchema.shape;

const entrySchema = z
  .strictObject({
    id,
    title,
    type,
    series: series.default(null),
    number: z.union([z.number().transform(String), number]).default(null),
    maker: maker.default(null),
    code: code.default(null),
    tags: z.array(z.string().trim().min(1).transform(caseless)).min(1),
  })
  .refine(
    (entry) =>
      entry.type !== "manga" ||
      itemFieldsSchema.shape.volume.safeParse(Number(entry.number)).success,
    { path: ["number"], message: "A manga's number must be a whole volume" },
  );

export const listSchema = z.array(entrySchema).superRefine((list, context) => {
  const seen = new Set<string>();
  list.forEach((entry, index) => {
    if (seen.has(entry.id)) {
      context.addIssue({
        code: "custom",
        path: [index, "id"],
        message: `"${entry.id}" is used twice`,
      });
    }
    seen.add(entry.id);
  });
});
