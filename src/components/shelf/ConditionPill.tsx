import type { Condition } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { Pill } from "@/ui";
import { CONDITION_TINTS } from "./_lib/appearance";

export function ConditionPill({ condition }: { condition: Condition }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`common.conditions.${condition}`)}
      tint={CONDITION_TINTS[condition]}
    />
  );
}
