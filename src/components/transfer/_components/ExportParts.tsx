import { useTranslation } from "react-i18next";
import type { ExportPart } from "@/lib/transfer";
import { Menu, MenuTile, Notice } from "@/ui";

interface Props {
  parts: readonly ExportPart[];
  sharedIndexes: readonly number[];
  onShare(partIndex: number): void;
}

export function ExportParts({ parts, sharedIndexes, onShare }: Props) {
  const { t } = useTranslation();
  const count = parts.length;
  return (
    <>
      <Notice message={t("transfer.export.partsMessage", { count })} />
      <Menu title={t("transfer.export.partsTitle")}>
        {parts.map(({ fileName, items }, index) => (
          <MenuTile
            key={fileName}
            icon={sharedIndexes.includes(index) ? "checkmark" : "share-outline"}
            label={t("transfer.export.part", { number: index + 1, count })}
            detail={t("common.items", { count: items.length })}
            onPress={() => onShare(index)}
          />
        ))}
      </Menu>
    </>
  );
}
