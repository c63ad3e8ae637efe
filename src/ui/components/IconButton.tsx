import { StyleSheet } from "react-native";
import { size, type Palette } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  color?: keyof Palette;
}

export function IconButton({
  icon,
  label,
  color = "text",
  style,
  ...props
}: Props) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
  },
});
