import type { Item } from "@rafta/core/records";
import { router } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PurchaseSheet } from "@/components/item";
import { AdBanner } from "@/components/pro";
import { ItemRow, TargetPrice } from "@/components/shelf";
import { useArchiveRead } from "@/hooks/useArchive";
import { useClearFiltersAfterAdding } from "@/hooks/useClearFiltersAfterAdding";
import type { Archive } from "@/lib/archive";
import { space } from "@/theme";
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  Text,
} from "@/ui";
import { EmptyWishlist } from "./_components/EmptyWishlist";

const NEWEST_FIRST = { by: "added", descending: true } as const;

const countWishlistItems = (archive: Archive) => archive.countItems("wishlist");
const openAddScreen = () => router.navigate("/add?status=wishlist");

export function WishlistScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const clearSearch = useCallback(() => setSearchText(""), []);
  useClearFiltersAfterAdding("wishlist", clearSearch);
  const [purchasedItem, setPurchasedItem] = useState<Item | null>(null);
  const hasItems = useArchiveRead(countWishlistItems) > 0;
  const matches = useArchiveRead(
    useCallback(
      (archive: Archive) =>
        archive.findItems({
          status: "wishlist",
          text: searchText,
          sort: NEWEST_FIRST,
        }),
      [searchText],
    ),
  );

  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <ItemRow
        item={item}
        onPress={() => router.navigate(`/item/${item.id}`)}
        end={
          <Button
            compact
            kind="secondary"
            label={t("wishlist.gotIt")}
            accessibilityHint={item.title}
            onPress={() => setPurchasedItem(item)}
          />
        }
      >
        <TargetPrice item={item} />
      </ItemRow>
    ),
    [t],
  );

  return (
    <Screen
      tab
      fixed
      title={t("common.tabs.wishlist")}
      actions={
        hasItems && (
          <IconButton
            icon="add"
            color="onFill"
            label={t("wishlist.add")}
            onPress={openAddScreen}
          />
        )
      }
      below={
        hasItems && (
          <SearchField
            value={searchText}
            onChange={setSearchText}
            placeholder={t("wishlist.search")}
          />
        )
      }
    >
      {hasItems ? (
        <PagedList
          rows={matches}
          resetKey={searchText}
          renderItem={renderItem}
          keyboardDismissMode="on-drag"
          ListHeaderComponent={
            <Text variant="small" color="muted" style={styles.count}>
              {t("common.items", { count: matches.length })}
            </Text>
          }
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t("wishlist.noMatches.title")}
              message={t("wishlist.noMatches.message")}
            />
          }
        />
      ) : (
        <EmptyWishlist onAdd={openAddScreen} />
      )}
      <AdBanner />
      {purchasedItem && (
        <PurchaseSheet
          item={purchasedItem}
          onClose={() => setPurchasedItem(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.xs, paddingBottom: space.sm },
});
