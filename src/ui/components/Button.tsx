import { ActivityIndicator } from "react-native";
import { radius, size, space, themedStyles, useTheme } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const INKS = {
  primary: "onFill",
  secondary: "text",
  quiet: "accent",
  danger: "onFill",
} as const;

export type ButtonKind = keyof typeof INKS;

interface Props extends Omit<TouchableProps, "children"> {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  /** Smaller words and padding; the target stays 44 high. */
  compact?: boolean;
  /** Shares a row's spare width. */
  grow?: boolean;
}

export function Button({
  label,
  kind = "primary",
  icon,
  busy,
  compact,
  grow,
  disabled,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[
        styles.button,
        styles[kind],
        compact && styles.compact,
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text
        center
        variant={compact ? "label" : "strong"}
        color={ink}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  compact: { paddingHorizontal: space.md, gap: space.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.fill },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  quiet: {},
  danger: { backgroundColor: colors.dangerFill },
}));
