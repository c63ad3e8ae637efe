import { router, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ItemReminders } from "@/components/reminders";
import { PhotoRetry } from "@/components/sync";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { space } from "@/theme";
import { Button, Column, Screen, Section, Text } from "@/ui";
import { ActionMenu } from "./_components/detail/ActionMenu";
import { Facts } from "./_components/detail/Facts";
import { HeaderActions } from "./_components/detail/HeaderActions";
import { Overview } from "./_components/detail/Overview";
import { PhotoCarousel } from "./_components/detail/PhotoCarousel";
import { FieldRow } from "./_components/FieldRow";
import { MissingItem } from "./_components/MissingItem";
import { ItemCover } from "@/components/shelf";

export function ItemDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useArchiveRead(
    useCallback((archive: Archive) => archive.getItem(id), [id]),
  );
  if (!item || item.deletedAt !== null)
    return <MissingItem deletedItem={item} />;
  return (
    <Screen
      bleed
      title={t(`common.types.${item.type}`)}
      actions={<HeaderActions item={item} />}
      footer={
        <FieldRow>
          <Button
            kind="secondary"
            icon="copy-outline"
            label={t("item.detail.duplicate")}
            onPress={() => router.navigate(`/item/new?duplicate=${id}`)}
          />
          <Button
            icon="create-outline"
            label={t("item.detail.edit")}
            onPress={() => router.navigate(`/item/${id}/edit`)}
          />
        </FieldRow>
      }
    >
      {item.photoIds.length > 0 ? (
        <PhotoCarousel key={item.photoIds.join()} photoIds={item.photoIds} />
      ) : (
        <ItemCover large item={item} style={styles.banner} />
      )}
      <Column gap="lg" style={styles.content}>
        <PhotoRetry photoIds={item.photoIds} />
        <Overview item={item} />
        <Facts item={item} />
        {item.notes !== null && (
          <Section title={t("common.fields.notes")}>
            <Text selectable>{item.notes}</Text>
          </Section>
        )}
        <ItemReminders itemId={id} />
        <ActionMenu item={item} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { aspectRatio: 3 },
  content: { padding: space.lg },
});
