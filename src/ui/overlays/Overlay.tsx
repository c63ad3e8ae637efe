import { useEffect, useState, type ReactNode } from "react";
import {
  Animated,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, themedStyles } from "@/theme";

/** The second tap of a double tap on the opening button must not close the overlay. */
const SCRIM_PRESS_DELAY_MS = 300;

interface Props {
  label: string;
  position: "bottom" | "center";
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a dimmed screen. It holds the focus, and closes on Back, Escape or a tap outside. */
export function Overlay({ label, position, onClose, style, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  const [translateY] = useState(
    () => new Animated.Value(isReducedMotion ? 0 : space.xxl),
  );
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  }, [translateY]);
  const [openedAt] = useState(Date.now);

  function handleScrimPress() {
    if (Date.now() - openedAt >= SCRIM_PRESS_DELAY_MS) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.container,
            styles[position],
            { marginTop: insets.top + space.xl },
          ]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, style, { transform: [{ translateY }] }]}
          >
            {children}
          </Animated.View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={handleScrimPress}
            style={StyleSheet.absoluteFill}
          />
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: "center" },
  bottom: { justifyContent: "flex-end" },
  center: { justifyContent: "center", paddingHorizontal: space.lg },
  panel: {
    width: "100%",
    flexShrink: 1,
    zIndex: 1,
    backgroundColor: colors.card,
  },
}));
