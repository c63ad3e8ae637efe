import { formatMoney } from "@rafta/core/money";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDevice } from "@/hooks/useDevice";
import { useKept } from "@/hooks/useKept";
import { showSaveFailure } from "@/hooks/write";
import { useLanguage } from "@/i18n";
import { space } from "@/theme";
import { Button, Column, Menu, MenuTile, Notice, SectionHeading } from "@/ui";
import { batchInputSlot, traySlot } from "../_lib/tray";
import { retryTrayLookups } from "../_lib/trayLookups";

interface Props {
  price: string | null;
  currency: string;
  onEditBatchFields(): void;
}

export function ReviewHeader({ price, currency, onEditBatchFields }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { kept } = useDevice();
  const [rows] = useKept(traySlot);
  const [{ condition, tags }] = useKept(batchInputSlot);
  const summary = [
    condition && t(`common.conditions.${condition}`),
    price && formatMoney(price, currency, language),
    tags.join(", "),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Column gap="lg" style={styles.header}>
      {rows.some(({ lookupStatus }) => lookupStatus === "unreachable") && (
        <Notice
          tint="warning"
          icon="cloud-offline"
          message={t("quickAdd.review.offline")}
        >
          <Button
            compact
            kind="secondary"
            label={t("common.retry")}
            onPress={() => retryTrayLookups(kept).catch(showSaveFailure)}
          />
        </Notice>
      )}
      <Menu>
        <MenuTile
          icon="pricetags"
          label={t("quickAdd.review.applyToAll")}
          detail={summary || t("quickAdd.review.applyToAllDetail")}
          onPress={onEditBatchFields}
        />
      </Menu>
      <SectionHeading
        title={t("quickAdd.tray.count", { count: rows.length })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs, paddingBottom: space.sm },
});
