import { zodResolver } from "@hookform/resolvers/zod";
import { reminderSchema } from "@rafta/core/records";
import { isFuture } from "date-fns/isFuture";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useArchive } from "@/hooks/useArchive";
import { runWrite } from "@/hooks/write";
import { useServices } from "@/services/context";
import { ask } from "@/ui";
import { getDefaultFireTime } from "../_lib/fireTime";
import { showAlarmFailure } from "../_lib/showAlarmFailure";
import { requestPermission } from "./useNotificationPermission";

export function useReminderForm(itemId: string | null, onClose: () => void) {
  const { t } = useTranslation();
  const { alarms } = useServices();
  const archive = useArchive();
  // One id per form makes a repeated submit idempotent.
  const [id] = useState(() => randomUUID());
  const { control, getValues, handleSubmit } = useForm({
    defaultValues: { fireAt: getDefaultFireTime(new Date()), note: "" },
    resolver: zodResolver(
      z.object({
        fireAt: z.date().refine(isFuture, t("reminders.notInFuture")),
        note: reminderSchema.shape.note.trim(),
      }),
    ),
  });

  const submitForm = handleSubmit(async ({ fireAt, note }) => {
    const reminder = {
      id,
      itemId,
      note,
      fireAt: fireAt.getTime(),
      done: false,
    };
    const isSaved = await runWrite(
      () => archive.saveRecords({ reminders: [reminder] }),
      t("reminders.saved"),
    );
    if (!isSaved) return;
    onClose();
    await requestPermission(alarms).catch(showAlarmFailure);
  });

  async function requestClose() {
    const canDiscard =
      getValues("note").trim() === "" ||
      (await ask({
        title: t("reminders.discard.title"),
        answers: [
          {
            value: true,
            label: t("reminders.discard.confirm"),
            kind: "danger",
          },
        ],
        cancelLabel: t("reminders.discard.cancel"),
      }));
    if (canDiscard) onClose();
  }

  return { control, submitForm, requestClose };
}
