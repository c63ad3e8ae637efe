import { useTranslation } from "react-i18next";
import { ItemSummary } from "@/components/shelf";
import { space, themedStyles } from "@/theme";
import { Button, Card, IconButton, Row, Text } from "@/ui";
import { useRecommendationActions } from "../_hooks/useRecommendationActions";
import type { Candidate } from "../_lib/candidates";

export function RecommendationCard({ candidate }: { candidate: Candidate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { addToWishlist, dismissCandidate } =
    useRecommendationActions(candidate);
  const { item, reason } = candidate;
  return (
    <Card testID="item-card" style={styles.card}>
      <ItemSummary item={item}>
        <Text variant="small" color="muted" numberOfLines={2}>
          {t(`recommendations.reasons.${reason.kind}`, { name: reason.name })}
        </Text>
      </ItemSummary>
      <Row style={styles.actions}>
        <Button
          compact
          kind="quiet"
          icon="heart-outline"
          label={t("recommendations.add")}
          aria-label={`${t("recommendations.add")}: ${item.title}`}
          onPress={addToWishlist}
          style={styles.addButton}
        />
        <IconButton
          icon="close"
          color="muted"
          label={`${t("recommendations.dismiss")}: ${item.title}`}
          onPress={dismissCandidate}
        />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.sm,
    paddingBottom: 0,
  },
  actions: {
    justifyContent: "space-between",
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  addButton: { flexShrink: 1 },
}));
