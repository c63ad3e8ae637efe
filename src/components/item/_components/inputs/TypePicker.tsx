import type { ItemType } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TYPE_ICONS } from "@/components/shelf";
import { radius, space, themedStyles } from "@/theme";
import { Icon, Text, Touchable } from "@/ui";

interface Props {
  types: readonly ItemType[];
  value: ItemType;
  onChange(type: ItemType): void;
}

/** A segmented control that stays on one row. */
export function TypePicker({ types, value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t("common.fields.type")}
      style={styles.track}
    >
      {types.map((type) => {
        const isSelected = type === value;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Icon
              name={TYPE_ICONS[type]}
              size={18}
              color={isSelected ? "onFill" : "muted"}
            />
            <Text
              center
              variant="caption"
              color={isSelected ? "onFill" : "text"}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.types.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    padding: 2,
    borderRadius: radius.tile,
    backgroundColor: colors.sunken,
  },
  segment: {
    minWidth: 50,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.xs + 2,
    borderRadius: radius.cover,
  },
  selected: { backgroundColor: colors.fill },
}));
