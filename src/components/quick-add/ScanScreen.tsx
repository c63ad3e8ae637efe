import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Scanner, useSingleScan, type Scan } from "@/components/scanner";
import { space } from "@/theme";
import { Button, Row, Screen } from "@/ui";
import { BatchModeSwitch, ReviewButton } from "./_components/BatchControls";
import { EditRowSheet } from "./_components/EditRowSheet";
import { LatestScan } from "./_components/LatestScan";
import { useCodeEntry } from "./_hooks/useCodeEntry";

export function ScanScreen() {
  const { t } = useTranslation();
  const {
    target,
    isBatchMode,
    setIsBatchMode,
    openForm,
    switchMethod,
    addToTray,
  } = useCodeEntry();
  const handleSingleScan = useSingleScan((code) => {
    // The user may have turned on Keep scanning while the add-on was being read.
    if (isBatchMode) addToTray(code);
    else openForm(code);
  });
  const [editedRowId, setEditedRowId] = useState<string | null>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function handleScan(scan: Scan) {
    if (isBatchMode) addToTray(scan.code, scan.fullCode);
    else handleSingleScan(scan);
  }

  return (
    <Screen
      fixed
      title={t("scanner.title")}
      footer={
        <>
          <BatchModeSwitch isOn={isBatchMode} onChange={setIsBatchMode} />
          <Row wrap>
            <Button
              grow
              kind="secondary"
              icon="keypad-outline"
              label={t("scanner.typeCode")}
              onPress={() => switchMethod("/type-code")}
            />
            <ReviewButton kind="primary" />
          </Row>
        </>
      }
    >
      <Scanner
        type={target.type}
        isPaused={isKeyboardVisible || editedRowId !== null}
        onScan={handleScan}
      >
        {isBatchMode && (
          <View style={styles.latestScan}>
            <LatestScan onEdit={setEditedRowId} />
          </View>
        )}
      </Scanner>
      {editedRowId && (
        <EditRowSheet
          rowId={editedRowId}
          onClose={() => setEditedRowId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ latestScan: { padding: space.sm } });
