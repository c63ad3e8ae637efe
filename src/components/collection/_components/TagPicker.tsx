import { distinctTags } from "@rafta/core/item";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { Column, Text, TextField } from "@/ui";
import { MultiSelectChips } from "./MultiSelectChips";

const MAX_VISIBLE_TAGS = 12;

interface Props {
  selectedTags: readonly string[];
  onChange(selectedTags: string[]): void;
}

/** Selects among existing tags. A search field appears when not all of them fit. */
export function TagPicker({ selectedTags, onChange }: Props) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const matchingTags = useArchiveRead(
    useCallback(
      (archive: Archive) =>
        archive
          .listUsedValues("tags", {
            typed: searchText,
            limit: MAX_VISIBLE_TAGS,
          })
          .map(({ value }) => value),
      [searchText],
    ),
  );
  const options = distinctTags([...matchingTags, ...selectedTags]);
  const isSearchable =
    searchText !== "" || matchingTags.length === MAX_VISIBLE_TAGS;
  return (
    <Column gap="xs">
      {isSearchable && (
        <TextField
          hideLabel
          icon="search"
          label={t("collection.tags.search")}
          placeholder={t("collection.tags.search")}
          autoCapitalize="none"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {options.length > 0 ? (
        <MultiSelectChips
          label={t("common.fields.tags")}
          options={options}
          selectedValues={selectedTags}
          getLabel={(tag) => tag}
          onChange={onChange}
        />
      ) : (
        <Text variant="small" color="muted">
          {t(
            searchText
              ? "collection.tags.noResults"
              : "collection.tags.emptyTitle",
          )}
        </Text>
      )}
    </Column>
  );
}
