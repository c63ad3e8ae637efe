import type { ItemType } from "@rafta/core/item";
import type { Language } from "@rafta/core/text";

export const queryKeys = {
  lookup: (code: string, type: ItemType) => ["lookup", code, type],
  news: (language: Language) => ["news", language],
  recommendations: (tags: readonly string[]) => ["recommendations", tags],
};
