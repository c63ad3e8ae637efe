import type { Subject } from "../context";
import { lookupRoute } from "./lookupRoute";
import { createCatalogueStore } from "./store";

export const catalogueRoutes: Subject = async (app, { pool }) => {
  await app.register(lookupRoute, createCatalogueStore(pool));
};
