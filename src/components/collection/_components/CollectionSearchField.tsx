import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { IconButton, SearchField } from "@/ui";
import { setSearchText, useFilterStore } from "../_hooks/useFilterStore";

export function CollectionSearchField() {
  const { t } = useTranslation();
  const searchText = useFilterStore((state) => state.searchText);
  return (
    <SearchField
      value={searchText}
      onChange={setSearchText}
      placeholder={t("collection.searchPlaceholder")}
      end={
        <IconButton
          icon="barcode-outline"
          color="accent"
          label={t("collection.scanToCheck")}
          onPress={() => router.navigate("/check")}
        />
      }
    />
  );
}
