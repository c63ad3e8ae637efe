import type { ItemType } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { TYPE_ICONS } from "@/components/shelf";
import { Chip, Chips } from "@/ui";

interface Props {
  types: readonly ItemType[];
  value: ItemType;
  onChange(type: ItemType): void;
}

export function TypePicker({ types, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Chips role="radiogroup" label={t("common.fields.type")}>
      {types.map((type) => (
        <Chip
          key={type}
          label={t(`common.types.${type}`)}
          icon={type === value ? TYPE_ICONS[type] : undefined}
          selected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </Chips>
  );
}
