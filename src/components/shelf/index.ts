export { usePhotoAddress } from "./_hooks/usePhotoAddress";
export { CONDITION_TINTS, TYPE_ICONS } from "./_lib/appearance";
export { ConditionPill } from "./ConditionPill";
export { CurrencySheet } from "./CurrencySheet";
export { COVER_ASPECT_RATIO, ItemCover } from "./ItemCover";
export { ItemRow } from "./ItemRow";
export { ItemPrice, ItemSummary } from "./ItemSummary";
export { TargetPrice } from "./TargetPrice";
export { WishlistPill } from "./WishlistPill";
