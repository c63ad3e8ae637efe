import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { showSaveFailure } from "@/hooks/write";
import type { Progress } from "@/lib/archive";
import { Button, ProgressBar } from "@/ui";

interface Props extends Omit<ComponentProps<typeof Button>, "onPress"> {
  runWrite(onProgress: Progress): Promise<void>;
}

/** Runs a long write under a progress bar. It owns the progress state, so updates render nothing else. */
export function ProgressButton({ runWrite, busy, ...buttonProps }: Props) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState({ done: 0, total: 1 });
  const { isRunning, runTask } = useExclusiveTask();

  function startWrite() {
    void runTask(() => {
      setProgress({ done: 0, total: 1 });
      return runWrite((done, total) => setProgress({ done, total })).catch(
        showSaveFailure,
      );
    });
  }

  return (
    <>
      {isRunning && <ProgressBar label={t("common.saving")} {...progress} />}
      <Button {...buttonProps} busy={busy || isRunning} onPress={startWrite} />
    </>
  );
}
