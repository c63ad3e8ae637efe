import { useEffect } from "react";
import { DraftRunner } from "@/components/item";
import { ProRunner } from "@/components/pro";
import { TrayRunner } from "@/components/quick-add";
import { ReminderRunner } from "@/components/reminders";
import { SnapshotRunner } from "@/components/stats";
import { SyncRunner } from "@/components/sync";
import { useArchive } from "@/hooks/useArchive";
import { useKept } from "@/hooks/useKept";
import { i18n, phoneLanguage } from "@/i18n";
import { languageSlot } from "@/lib/settings";

function LanguageRunner() {
  const archive = useArchive();
  const [chosen] = useKept(languageSlot);
  useEffect(() => {
    const language = chosen ?? phoneLanguage();
    archive.setLanguage(language);
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [archive, chosen]);
  return null;
}

/** Work that goes on whichever screen is in front. */
export function Runners() {
  return (
    <>
      <LanguageRunner />
      <DraftRunner />
      <ProRunner />
      <ReminderRunner />
      <TrayRunner />
      <SnapshotRunner />
      <SyncRunner />
    </>
  );
}
