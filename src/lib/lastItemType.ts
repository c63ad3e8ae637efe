import { ITEM_TYPES } from "@rafta/core/item";
import { z } from "zod";
import { slot } from "./kept";

/** The type that the Add tab preselects. */
export const lastItemTypeSlot = slot(
  "lastItemType",
  z.enum(ITEM_TYPES),
  "comic",
);
