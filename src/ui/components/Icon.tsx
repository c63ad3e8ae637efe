import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme, type Palette, type TintName } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Palette;
  /** Uses this tint's ink in place of `color`. */
  tint?: TintName;
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "muted", tint }: Props) {
  const { colors, tints } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tint ? tints[tint].ink : colors[color]}
    />
  );
}
