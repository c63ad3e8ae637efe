import { useTranslation } from "react-i18next";
import { Pill } from "@/ui";

export function WishlistPill() {
  const { t } = useTranslation();
  return <Pill tint="brand" icon="heart" label={t("common.tabs.wishlist")} />;
}
