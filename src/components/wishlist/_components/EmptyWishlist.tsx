import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button, ScrollingEmptyState } from "@/ui";

export function EmptyWishlist({ onAdd }: { onAdd(): void }) {
  const { t } = useTranslation();
  return (
    <ScrollingEmptyState
      icon="heart-outline"
      title={t("wishlist.empty.title")}
      message={t("wishlist.empty.message")}
    >
      <Button icon="add" label={t("common.tabs.add")} onPress={onAdd} />
      <Button
        kind="secondary"
        icon="sparkles-outline"
        label={t("recommendations.title")}
        onPress={() => router.navigate("/recommendations")}
      />
    </ScrollingEmptyState>
  );
}
