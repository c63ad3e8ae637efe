import type { Item } from "@rafta/core/records";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/ui";

interface Props {
  item: Item;
  onPress(): void;
}

export function FavoriteButton({ item, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <IconButton
      role="checkbox"
      aria-checked={item.favorite}
      label={t("common.favoriteOf", { title: item.title })}
      icon={item.favorite ? "star" : "star-outline"}
      color={item.favorite ? "star" : "muted"}
      onPress={onPress}
    />
  );
}
