import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AdBanner } from "@/components/pro";
import { space } from "@/theme";
import {
  Button,
  EmptyState,
  Notice,
  PagedList,
  Screen,
  SectionHeading,
  Spinner,
} from "@/ui";
import { RecommendationCard } from "./_components/RecommendationCard";
import { useRecommendations } from "./_hooks/useRecommendations";
import type { Candidate } from "./_lib/candidates";

type SectionName = "bySeries" | "byTag";
type ListRow = Candidate | SectionName | "showMore";

function buildSection(name: SectionName, candidates: Candidate[]): ListRow[] {
  return candidates.length > 0 ? [name, ...candidates] : [];
}

export function RecommendationsScreen() {
  const { t } = useTranslation();
  const {
    bySeries,
    byTag,
    hasMoreSeries,
    isLoading,
    isError,
    refetchSuggestions,
    showMoreSeries,
  } = useRecommendations();

  const rows = buildSection("bySeries", bySeries);
  if (hasMoreSeries) rows.push("showMore");
  rows.push(...buildSection("byTag", byTag));

  const errorNotice = isError ? (
    <Notice
      tint="warning"
      icon="cloud-offline"
      message={t("recommendations.loadFailed")}
    >
      <Button
        compact
        kind="secondary"
        label={t("common.retry")}
        onPress={refetchSuggestions}
      />
    </Notice>
  ) : null;

  function renderRow({ item: row }: { item: ListRow }) {
    if (typeof row === "object") return <RecommendationCard candidate={row} />;
    if (row === "showMore") {
      return (
        <Button
          kind="quiet"
          label={t("recommendations.showMore")}
          onPress={showMoreSeries}
        />
      );
    }
    return (
      <View style={styles.heading}>
        <SectionHeading title={t(`recommendations.${row}`)} />
      </View>
    );
  }

  if (rows.length === 0) {
    return (
      <Screen title={t("recommendations.title")}>
        {errorNotice}
        {isLoading ? (
          <Spinner fill />
        ) : (
          <EmptyState
            icon="sparkles-outline"
            title={t("recommendations.empty.title")}
            message={t("recommendations.empty.message")}
          >
            <Button
              icon="add"
              label={t("recommendations.empty.add")}
              onPress={() => router.dismissTo("/add")}
            />
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <Screen fixed title={t("recommendations.title")}>
      <PagedList
        rows={rows}
        getItemType={(row) => typeof row}
        renderItem={renderRow}
        ListFooterComponent={isLoading ? <Spinner /> : errorNotice}
      />
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: space.sm } });
