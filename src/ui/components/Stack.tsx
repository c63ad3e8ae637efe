import { StyleSheet, View, type ViewProps } from "react-native";
import { space, type Space } from "@/theme";

interface Props extends ViewProps {
  gap?: Space | "none";
  grow?: boolean;
}

export function Column({ gap = "md", grow, style, ...props }: Props) {
  return (
    <View
      {...props}
      style={[
        gap !== "none" && { gap: space[gap] },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({
  gap = "sm",
  wrap,
  top,
  style,
  ...props
}: Props & { wrap?: boolean; top?: boolean }) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, top && styles.top, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  top: { alignItems: "flex-start" },
});
