import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ArchiveError } from "@/lib/archive";
import { themedStyles } from "@/theme";
import { Button, EmptyState } from "@/ui";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => hideSplash(), []);
  const cause =
    error instanceof ArchiveError && error.reason === "newerVersion"
      ? "newerData"
      : "crash";
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tint="danger"
        title={t(`common.${cause}.title`)}
        message={t(`common.${cause}.message`)}
      >
        <Button label={t("common.retry")} onPress={() => void retry()} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
}));
