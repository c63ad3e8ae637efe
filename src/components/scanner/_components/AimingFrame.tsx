import { View } from "react-native";
import { radius, themedStyles } from "@/theme";

const CORNER_SIZE = 28;
const LINE_WIDTH = 4;

const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
];

/** Dims the preview around a centred window, which is also the region searched for an add-on. */
export function AimingFrame() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={styles.mask} />
      <View style={styles.middleRow}>
        <View style={styles.mask} />
        <View style={styles.window}>
          <View style={styles.corners}>
            {CORNER_POSITIONS.map((position, index) => (
              <View key={index} style={[styles.corner, position]} />
            ))}
          </View>
        </View>
        <View style={styles.mask} />
      </View>
      <View style={styles.mask} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
  mask: { flex: 1, backgroundColor: colors.scrim },
  middleRow: { flexDirection: "row", height: "56%", maxHeight: 200, zIndex: 1 },
  window: { width: "80%", maxWidth: 340, zIndex: 1 },
  corners: { position: "absolute", inset: -LINE_WIDTH },
  corner: {
    position: "absolute",
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: radius.tile,
    borderColor: colors.onFill,
  },
}));
