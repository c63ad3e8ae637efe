import { formatMoney } from "@rafta/core/money";
import { useTranslation } from "react-i18next";
import { useLanguage } from "@/i18n";
import { Chip, Chips } from "@/ui";
import { updateFilters, useFilterStore } from "../../_hooks/useFilterStore";
import { toggleValue, type Filters } from "../../_lib/filters";

interface ActiveFilter {
  label: string;
  /** The change that removes this filter. */
  removal: Partial<Filters>;
}

function useActiveFilters(): ActiveFilter[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { types, conditions, tags, favorite, price } = useFilterStore(
    (state) => state.filters,
  );
  // `TypeChips` already shows a single selected type.
  const listedTypes = types.length > 1 ? types : [];
  const activeFilters: ActiveFilter[] = [
    ...listedTypes.map((type) => ({
      label: t(`common.types.${type}`),
      removal: { types: toggleValue(types, type) },
    })),
    ...conditions.map((condition) => ({
      label: t(`common.conditions.${condition}`),
      removal: { conditions: toggleValue(conditions, condition) },
    })),
    ...tags.map((tag) => ({
      label: tag,
      removal: { tags: toggleValue(tags, tag) },
    })),
  ];
  if (favorite) {
    activeFilters.push({
      label: t("collection.filter.favorites"),
      removal: { favorite: undefined },
    });
  }
  if (price) {
    const minimum = formatMoney(price.min ?? "0.00", price.currency, language);
    const maximum =
      price.max && formatMoney(price.max, price.currency, language);
    activeFilters.push({
      label: maximum ? `${minimum} – ${maximum}` : `${minimum}+`,
      removal: { price: undefined },
    });
  }
  return activeFilters;
}

export function AppliedFilterChips() {
  const { t } = useTranslation();
  const activeFilters = useActiveFilters();
  if (activeFilters.length === 0) return null;
  return (
    <Chips scroll inset label={t("collection.filter.active")}>
      {activeFilters.map(({ label, removal }, index) => (
        <Chip
          key={index}
          tinted
          label={label}
          aria-label={t("collection.filter.remove", { label })}
          endIcon="close"
          onPress={() => updateFilters(removal)}
        />
      ))}
    </Chips>
  );
}
