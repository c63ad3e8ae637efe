import { splitTags } from "@rafta/core/item";
import {
  suggestionsSchema,
  TOP_TAGS,
  type Suggestion,
} from "@rafta/core/recommendations";
import { caseless } from "@rafta/core/text";
import { z } from "zod";
import type { Subject } from "../context";
import { openCuratedList } from "../curated";
import { listSchema } from "./list";

const PER_TAG = 20;

const querySchema = z.object({
  tags: z
    .string()
    .max(400)
    .transform(splitTags)
    .pipe(z.array(z.string()).max(TOP_TAGS)),
});

export const recommendationsRoutes: Subject = async (app, { settings }) => {
  const list = await openCuratedList(
    settings.RECOMMENDATIONS_FILE,
    listSchema,
    (err) =>
      app.log.error(
        { err },
        "invalid RECOMMENDATIONS_FILE; using the previous list",
      ),
  );

  app.get(
    "/recommendations",
    {
      schema: {
        querystring: querySchema,
        response: { 200: suggestionsSchema },
      },
    },
    async ({ query }) => {
      const entries = await list();
      const chosen = new Map<string, Suggestion>();
      for (const tag of query.tags) {
        const key = caseless(tag);
        entries
          .filter(({ id, tags }) => tags.includes(key) && !chosen.has(id))
          .slice(0, PER_TAG)
          .forEach((entry) => chosen.set(entry.id, { ...entry, tag }));
      }
      return [...chosen.values()];
    },
  );
};
