import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Scanner, type Scan } from "@/components/scanner";
import { Button, Screen } from "@/ui";
import { AttachCodeSheet } from "./_components/AttachCodeSheet";
import { CheckResultPanel } from "./_components/CheckResultPanel";
import { TypeCodeSheet } from "./_components/TypeCodeSheet";

export function CheckScreen() {
  const { t } = useTranslation();
  /** `id` tells two scans of one code apart, as with two issues of a series. */
  const [check, setCheck] = useState<{ id: string; code: string } | null>(null);
  const [openSheet, setOpenSheet] = useState<"typeCode" | "attach" | null>(
    null,
  );
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const closeSheet = () => setOpenSheet(null);

  async function handleScan(scan: Scan) {
    const id = randomUUID();
    setCheck({ id, code: scan.code });
    const code = await scan.fullCode;
    setCheck((current) => (current?.id === id ? { id, code } : current));
  }

  function handleTypedCode(code: string) {
    setCheck({ id: randomUUID(), code });
    closeSheet();
  }

  return (
    <Screen
      bleed
      title={t("quickAdd.check.title")}
      footer={
        <Button
          kind="secondary"
          icon="keypad-outline"
          label={t("scanner.typeCode")}
          onPress={() => setOpenSheet("typeCode")}
        />
      }
    >
      <Scanner
        // Any UPC may be a comic's, so the scanner always looks for an add-on.
        type="comic"
        isCompact={check !== null}
        isPaused={isKeyboardVisible || openSheet !== null}
        onScan={handleScan}
      />
      {check && (
        <CheckResultPanel
          key={check.id}
          code={check.code}
          onSearch={() => setOpenSheet("attach")}
        />
      )}
      {openSheet === "typeCode" && (
        <TypeCodeSheet onSubmit={handleTypedCode} onClose={closeSheet} />
      )}
      {openSheet === "attach" && check && (
        <AttachCodeSheet code={check.code} onClose={closeSheet} />
      )}
    </Screen>
  );
}
