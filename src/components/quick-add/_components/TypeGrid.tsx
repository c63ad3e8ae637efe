import { ITEM_TYPES, type ItemType } from "@rafta/core/item";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { TYPE_ICONS } from "@/components/shelf";
import { radius, space, themedStyles } from "@/theme";
import { Icon, IconDisc, Text, Touchable } from "@/ui";
import { useIsTallScreen } from "../_hooks/useIsTallScreen";

/** Fits three tiles in a row on a 320-point screen at the default font scale. */
const MIN_TILE_WIDTH = 88;

interface Props {
  value: ItemType;
  onChange(type: ItemType): void;
}

export function TypeGrid({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_TILE_WIDTH * fontScale;
  const isTallScreen = useIsTallScreen();
  return (
    <View
      role="radiogroup"
      aria-label={t("common.fields.type")}
      style={styles.grid}
    >
      {ITEM_TYPES.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[
            styles.tile,
            { minWidth },
            isTallScreen && styles.tallTile,
            type === value && styles.selected,
          ]}
        >
          <IconDisc
            icon={TYPE_ICONS[type]}
            tint={type}
            size={isTallScreen ? 48 : 36}
          />
          <Text center variant={isTallScreen ? "label" : "caption"}>
            {t(`common.types.${type}`)}
          </Text>
          {type === value && (
            <View style={styles.checkmark}>
              <Icon name="checkmark-circle" size={18} color="brand" />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
  },
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  tallTile: { paddingVertical: space.lg },
  selected: { borderColor: colors.brand },
  checkmark: { position: "absolute", top: space.xs, right: space.xs },
}));
