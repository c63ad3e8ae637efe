import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { typeScale, useTheme, type Palette } from "@/theme";

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Palette;
  center?: boolean;
  /** Digits of equal width, for prices and counts. */
  tabular?: boolean;
  /** Takes the rest of a row. */
  grow?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  center,
  tabular,
  grow,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        variants[variant],
        { color: colors[color] },
        center && styles.center,
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  center: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
  grow: { flex: 1 },
});
