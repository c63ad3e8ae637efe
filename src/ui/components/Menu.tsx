import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themedStyles } from "@/theme";
import { SectionHeading } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Column } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Tiles in one card, with a hairline between them. */
export function Menu({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? <SectionHeading title={title} /> : null}
      <View style={styles.menu}>
        {Children.toArray(children).map((tile, index) => (
          <View key={index} style={index > 0 && styles.divided}>
            {tile}
          </View>
        ))}
      </View>
    </Column>
  );
}

interface TileProps {
  icon: IconName;
  label: string;
  /** The current setting, or a line of explanation. */
  detail?: string;
  danger?: boolean;
  onPress(): void;
}

/** A line of a `Menu`, or of a sheet of actions. */
export function MenuTile({ icon, label, detail, danger, onPress }: TileProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={useStyles().tile}
    >
      <IconDisc icon={icon} tint={danger ? "danger" : "brand"} />
      <Column grow gap="none">
        <Text color={danger ? "danger" : "text"}>{label}</Text>
        {detail ? (
          <Text variant="small" color="muted" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  menu: {
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  tile: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm,
  },
}));
