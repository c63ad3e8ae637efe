import type { ItemType } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { Button, Sheet } from "@/ui";
import { useSingleScan } from "./_hooks/useSingleScan";
import { Scanner } from "./Scanner";

interface Props {
  type: ItemType;
  onScan(code: string): void;
  onClose(): void;
}

/** Scans one code for a form's Code field. */
export function ScannerSheet({ type, onScan, onClose }: Props) {
  const { t } = useTranslation();
  const handleScan = useSingleScan(onScan);
  return (
    <Sheet
      fixed
      title={t("scanner.title")}
      onClose={onClose}
      footer={
        <Button
          kind="secondary"
          icon="keypad-outline"
          label={t("scanner.typeCode")}
          onPress={onClose}
        />
      }
    >
      <Scanner type={type} onScan={handleScan} />
    </Sheet>
  );
}
