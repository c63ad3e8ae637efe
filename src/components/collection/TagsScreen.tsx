import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { space } from "@/theme";
import {
  Card,
  EmptyState,
  Icon,
  IconDisc,
  PagedList,
  Screen,
  SearchField,
  Text,
  Touchable,
} from "@/ui";
import { EditTagSheet } from "./_components/EditTagSheet";

export function TagsScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [editedTag, setEditedTag] = useState<string | null>(null);
  const tags = useArchiveRead(
    useCallback(
      (archive: Archive) =>
        archive.listUsedValues("tags", { typed: searchText }),
      [searchText],
    ),
  );
  const hasNoTags = tags.length === 0 && searchText === "";

  if (hasNoTags) {
    return (
      <Screen title={t("common.fields.tags")}>
        <EmptyState
          icon="pricetags-outline"
          title={t("collection.tags.emptyTitle")}
          message={t("collection.tags.emptyMessage")}
        />
      </Screen>
    );
  }
  return (
    <Screen
      fixed
      title={t("common.fields.tags")}
      below={
        <SearchField
          value={searchText}
          onChange={setSearchText}
          placeholder={t("collection.tags.search")}
        />
      }
    >
      <PagedList
        rows={tags}
        resetKey={searchText}
        ListEmptyComponent={
          <EmptyState icon="search" title={t("collection.tags.noResults")} />
        }
        renderItem={({ item: { value, count } }) => (
          <Touchable onPress={() => setEditedTag(value)}>
            <Card style={styles.row}>
              <IconDisc icon="pricetag-outline" />
              <Text grow variant="strong" numberOfLines={2}>
                {value}
              </Text>
              <Text tabular variant="small" color="muted">
                {t("common.items", { count })}
              </Text>
              <Icon name="chevron-forward" size={18} />
            </Card>
          </Touchable>
        )}
      />
      {editedTag !== null && (
        <EditTagSheet tag={editedTag} onClose={() => setEditedTag(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: space.sm,
    padding: space.md,
  },
});
