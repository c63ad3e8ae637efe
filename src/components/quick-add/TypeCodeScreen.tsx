import { readCode } from "@rafta/core/codes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, IconButton, Row, Screen } from "@/ui";
import { BatchModeSwitch, ReviewButton } from "./_components/BatchControls";
import { CodeInput } from "./_components/CodeInput";
import { EditRowSheet } from "./_components/EditRowSheet";
import { LatestScan } from "./_components/LatestScan";
import { useCodeEntry } from "./_hooks/useCodeEntry";

export function TypeCodeScreen() {
  const { t } = useTranslation();
  const {
    target,
    isBatchMode,
    setIsBatchMode,
    openForm,
    switchMethod,
    addToTray,
  } = useCodeEntry();
  const [codeText, setCodeText] = useState("");
  const [editedRowId, setEditedRowId] = useState<string | null>(null);

  function submitCode(text: string) {
    const { code } = readCode(text);
    if (!code) return;
    if (!isBatchMode) openForm(code);
    else if (addToTray(code)) setCodeText("");
  }

  return (
    <Screen
      title={t("scanner.typeCode")}
      actions={
        <IconButton
          icon="camera-outline"
          color="onFill"
          label={t("scanner.title")}
          onPress={() => switchMethod("/scan")}
        />
      }
      footer={
        <Row wrap>
          <ReviewButton kind="secondary" />
          <Button
            grow
            label={t("quickAdd.typeCode.lookUp")}
            disabled={codeText.trim() === ""}
            onPress={() => submitCode(codeText)}
          />
        </Row>
      }
    >
      <Card>
        <CodeInput
          hint={t(
            target.type === "comic"
              ? "quickAdd.typeCode.comicHint"
              : "quickAdd.typeCode.hint",
          )}
          value={codeText}
          onChange={setCodeText}
          onSubmit={submitCode}
        />
        <BatchModeSwitch isOn={isBatchMode} onChange={setIsBatchMode} />
      </Card>
      {isBatchMode && <LatestScan onEdit={setEditedRowId} />}
      {editedRowId && (
        <EditRowSheet
          rowId={editedRowId}
          onClose={() => setEditedRowId(null)}
        />
      )}
    </Screen>
  );
}
