import { randomUUID } from "expo-crypto";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Scan } from "@/components/scanner";
import { useDevice } from "@/hooks/useDevice";
import { showSaveFailure } from "@/hooks/write";
import { showSnack } from "@/ui";
import {
  appendRow,
  MAX_TRAY_ROWS,
  replaceRowCode,
  traySlot,
} from "../_lib/tray";
import { useAddTarget } from "./useAddTarget";

/** Shared by Scan and Type code: a code opens the form or, in batch mode, joins the tray. */
export function useCodeEntry() {
  const { t } = useTranslation();
  const { kept } = useDevice();
  const target = useAddTarget();
  const { mode } = useLocalSearchParams();
  const [isBatchMode, setIsBatchMode] = useState(mode === "batch");

  function openForm(code: string) {
    router.replace({ pathname: "/item/new", params: { ...target, code } });
  }

  /** Switches between the camera and the keyboard, keeping the target and the mode. */
  function switchMethod(pathname: "/scan" | "/type-code") {
    router.replace({
      pathname,
      params: { ...target, mode: isBatchMode ? "batch" : "single" },
    });
  }

  /** Returns false if the tray is full. */
  function addToTray(code: string, fullCode?: Scan["fullCode"]): boolean {
    if (kept.get(traySlot).length >= MAX_TRAY_ROWS) {
      showSnack({
        failure: true,
        message: t("quickAdd.tray.full", { count: MAX_TRAY_ROWS }),
      });
      return false;
    }
    const id = randomUUID();
    appendRow(kept, { ...target, id, code }).catch(showSaveFailure);
    fullCode
      ?.then(async (resolvedCode) => {
        if (resolvedCode !== code) await replaceRowCode(kept, id, resolvedCode);
      })
      .catch(showSaveFailure);
    return true;
  }

  return {
    target,
    isBatchMode,
    setIsBatchMode,
    openForm,
    switchMethod,
    addToTray,
  };
}
