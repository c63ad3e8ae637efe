import { useSegments } from "expo-router";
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
import { dismissUndoSnack } from "@/ui";

/** The screens that a save opens to show its result. */
const RESULT_ROUTES = ["(tabs)", "(tabs)/wishlist", "item/[id]"];

/** Hides Undo on navigation to a screen outside `RESULT_ROUTES`, where it would only cover a control. */
function UndoRunner() {
  const route = useSegments().join("/");
  useEffect(() => {
    if (!RESULT_ROUTES.includes(route)) dismissUndoSnack();
  }, [route]);
  return null;
}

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
      <UndoRunner />
      <DraftRunner />
      <ProRunner />
      <ReminderRunner />
      <TrayRunner />
      <SnapshotRunner />
      <SyncRunner />
    </>
  );
}
