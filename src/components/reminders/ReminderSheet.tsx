import { REMINDER_NOTE_LIMIT } from "@rafta/core/records";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, FormField, Sheet } from "@/ui";
import { FireTimeField } from "./_components/FireTimeField";
import { useReminderForm } from "./_hooks/useReminderForm";

interface Props {
  /** Null creates a reminder that belongs to no item. */
  itemId: string | null;
  onClose(): void;
}

export function ReminderSheet({ itemId, onClose }: Props) {
  const { t } = useTranslation();
  const { control, submitForm, requestClose } = useReminderForm(
    itemId,
    onClose,
  );
  return (
    <Sheet
      title={t("reminders.add")}
      onClose={requestClose}
      footer={<Button label={t("common.save")} onPress={() => submitForm()} />}
    >
      <Controller
        control={control}
        name="fireAt"
        render={({ field, fieldState }) => (
          <FireTimeField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        multiline
        control={control}
        name="note"
        label={t("reminders.note")}
        placeholder={t("reminders.notePlaceholder")}
        maxLength={REMINDER_NOTE_LIMIT}
      />
    </Sheet>
  );
}
