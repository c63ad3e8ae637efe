import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useKept } from "@/hooks/useKept";
import { lastItemTypeSlot } from "@/lib/lastItemType";
import { Column, Menu, MenuTile, Screen, SectionHeading } from "@/ui";
import { ScanTile } from "./_components/ScanTile";
import { StatusSwitch } from "./_components/StatusSwitch";
import { TrayBanner } from "./_components/TrayBanner";
import { TypeGrid } from "./_components/TypeGrid";
import { useAddTarget } from "./_hooks/useAddTarget";

export function AddScreen() {
  const { t } = useTranslation();
  const { status } = useAddTarget();
  const [type, setType] = useKept(lastItemTypeSlot);

  function openMethod(pathname: "/scan" | "/type-code" | "/item/new") {
    router.navigate({ pathname, params: { type, status } });
  }

  return (
    <Screen
      tab
      title={t("common.tabs.add")}
      below={
        <StatusSwitch
          value={status}
          onChange={(value) => router.setParams({ status: value })}
        />
      }
    >
      <TrayBanner />
      <Column gap="sm">
        <SectionHeading title={t("quickAdd.add.typeHeading")} />
        <TypeGrid value={type} onChange={setType} />
      </Column>
      <Column gap="sm">
        <SectionHeading title={t("quickAdd.add.methodHeading")} />
        <ScanTile onPress={() => openMethod("/scan")} />
        <Menu>
          <MenuTile
            icon="keypad"
            label={t("scanner.typeCode")}
            detail={t("quickAdd.add.typeCodeDetail")}
            onPress={() => openMethod("/type-code")}
          />
          <MenuTile
            icon="create"
            label={t("quickAdd.add.manual")}
            detail={t("quickAdd.add.manualDetail")}
            onPress={() => openMethod("/item/new")}
          />
        </Menu>
      </Column>
    </Screen>
  );
}
