import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useKept } from "@/hooks/useKept";
import { Button, Choice } from "@/ui";
import { traySlot } from "../_lib/tray";

interface SwitchProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function BatchModeSwitch({ isOn, onChange }: SwitchProps) {
  const { t } = useTranslation();
  const [rows] = useKept(traySlot);
  return (
    <Choice
      kind="switch"
      label={t("quickAdd.keepScanning")}
      detail={
        rows.length > 0
          ? t("quickAdd.tray.count", { count: rows.length })
          : t("quickAdd.keepScanningDetail")
      }
      checked={isOn}
      onChange={onChange}
    />
  );
}

export function ReviewButton({ kind }: { kind: "primary" | "secondary" }) {
  const { t } = useTranslation();
  const [rows] = useKept(traySlot);
  if (rows.length === 0) return null;
  return (
    <Button
      grow
      kind={kind}
      label={t("quickAdd.review.title")}
      onPress={() => router.navigate("/review")}
    />
  );
}
