import { lookupQuerySchema } from "@rafta/core/lookup";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { refuse } from "../refusals";
import { parseEntryKey } from "./entry";
import { selectLookupResult } from "./match";
import type { CatalogueStore } from "./store";

export const lookupRoute: FastifyPluginAsyncZod<CatalogueStore> = async (
  app,
  { findEntries },
) => {
  app.get(
    "/lookup",
    { schema: { querystring: lookupQuerySchema } },
    async ({ query }, reply) => {
      const key = parseEntryKey(query.code);
      const result =
        key &&
        selectLookupResult(query, key.addOn, await findEntries(key.gtin));
      return (
        result ?? refuse(reply, "notFound", "No catalogue entry has this code.")
      );
    },
  );
};
