import type { Item } from "@rafta/core/records";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { PurchaseSheet } from "@/components/item";
import { Scanner, type Scan } from "@/components/scanner";
import { Button, Screen } from "@/ui";
import { AttachCodeSheet } from "./_components/AttachCodeSheet";
import { CheckResultPanel } from "./_components/CheckResultPanel";
import { TypeCodeSheet } from "./_components/TypeCodeSheet";

type OpenSheet =
  | { name: "typeCode" }
  | { name: "attach"; code: string }
  | { name: "purchase"; item: Item };

export function CheckScreen() {
  const { t } = useTranslation();
  /** `id` tells two scans of one code apart, as with two issues of a series. */
  const [check, setCheck] = useState<{ id: string; code: string } | null>(null);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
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
          onPress={() => setOpenSheet({ name: "typeCode" })}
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
          onSearch={() => setOpenSheet({ name: "attach", code: check.code })}
          onPurchase={(item) => setOpenSheet({ name: "purchase", item })}
        />
      )}
      {openSheet?.name === "typeCode" && (
        <TypeCodeSheet onSubmit={handleTypedCode} onClose={closeSheet} />
      )}
      {openSheet?.name === "attach" && (
        <AttachCodeSheet code={openSheet.code} onClose={closeSheet} />
      )}
      {openSheet?.name === "purchase" && (
        <PurchaseSheet item={openSheet.item} onClose={closeSheet} />
      )}
    </Screen>
  );
}
