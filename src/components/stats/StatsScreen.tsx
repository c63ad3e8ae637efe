import { CONDITIONS, ITEM_TYPES } from "@rafta/core/item";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { CONDITION_TINTS, TYPE_ICONS } from "@/components/shelf";
import { useArchiveRead } from "@/hooks/useArchive";
import type { Archive } from "@/lib/archive";
import { Button, EmptyState, Screen } from "@/ui";
import { Breakdown, type SubtotalRow } from "./_components/Breakdown";
import { TotalsCard } from "./_components/TotalsCard";
import { ValueChart } from "./_components/ValueChart";

const selectSummary = (archive: Archive) => archive.getSummary();

export function StatsScreen() {
  const { t } = useTranslation();
  const summary = useArchiveRead(selectSummary);

  const typeRows = ITEM_TYPES.map((type) => ({
    label: t(`common.types.${type}`),
    tint: type,
    icon: TYPE_ICONS[type],
    totals: summary.byType[type],
  }));
  const conditionRows: SubtotalRow[] = [
    ...CONDITIONS.map((condition) => ({
      label: t(`common.conditions.${condition}`),
      tint: CONDITION_TINTS[condition],
      totals: summary.byCondition[condition],
    })),
    {
      label: t("stats.noCondition"),
      tint: "neutral",
      totals: summary.byCondition.none,
    },
  ];

  return (
    <Screen tab title={t("common.tabs.stats")}>
      <TotalsCard totals={summary} />
      {summary.count === 0 ? (
        <EmptyState
          icon="stats-chart-outline"
          title={t("stats.empty.title")}
          message={t("stats.empty.message")}
        >
          <Button
            icon="add"
            label={t("stats.empty.add")}
            onPress={() => router.navigate("/add")}
          />
        </EmptyState>
      ) : (
        <>
          <ValueChart />
          <Breakdown title={t("stats.byType")} rows={typeRows} />
          <Breakdown title={t("stats.byCondition")} rows={conditionRows} />
        </>
      )}
    </Screen>
  );
}
