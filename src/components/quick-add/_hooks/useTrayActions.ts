import { useTranslation } from "react-i18next";
import { useDevice } from "@/hooks/useDevice";
import { showSaveFailure, runWrite } from "@/hooks/write";
import { removeRows, updateRow, type TrayRow } from "../_lib/tray";

export function useTrayActions() {
  const { t } = useTranslation();
  const { kept } = useDevice();
  return {
    editRow(row: TrayRow, edits: TrayRow["edits"]) {
      updateRow(kept, row.id, { edits: { ...row.edits, ...edits } }).catch(
        showSaveFailure,
      );
    },
    setDuplicateAction(
      row: TrayRow,
      duplicateAction: TrayRow["duplicateAction"],
    ) {
      updateRow(kept, row.id, { duplicateAction }).catch(showSaveFailure);
    },
    removeWithUndo(ids: string[]) {
      void runWrite(
        () => removeRows(kept, ids),
        t("quickAdd.tray.removed", { count: ids.length }),
      );
    },
  };
}
