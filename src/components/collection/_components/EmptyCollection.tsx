import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button, ScrollingEmptyState } from "@/ui";

export function EmptyCollection() {
  const { t } = useTranslation();
  return (
    <ScrollingEmptyState
      icon="library-outline"
      title={t("collection.empty.title")}
      message={t("collection.empty.message")}
    >
      <Button
        icon="add"
        label={t("common.tabs.add")}
        onPress={() => router.navigate("/add")}
      />
      <Button
        kind="secondary"
        icon="download-outline"
        label={t("settings.import")}
        onPress={() => router.navigate("/import")}
      />
    </ScrollingEmptyState>
  );
}
