import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useKept } from "@/hooks/useKept";
import { Menu, MenuTile } from "@/ui";
import { traySlot } from "../_lib/tray";

/** Links to Review while the tray has rows. */
export function TrayBanner() {
  const { t } = useTranslation();
  const [rows] = useKept(traySlot);
  if (rows.length === 0) return null;
  return (
    <Menu>
      <MenuTile
        icon="file-tray-full"
        label={t("quickAdd.review.title")}
        detail={t("quickAdd.tray.count", { count: rows.length })}
        onPress={() => router.navigate("/review")}
      />
    </Menu>
  );
}
