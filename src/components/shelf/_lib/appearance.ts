import type { Condition, ItemType } from "@rafta/core/item";
import type { TintName } from "@/theme";
import type { IconName } from "@/ui";

export const TYPE_ICONS: Record<ItemType, IconName> = {
  comic: "chatbubble-ellipses",
  manga: "book",
  figure: "accessibility",
  card: "copy",
  model_car: "car-sport",
};

export const CONDITION_TINTS: Record<Condition, TintName> = {
  mint: "success",
  near_mint: "success",
  very_good: "info",
  good: "info",
  fair: "warning",
  poor: "danger",
};
