import { itemFieldsSchema } from "@rafta/core/item";
import { LANGUAGES } from "@rafta/core/text";
import { z } from "zod";
import { slot } from "./kept";

/** Null follows the phone. */
export const languageSlot = slot(
  "language",
  z.enum(LANGUAGES).nullable(),
  null,
);

/** Taken from the region on the first launch, so that travelling does not change the totals. */
export const defaultCurrencySlot = slot(
  "defaultCurrency",
  itemFieldsSchema.shape.currency,
  "USD",
);

export const deviceIdSlot = slot("deviceId", z.string().nullable(), null);

/** The name of the archive on screen. Setting it opens another. */
export const openArchiveSlot = slot("openArchive", z.string(), "local");
