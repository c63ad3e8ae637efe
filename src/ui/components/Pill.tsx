import { StyleSheet, View } from "react-native";
import { radius, space, useTheme, type TintName } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

/** A short fact that cannot be tapped. */
export function Pill({
  label,
  tint = "neutral",
  icon,
}: {
  label: string;
  tint?: TintName;
  icon?: IconName;
}) {
  const { fill, ink } = useTheme().tints[tint];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} tint={tint} />}
      <Text
        variant="caption"
        numberOfLines={1}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    maxWidth: "100%",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
