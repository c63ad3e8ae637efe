import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button, EmptyState } from "@/ui";

export function EmptyWishlist({ onAdd }: { onAdd(): void }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="heart"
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
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
