import { useTranslation } from "react-i18next";
import { Button, Screen } from "@/ui";
import { DraftGuard } from "./_components/DraftGuard";
import { RunPreview } from "./_components/run/RunPreview";
import { RunSeriesSection } from "./_components/run/RunSeriesSection";
import { RunSharedSection } from "./_components/run/RunSharedSection";
import { useRunForm } from "./_hooks/useRunForm";

export function RunScreen() {
  const { t } = useTranslation();
  const form = useRunForm();
  const { values, plan } = form;
  const hasInput = [
    values.seriesName,
    values.numbers,
    values.maker,
    values.price,
    values.tags,
  ].some((value) => value.length > 0);
  return (
    <Screen
      title={t("item.run.title")}
      footer={
        <Button
          label={t("item.run.submit", { count: plan.items.length })}
          busy={form.isSubmitting}
          onPress={form.submitRun}
        />
      }
    >
      <DraftGuard handle={form.draftHandle} draft={hasInput ? values : null} />
      <RunSeriesSection form={form} />
      {plan.entries.length > 0 && <RunPreview form={form} />}
      <RunSharedSection form={form} />
    </Screen>
  );
}
