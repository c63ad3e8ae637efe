import { STATUSES } from "@rafta/core/item";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useKept } from "@/hooks/useKept";
import { lastItemTypeSlot } from "@/lib/lastItemType";
import { Column, Row, Screen, SectionHeading, SegmentedControl } from "@/ui";
import { MethodTile } from "./_components/MethodTile";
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
        <SegmentedControl
          surface="header"
          label={t("common.fields.status")}
          options={STATUSES}
          value={status}
          getLabel={(option) => t(`quickAdd.add.status.${option}`)}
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
        <MethodTile
          isPrimary
          icon="barcode-outline"
          label={t("scanner.title")}
          detail={t("quickAdd.add.scanDetail")}
          onPress={() => openMethod("/scan")}
        />
        <Row>
          <MethodTile
            icon="keypad-outline"
            label={t("scanner.typeCode")}
            onPress={() => openMethod("/type-code")}
          />
          <MethodTile
            icon="create-outline"
            label={t("quickAdd.add.manual")}
            onPress={() => openMethod("/item/new")}
          />
        </Row>
      </Column>
    </Screen>
  );
}
