import { itemIn, type Version } from "@rafta/core/sync";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { size } from "@/theme";
import { Icon, Notice, Row, Text, Touchable } from "@/ui";

const MAX_LISTED_ITEMS = 5;

export function RejectedRecords({
  versions,
}: {
  versions: readonly Version[];
}) {
  const { t } = useTranslation();
  if (versions.length === 0) return null;
  const items = versions.flatMap((version) => itemIn(version) ?? []);
  return (
    <Notice
      tint="danger"
      message={t("sync.rejected", { count: versions.length })}
    >
      {items.slice(0, MAX_LISTED_ITEMS).map(({ id, title }) => (
        <Touchable key={id} onPress={() => router.push(`/item/${id}`)}>
          <Row style={styles.row}>
            <Text grow variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Icon name="chevron-forward" size={18} />
          </Row>
        </Touchable>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({ row: { minHeight: size.touch } });
