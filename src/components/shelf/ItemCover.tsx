import { numberOf, type ItemFields } from "@rafta/core/item";
import { Image } from "expo-image";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space, useTheme } from "@/theme";
import { Icon, Text } from "@/ui";
import { usePhotoAddress } from "./_hooks/usePhotoAddress";
import { TYPE_ICONS } from "./_lib/appearance";

export const COVER_ASPECT_RATIO = 3 / 4;

interface Props {
  item: ItemFields;
  /** Fills its parent's width, as in the grid. */
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The cover's thumbnail, or a tile tinted by type with its icon and number. */
export function ItemCover({ item, large, style }: Props) {
  const { fill, ink } = useTheme().tints[item.type];
  const address = usePhotoAddress(item.photoIds[0], "thumbnail");
  const number = numberOf(item);
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        !large && styles.small,
        { backgroundColor: fill },
        style,
      ]}
    >
      {address ? (
        <Image
          accessibilityLabel=""
          source={address}
          recyclingKey={address}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon
            name={TYPE_ICONS[item.type]}
            size={large ? 36 : 22}
            tint={item.type}
          />
          {number !== null && (
            <Text
              tabular
              variant={large ? "heading" : "caption"}
              numberOfLines={1}
              allowFontScaling={false}
              style={{ color: ink }}
            >
              {number}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    overflow: "hidden",
  },
  small: { width: 57, borderRadius: radius.cover },
});
