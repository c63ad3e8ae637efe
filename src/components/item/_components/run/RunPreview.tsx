import { describeRuns } from "@rafta/core/numbering";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Section, Text } from "@/ui";
import type { RunForm } from "../../_hooks/useRunForm";
import { NumberGrid } from "./NumberGrid";

const COLLAPSED_ENTRY_COUNT = 30;

export function RunPreview({ form }: { form: RunForm }) {
  const { t } = useTranslation();
  const { values, plan, updateValues } = form;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded
    ? plan.entries
    : plan.entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const existingNumbers = plan.entries
    .filter((entry) => entry.isExisting)
    .map((entry) => entry.number);
  const wishlistNumbers = plan.entries
    .filter((entry) => entry.isOnWishlist && !entry.isExisting)
    .map((entry) => entry.number);
  const firstAndLastTitles = [
    ...new Set([plan.items[0]?.title, plan.items.at(-1)?.title]),
  ];
  return (
    <Section title={t(`item.run.preview.${values.status}`)}>
      {plan.items.length > 0 && !plan.errors.seriesName && (
        <Text variant="label">{firstAndLastTitles.join(" … ")}</Text>
      )}
      {existingNumbers.length > 0 && (
        <Text variant="small" color="muted">
          {t(`item.run.existing.${values.status}`, {
            numbers: describeRuns(existingNumbers),
          })}
        </Text>
      )}
      {wishlistNumbers.length > 0 && (
        <Text variant="small" color="muted">
          {t("item.alsoOnWishlist", {
            items: `#${describeRuns(wishlistNumbers)}`,
          })}
        </Text>
      )}
      <NumberGrid
        entries={visibleEntries}
        onToggle={({ number, isSelected }) =>
          updateValues({
            selection: { ...values.selection, [number]: !isSelected },
          })
        }
      />
      {visibleEntries.length < plan.entries.length && (
        <Button
          compact
          kind="quiet"
          label={t("item.run.showAll", { count: plan.entries.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
