import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { radius, size, space, themedStyles } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Omit<TouchableProps, "children"> {
  label: string;
  /** Makes the chip a choice: a radio button unless `role` says checkbox. */
  selected?: boolean;
  /** Highlights a chip that is not a choice, such as an active filter. */
  tinted?: boolean;
  icon?: IconName;
  endIcon?: IconName;
}

export function Chip({
  label,
  selected,
  tinted,
  icon,
  endIcon,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const unselectedIconColor = tinted ? "accent" : "muted";
  const iconColor = selected ? "onFill" : unselectedIconColor;
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      {...props}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          tinted && styles.tinted,
          selected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={iconColor} />}
        <Text
          variant="label"
          color={selected ? "onFill" : "text"}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={16} color={iconColor} />}
      </View>
    </Touchable>
  );
}

interface ChipsProps {
  children: ReactNode;
  /** Names the set for a screen reader. */
  label?: string;
  role?: "group" | "radiogroup";
  /** One line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
  /** Side padding for a scrolling line that runs to the screen's edges. */
  inset?: boolean;
}

export function Chips({
  children,
  label,
  role = "group",
  scroll,
  inset,
}: ChipsProps) {
  const styles = useStyles();
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.chips, !scroll && styles.wrap, inset && styles.inset]}
    >
      {children}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, tints }) => ({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: 2,
  },
  pill: {
    minHeight: size.chip,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sunken,
  },
  tinted: { backgroundColor: tints.brand.fill, borderColor: tints.brand.fill },
  selected: { backgroundColor: colors.fill, borderColor: colors.fill },
  label: { flexShrink: 1 },
  chips: { flexDirection: "row", columnGap: space.sm },
  wrap: { flexWrap: "wrap" },
  inset: { paddingHorizontal: space.lg },
  line: { flexGrow: 0, flexShrink: 0 },
}));
