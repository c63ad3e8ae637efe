import { StyleSheet, View } from "react-native";
import { radius, useTheme, type TintName } from "@/theme";
import { Icon, type IconName } from "./Icon";

export function IconDisc({
  icon,
  size = 36,
  tint = "brand",
}: {
  icon: IconName;
  size?: number;
  tint?: TintName;
}) {
  const { tints } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: tints[tint].fill },
      ]}
    >
      <Icon name={icon} size={size / 2} tint={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
