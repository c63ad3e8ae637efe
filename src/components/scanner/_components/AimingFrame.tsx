import { View } from "react-native";
import { radius, size, space, themedStyles } from "@/theme";

const CORNER_SIZE = 32;
const CORNER_WIDTH = 4;

const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];

/** Dims the preview around its centre, which is the region searched for an add-on. */
export function AimingFrame({ isCompact }: { isCompact?: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={[styles.window, isCompact && styles.compactWindow]}>
        <View style={styles.corners}>
          {CORNER_POSITIONS.map((position, index) => (
            <View key={index} style={[styles.corner, position]} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  window: {
    width: "80%",
    maxWidth: 320,
    height: "46%",
    maxHeight: 192,
    borderRadius: radius.card,
    boxShadow: `0 0 0 ${size.column}px ${colors.scrim}`,
  },
  compactWindow: { width: "54%", height: "68%" },
  corners: { position: "absolute", inset: -space.sm },
  corner: {
    position: "absolute",
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderColor: colors.brand,
  },
}));
