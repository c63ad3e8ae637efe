import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AdBanner } from "@/components/pro";
import { space } from "@/theme";
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  PagedList,
  Screen,
  Spinner,
} from "@/ui";
import { NewsCard } from "./_components/NewsCard";
import { useNews } from "./_hooks/useNews";

export function NewsScreen() {
  const { t } = useTranslation();
  const { data: newsItems, isPending, isError, refetch } = useNews();
  // Separate from the query's `isRefetching`, so a background refetch does not move the list.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshNews() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  if (isPending) {
    return (
      <Screen title={t("news.title")}>
        <Spinner fill />
      </Screen>
    );
  }
  if (!newsItems?.length) {
    const state = isError ? "error" : "empty";
    return (
      <Screen title={t("news.title")}>
        <EmptyState
          icon={isError ? "cloud-offline-outline" : "newspaper-outline"}
          title={t(`news.${state}.title`)}
          message={t(`news.${state}.message`)}
        >
          <Button
            label={t("common.retry")}
            busy={isRefreshing}
            onPress={refreshNews}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      title={t("news.title")}
      actions={
        <IconButton
          icon="refresh"
          color="onFill"
          label={t("news.refresh")}
          onPress={refreshNews}
        />
      }
    >
      <PagedList
        rows={newsItems}
        renderItem={({ item }) => <NewsCard newsItem={item} />}
        refreshing={isRefreshing}
        onRefresh={refreshNews}
        ListHeaderComponent={
          isError ? (
            <Notice
              tint="warning"
              icon="cloud-offline"
              message={t("news.offline")}
            />
          ) : null
        }
        ListHeaderComponentStyle={styles.header}
      />
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.sm } });
