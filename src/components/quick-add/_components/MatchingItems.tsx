import { fold } from "@rafta/core/text";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ConditionPill, ItemRow, WishlistPill } from "@/components/shelf";
import { space } from "@/theme";
import { Button, Column, Pill, Row, SearchField, Text } from "@/ui";
import { useAttachCode } from "../_hooks/useAttachCode";
import type { CheckResult } from "../_lib/checkCode";

const PAGE_SIZE = 10;

interface Props {
  code: string;
  result: CheckResult;
}

/** The items behind a verdict. An assortment's code can have hundreds, so they are paged and searchable. */
export function MatchingItems({ code, result: { verdict, items } }: Props) {
  const { t } = useTranslation();
  const attachCode = useAttachCode(code);
  const [searchText, setSearchText] = useState("");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;

  const isUnconfirmed =
    verdict === "probablyOwned" || verdict === "probablyWishlist";
  const searchKey = fold(searchText.trim());
  const filteredItems = searchKey
    ? items.filter(({ title }) => fold(title).includes(searchKey))
    : items;
  return (
    <Column gap="sm">
      {verdict === "assortment" && items.length > PAGE_SIZE && (
        <SearchField value={searchText} onChange={setSearchText} />
      )}
      {filteredItems.length === 0 && (
        <Text center variant="small" color="muted">
          {t("quickAdd.attach.emptyTitle")}
        </Text>
      )}
      <Column gap="none" style={styles.list}>
        {filteredItems.slice(0, visibleCount).map((item) => (
          <Column key={item.id} gap="none">
            <ItemRow
              item={item}
              onPress={() => router.navigate(`/item/${item.id}`)}
            >
              <Row wrap gap="xs">
                {item.status === "owned" ? (
                  <Pill
                    label={t("quickAdd.check.copies", { count: item.quantity })}
                  />
                ) : (
                  <WishlistPill />
                )}
                {item.condition && <ConditionPill condition={item.condition} />}
              </Row>
            </ItemRow>
            {isUnconfirmed && item.code === null && (
              <Button
                compact
                icon="link"
                label={t("quickAdd.attach.confirm")}
                aria-label={t("quickAdd.attach.toItem", { title: item.title })}
                onPress={() => attachCode(item)}
                style={styles.attach}
              />
            )}
          </Column>
        ))}
      </Column>
      {filteredItems.length > visibleCount && (
        <Button
          kind="quiet"
          label={t("quickAdd.check.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Cancels the last row's bottom margin.
  list: { marginBottom: -space.sm },
  attach: { marginBottom: space.sm },
});
