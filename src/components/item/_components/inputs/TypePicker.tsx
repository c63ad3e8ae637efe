import type { ItemType } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { TYPE_ICONS } from "@/components/shelf";
import { SegmentedControl } from "@/ui";

interface Props {
  types: readonly ItemType[];
  value: ItemType;
  onChange(type: ItemType): void;
}

export function TypePicker({ types, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t("common.fields.type")}
      options={types}
      value={value}
      getLabel={(type) => t(`common.types.${type}`)}
      getIcon={(type) => TYPE_ICONS[type]}
      onChange={onChange}
    />
  );
}
