import type { NewsItem } from "@rafta/core/news";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TYPE_ICONS } from "@/components/shelf";
import { useLanguage } from "@/i18n";
import { formatDate } from "@/i18n/dateTime";
import { space, useTheme } from "@/theme";
import { Card, openWebPage, Pill, Row, Text, Touchable } from "@/ui";

export function NewsCard({ newsItem }: { newsItem: NewsItem }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const { title, source, url, publishedAt, types } = newsItem;
  const date = formatDate(new Date(publishedAt), language);

  const openArticle = () => openWebPage(url, { controlsColor: colors.accent });

  return (
    <Touchable testID="news-card" onPress={openArticle} style={styles.spacing}>
      <Card style={styles.card}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {`${source} · ${date}`}
        </Text>
        <Row wrap gap="xs">
          {types.map((type) => (
            <Pill
              key={type}
              tint={type}
              icon={TYPE_ICONS[type]}
              label={t(`common.types.${type}`)}
            />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spacing: { marginBottom: space.sm },
  card: { gap: space.sm },
});
