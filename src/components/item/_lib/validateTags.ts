import { ITEM_LIMITS } from "@rafta/core/item";
import type { TFunction } from "i18next";

/** Returns a translated error, or undefined if `tags` are within the limits. */
export function validateTags(
  tags: readonly string[],
  t: TFunction,
): string | undefined {
  if (tags.length > ITEM_LIMITS.tags) {
    return t("item.errors.tooManyTags", { limit: ITEM_LIMITS.tags });
  }
  if (tags.some((tag) => tag.length > ITEM_LIMITS.tag)) {
    return t("item.errors.tagTooLong", { limit: ITEM_LIMITS.tag });
  }
  return undefined;
}
