import { CONDITIONS, ITEM_TYPES } from "@rafta/core/item";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { Button, Choice, Column, Row, SectionHeading, Sheet } from "@/ui";
import { updateFilters, useFilterStore } from "../../_hooks/useFilterStore";
import { usePriceRangeInput } from "../../_hooks/usePriceRangeInput";
import { NO_FILTERS } from "../../_lib/filters";
import { MultiSelectChips } from "../MultiSelectChips";
import { TagPicker } from "../TagPicker";
import { PriceRangeFields } from "./PriceRangeFields";

function FilterGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Column gap="xs">
      <SectionHeading title={title} />
      {children}
    </Column>
  );
}

export function FilterSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { searchText, filters: appliedFilters } = useFilterStore();
  const [draft, setDraft] = useState(appliedFilters);
  const priceInput = usePriceRangeInput(appliedFilters.price);
  const filters = useMemo(
    () => ({ ...draft, price: priceInput.range }),
    [draft, priceInput.range],
  );
  const matchCount = useArchiveRead(
    useCallback(
      (archive: Archive) =>
        archive.findItems({ ...filters, status: "owned", text: searchText })
          .length,
      [filters, searchText],
    ),
  );

  function clearDraft() {
    setDraft(NO_FILTERS);
    priceInput.updateInput({ minText: "", maxText: "" });
  }

  function applyDraft() {
    onClose();
    updateFilters(filters);
  }

  return (
    <Sheet
      title={t("collection.filter.title")}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            kind="secondary"
            label={t("collection.filter.clear")}
            onPress={clearDraft}
          />
          <Button
            grow
            label={t("collection.filter.apply", { count: matchCount })}
            disabled={Boolean(priceInput.minError ?? priceInput.maxError)}
            onPress={applyDraft}
          />
        </Row>
      }
    >
      <FilterGroup title={t("common.fields.type")}>
        <MultiSelectChips
          label={t("common.fields.type")}
          options={ITEM_TYPES}
          selectedValues={draft.types}
          getLabel={(type) => t(`common.types.${type}`)}
          onChange={(types) => setDraft({ ...draft, types })}
        />
      </FilterGroup>
      <FilterGroup title={t("common.fields.condition")}>
        <MultiSelectChips
          label={t("common.fields.condition")}
          options={CONDITIONS}
          selectedValues={draft.conditions}
          getLabel={(condition) => t(`common.conditions.${condition}`)}
          onChange={(conditions) => setDraft({ ...draft, conditions })}
        />
      </FilterGroup>
      <FilterGroup title={t("common.fields.tags")}>
        <TagPicker
          selectedTags={draft.tags}
          onChange={(tags) => setDraft({ ...draft, tags })}
        />
      </FilterGroup>
      <PriceRangeFields {...priceInput} />
      <Choice
        kind="switch"
        label={t("collection.filter.favoritesOnly")}
        checked={draft.favorite === true}
        onChange={(isChecked) =>
          setDraft({ ...draft, favorite: isChecked ? true : undefined })
        }
      />
    </Sheet>
  );
}
