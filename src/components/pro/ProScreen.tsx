import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useKept } from "@/hooks/useKept";
import { useServices } from "@/services/context";
import { space } from "@/theme";
import {
  Card,
  Column,
  EmptyState,
  Icon,
  IconDisc,
  Notice,
  Row,
  Screen,
  Text,
} from "@/ui";
import { BillingActions } from "./_components/BillingActions";
import { entitlementSlot, GRACE_PERIOD_DAYS } from "./_lib/entitlement";

const BENEFITS = ["noAds", "restorable", "offline"] as const;

export function ProScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const [{ status }] = useKept(entitlementSlot);
  const isPro = status === "pro";

  if (!billing) {
    return (
      <Screen title={t("pro.title")}>
        <EmptyState
          icon="diamond-outline"
          title={t("pro.unavailable.title")}
          message={t("pro.unavailable.message")}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t("pro.title")}>
      {status === "expired" && (
        <Notice
          tint="warning"
          message={t("pro.expired", { days: GRACE_PERIOD_DAYS })}
        />
      )}
      <Card>
        <Column gap="sm" style={styles.header}>
          <IconDisc icon="diamond" size={88} />
          <Text role="heading" aria-level={2} variant="title" center>
            {t(isPro ? "pro.active.title" : "pro.offer.title")}
          </Text>
          <Text variant="small" color="muted" center>
            {t(isPro ? "pro.active.message" : "pro.offer.message")}
          </Text>
        </Column>
        {BENEFITS.map((benefit) => (
          <Row top key={benefit}>
            <Icon name="checkmark-circle" color="success" />
            <Text grow variant="small">
              {t(`pro.benefits.${benefit}`, { days: GRACE_PERIOD_DAYS })}
            </Text>
          </Row>
        ))}
      </Card>
      {!isPro && (
        <BillingActions billing={billing} canPurchase={status === "free"} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", paddingVertical: space.md },
});
