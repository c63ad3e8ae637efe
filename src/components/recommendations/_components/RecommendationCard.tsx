import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ItemRow } from "@/components/shelf";
import { Button, IconButton, Text } from "@/ui";
import { useRecommendationActions } from "../_hooks/useRecommendations";
import type { Candidate } from "../_lib/candidates";

export function RecommendationCard({ candidate }: { candidate: Candidate }) {
  const { t } = useTranslation();
  const { addToWishlist, dismissCandidate } =
    useRecommendationActions(candidate);
  const { item, reason } = candidate;
  return (
    <ItemRow
      item={item}
      end={
        <IconButton
          icon="close"
          color="muted"
          label={`${t("recommendations.dismiss")}: ${item.title}`}
          onPress={dismissCandidate}
          style={styles.alignStart}
        />
      }
    >
      <Text variant="small" color="muted" numberOfLines={2}>
        {t(`recommendations.reasons.${reason.kind}`, { name: reason.name })}
      </Text>
      <Button
        compact
        kind="secondary"
        icon="heart-outline"
        label={t("recommendations.add")}
        aria-label={`${t("recommendations.add")}: ${item.title}`}
        onPress={addToWishlist}
        style={styles.alignStart}
      />
    </ItemRow>
  );
}

const styles = StyleSheet.create({ alignStart: { alignSelf: "flex-start" } });
